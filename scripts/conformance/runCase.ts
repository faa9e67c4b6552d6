import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import type { MediaFile } from '@/domain/media/mediaFile';
import { MODEL_ERROR_CODES } from '@/domain/mesh/modelError';
import { importPickedEntries } from '@/services/files/importPickedEntries';
import type { ServiceContext } from '@/services/ServiceContext';

import { checkModelCase } from './checkModelCase';
import { checkStudyCase } from './checkStudyCase';
import { createNodeFileStore, readPickedEntry } from './nodeFiles';
import { UNATTENDED_IMPORT_CALLBACKS } from '../../dev/unattendedImportCallbacks';
import { buildPatient } from '../../test/builders/records';
import { FakeRepository } from '../../test/fakes/FakeRepository';

/** The fields that all cases share. The checker of each kind validates its own. */
export const caseSchema = z.looseObject({
  path: z.string(),
  kind: z.enum(['stl', 'dicom']),
  error: z.string().optional(),
  allowedError: z.string().optional(),
});

type ConformanceCase = z.infer<typeof caseSchema>;

const CASE_KINDS = {
  stl: { mediaKind: 'stl', checkCase: checkModelCase },
  dicom: { mediaKind: 'dicom_series', checkCase: checkStudyCase },
};

function getErrorCause({ error }: MediaFile): string | null {
  return MODEL_ERROR_CODES.some((code) => code === error) ? 'unreadable_model' : error;
}

async function importAndCheck(
  context: ServiceContext,
  path: string,
  testCase: ConformanceCase,
): Promise<void> {
  const { mediaKind, checkCase } = CASE_KINDS[testCase.kind];
  const patient = buildPatient();
  await context.repository.saveRecords({ patients: [patient] });
  const entries = [await readPickedEntry(path)];
  await importPickedEntries(context, { patient, entries }, UNATTENDED_IMPORT_CALLBACKS);

  const mediaFiles = await context.repository.listMediaFiles(patient.id);
  const mediaFile = mediaFiles.find(({ kind }) => kind === mediaKind) ?? mediaFiles[0];
  const cause = getErrorCause(mediaFile);
  if (cause === testCase.allowedError) return;
  const expectedCause = testCase.error ?? null;
  assert.ok(cause === expectedCause, `error is ${cause}, expected ${expectedCause}`);
  if (cause === null) await checkCase(context, mediaFile, testCase);
}

/** Imports one case into a temporary store, and throws unless the result is as expected. */
export async function runCase(dataDirectory: string, testCase: ConformanceCase): Promise<void> {
  const storeDirectory = await mkdtemp(join(tmpdir(), 'arcada-conformance-'));
  const fileStore = createNodeFileStore(storeDirectory);
  const context = { repository: new FakeRepository(), fileStore, createId: randomUUID };
  try {
    await importAndCheck(context, join(dataDirectory, testCase.path), testCase);
  } finally {
    await rm(storeDirectory, { recursive: true });
  }
}
