import type { PickedEntry } from '@/interfaces/FilePicker';
import { importPickedEntries } from '@/services/files/importPickedEntries';

import { createFakeServiceContext } from './createFakeServiceContext';
import { UNATTENDED_IMPORT_CALLBACKS } from '../../dev/unattendedImportCallbacks';
import { buildPatient } from '../builders/records';

/** Returns a ServiceContext with one patient, and a function that imports into that patient. */
export async function createImportFixture() {
  const context = createFakeServiceContext();
  const patient = buildPatient({ name: 'Ana Souza' });
  await context.repository.saveRecords({ patients: [patient] });

  async function importEntries(entries: PickedEntry[], callbacks = {}) {
    const allCallbacks = { ...UNATTENDED_IMPORT_CALLBACKS, ...callbacks };
    await importPickedEntries(context, { patient, entries }, allCallbacks);
    return context.repository.listMediaFiles(patient.id);
  }

  return { context, fileStore: context.fileStore, patient, importEntries };
}
