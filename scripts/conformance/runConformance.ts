import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { caseSchema, runCase } from './runCase';

const manifestSchema = z.object({ cases: z.array(caseSchema) });

function getErrorMessage(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function runConformance(dataDirectory: string | undefined): Promise<void> {
  if (!dataDirectory) throw new Error('Usage: npm run conformance -- <directory>');
  const manifestText = await readFile(join(dataDirectory, 'expected.json'), 'utf8');
  const { cases } = manifestSchema.parse(JSON.parse(manifestText));

  let failureCount = 0;
  for (const testCase of cases) {
    try {
      await runCase(dataDirectory, testCase);
    } catch (error) {
      failureCount++;
      console.log(`FAIL ${testCase.path}: ${getErrorMessage(error)}`);
    }
  }
  console.log(`${cases.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}

runConformance(process.argv[2]).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
