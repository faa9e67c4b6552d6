import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;

/** hermes-compiler ships no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** `sources` are the paths in a bundle's source map, which start at the project root. */
export function checkBundleSources(sources: string[]): void {
  assert.ok(
    sources.includes('/src/AppRoot.tsx'),
    'sources lacks /src/AppRoot.tsx, so its paths are not in the expected format',
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The bundle contains development code: ${developmentSources.join(', ')}`,
  );
}

export function checkBundles(outputDirectory: string): void {
  runExpo('.', [
    'export',
    '--source-maps',
    '--max-workers=2',
    `--output-dir=${outputDirectory}`,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const readOutput = (name: string): string =>
    readFileSync(path.join(outputDirectory, name), 'utf8');
  const { fileMetadata } = JSON.parse(readOutput('metadata.json'));
  for (const platform of ['android', 'ios']) {
    checkBundleSources(JSON.parse(readOutput(`${fileMetadata[platform].bundle}.map`)).sources);
  }
}
