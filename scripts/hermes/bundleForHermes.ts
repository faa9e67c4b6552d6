import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

import { reactNativeFieldPlugin } from './reactNativeFieldPlugin';

const BABEL_PRESET_OPTIONS = {
  dev: false,
  disableImportExportTransform: true,
  disableStaticViewConfigsCodegen: true,
  enableBabelRuntime: false,
};

/** Returns a script that defines `callExport(exportName, encodedArguments)` for `modulePath`. */
export async function bundleForHermes(modulePath: string, plugins: Plugin[] = []): Promise<string> {
  const entrySource = `
    import './installGlobals';
    import { callExport } from './callExport';
    import * as moduleExports from ${JSON.stringify(modulePath)};
    globalThis.callExport = callExport.bind(null, moduleExports);
  `;
  const { outputFiles } = await build({
    stdin: { contents: entrySource, resolveDir: __dirname },
    banner: { js: 'var global = globalThis, self = globalThis, window = globalThis;' },
    bundle: true,
    write: false,
    minifyWhitespace: true,
    target: 'es2020',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    // Emscripten builds require these only in a branch for Node.
    external: ['fs', 'path', 'node:*'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
    plugins: [...plugins, reactNativeFieldPlugin],
  });

  const lowered = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    compact: true,
    babelrc: false,
    configFile: false,
    presets: [['module:@react-native/babel-preset', BABEL_PRESET_OPTIONS]],
  });
  if (!lowered?.code) throw new Error(`Babel returned no code for modulePath ${modulePath}`);
  return lowered.code;
}
