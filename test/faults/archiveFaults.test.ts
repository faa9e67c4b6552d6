import { exportPatient } from '@/services/backup/exportPatient';
import { restoreArchives } from '@/services/backup/restoreArchives';

import { FAULT_KINDS, injectFaultAtEachWrite } from './injectFaults';
import {
  buildArchive,
  NO_DATA,
  readAllData,
  RESTORE_CALLBACKS,
  restoreArchiveBytes,
  seedPatient,
} from '../builders/archives';

async function pickArchive(context) {
  const seeded = await buildArchive();
  const entries = [context.fileStore.createPickedFile('Archive.zip', seeded.archiveBytes)];
  return { ...seeded, entries, archivedData: await readAllData(seeded.source) };
}

const runRestore = (context, { entries }) => restoreArchives(context, entries, RESTORE_CALLBACKS);

describe.each(FAULT_KINDS)('restore with a %s fault at each write', (faultKind) => {
  it('restores a new patient wholly or not at all', () =>
    injectFaultAtEachWrite(faultKind, {
      prepare: pickArchive,
      run: runRestore,
      async verify(context, { archivedData }) {
        expect([NO_DATA, archivedData]).toContainEqual(await readAllData(context));
      },
    }));

  it('updates an existing patient wholly or not at all', () =>
    injectFaultAtEachWrite(faultKind, {
      async prepare(context) {
        const input = await pickArchive(context);
        await restoreArchiveBytes(context, input.archiveBytes);
        await context.repository.deleteAnalysis(input.analysis.id);
        await context.repository.deleteMediaFile(input.mediaFile.id);
        await context.fileStore.deletePath(input.mediaFile.path);
        return { ...input, previousData: await readAllData(context) };
      },
      run: runRestore,
      async verify(context, { previousData, archivedData }) {
        expect([previousData, archivedData]).toContainEqual(await readAllData(context));
      },
    }));

  it('completes when it is repeated', () =>
    injectFaultAtEachWrite(faultKind, {
      prepare: pickArchive,
      run: runRestore,
      async verify(context, input) {
        await runRestore(context, input);
        expect(await readAllData(context)).toEqual(input.archivedData);
      },
    }));
});

it.each(['diskFull', 'kill'])('export leaves no staged file after a %s fault', (faultKind) =>
  injectFaultAtEachWrite(faultKind, {
    prepare: seedPatient,
    run: (context, { patient }) =>
      exportPatient(
        context,
        { patient, includesFiles: true, deliverArchive: jest.fn() },
        async () => {},
      ),
  }),
);
