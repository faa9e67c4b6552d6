import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Plugin } from 'esbuild';

const PACKAGE_ROOT_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

/** Applies the file replacements in a package's "react-native" field, as Metro does. */
export const reactNativeFieldPlugin: Plugin = {
  name: 'react-native-field',
  setup(build) {
    build.onResolve({ filter: /^\.\.?\// }, ({ path: importPath, resolveDir }) => {
      const packageRoot = PACKAGE_ROOT_PATTERN.exec(resolveDir)?.[0];
      if (!packageRoot) return null;
      const manifest = JSON.parse(readFileSync(path.join(packageRoot, 'package.json'), 'utf8'));
      const subpath = path.relative(packageRoot, path.join(resolveDir, importPath));
      const replacement = manifest['react-native']?.[`./${subpath.replaceAll(path.sep, '/')}`];
      return replacement ? { path: path.join(packageRoot, replacement) } : null;
    });
  },
};
