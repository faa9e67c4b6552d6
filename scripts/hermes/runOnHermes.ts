import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { executeOnHermes } from './executeOnHermes';

const bundlesByPath = new Map<string, Promise<string>>();

/**
 * Calls an exported function of the module at the absolute `modulePath` on Hermes, and awaits it.
 * Each argument is JSON or a Uint8Array. The result is JSON.
 */
export async function runOnHermes<Result>(
  modulePath: string,
  exportName: string,
  ...args: unknown[]
): Promise<Result> {
  const bundle = bundlesByPath.get(modulePath) ?? bundleInChildProcess(modulePath);
  bundlesByPath.set(modulePath, bundle);
  const { result } = await executeOnHermes<Result>(await bundle, exportName, args);
  return result;
}

/** Babel is several times slower inside Jest's sandbox. */
async function bundleInChildProcess(modulePath: string): Promise<string> {
  const args = ['--require', 'tsx/cjs', require.resolve('./printBundle'), modulePath];
  const { stdout } = await promisify(execFile)(process.execPath, args, { maxBuffer: Infinity });
  return stdout;
}
