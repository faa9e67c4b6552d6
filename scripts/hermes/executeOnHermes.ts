import { exec, execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify, types } from 'node:util';

import { type EncodedArgument, RESULT_PREFIX } from './hermesProtocol';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

export interface HermesExecution<Result> {
  result: Result;
  /** The peak resident set size of the VM's process. */
  peakMemoryBytes: number;
}

/** Compiles a script from bundleForHermes to optimized bytecode, and calls one of its exports. */
export async function executeOnHermes<Result>(
  bundle: string,
  exportName: string,
  args: unknown[] = [],
): Promise<HermesExecution<Result>> {
  const call = `callExport(${JSON.stringify(exportName)}, ${JSON.stringify(args.map(encodeArgument))});`;
  const { stdout, stderr } = await runProgram(`${bundle}\n${call}`);

  const [log, resultText] = stdout.split(RESULT_PREFIX);
  if (!resultText) throw new Error(`${exportName} returned no result on Hermes:\n${log}`);
  process.stderr.write(log);
  return {
    result: JSON.parse(resultText.split('\n')[0]).result,
    peakMemoryBytes: Number(/"Peak RSS": (\d+)/.exec(stderr)?.[1]),
  };
}

function encodeArgument(value: unknown): EncodedArgument {
  return types.isUint8Array(value) ? { latin1: Buffer.from(value).toString('latin1') } : { value };
}

async function runProgram(source: string): Promise<{ stdout: string; stderr: string }> {
  const hermesPath = getHermesPath();
  const directory = await mkdtemp(path.join(tmpdir(), 'arcada-hermes-'));
  const options = { cwd: directory, maxBuffer: Infinity };
  try {
    await writeFile(path.join(directory, 'program.js'), source);
    const compilerArguments = ['-O', '-w', '-emit-binary', '-out', 'program.hbc', 'program.js'];
    await promisify(execFile)(hermesPath, compilerArguments, options);
    // On Linux a direct child inherits this process's peak memory. "&&" makes the shell fork.
    const command = `"${hermesPath}" -Xmicrotask-queue -gc-print-stats program.hbc && exit 0`;
    return await promisify(exec)(command, options);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

function getHermesPath(): string {
  const binaryPath = BINARY_PATHS[process.platform];
  if (!binaryPath) throw new Error(`No Hermes binary for platform ${process.platform}`);
  return path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), binaryPath);
}
