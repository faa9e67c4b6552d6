import { deleteMediaFile } from '@/services/files/deleteMediaFile';
import { deletePatient } from '@/services/patients/deletePatient';
import { deleteRecordsAndFiles } from '@/services/settings/deleteRecordsAndFiles';

import { injectFaultAtEachWrite } from './injectFaults';
import { NO_DATA, readAllData, seedPatient } from '../builders/archives';

async function prepare(context) {
  const records = await seedPatient(context);
  return { ...records, previousData: await readAllData(context) };
}

// A deletion creates no file, so a full disk reaches it only inside SQLite.
describe.each(['sqliteFull', 'databaseError', 'kill'])('after %s at each write', (faultKind) => {
  it('deletes a file wholly or not at all', () =>
    injectFaultAtEachWrite(faultKind, {
      prepare,
      run: (context, { mediaFile }) => deleteMediaFile(context, mediaFile.id),
      async verify(context, { previousData }) {
        const { patients, analyses } = previousData;
        const remainingData = { ...NO_DATA, patients, analyses };
        expect([previousData, remainingData]).toContainEqual(await readAllData(context));
      },
    }));

  it.each([
    ['a patient', (context, { patient }) => deletePatient(context, patient.id)],
    ['all data', deleteRecordsAndFiles],
  ])('deletes %s wholly or not at all', (_description, run) =>
    injectFaultAtEachWrite(faultKind, {
      prepare,
      run,
      async verify(context, { previousData }) {
        expect([previousData, NO_DATA]).toContainEqual(await readAllData(context));
      },
    }),
  );
});
