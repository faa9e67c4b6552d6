import { zipSync } from 'fflate';

import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import { deleteMediaFile } from '@/services/files/deleteMediaFile';
import { importPickedEntries } from '@/services/files/importPickedEntries';
import { loadModel } from '@/services/models/loadModel';
import { deletePatient } from '@/services/patients/deletePatient';
import { openSeries } from '@/services/studies/openSeries';

import { FAULT_KINDS, injectFaultAtEachWrite } from './injectFaults';
import { encodeDicomImage } from '../../dev/encoders/encodeDicomImage';
import { UNATTENDED_IMPORT_CALLBACKS } from '../../dev/unattendedImportCallbacks';
import { buildPickedDirectory, buildPickedSlices, TRIANGLE_STL } from '../builders/importFiles';
import { buildPatient } from '../builders/records';

const patient = buildPatient();
const DEFLATED_IMAGE = encodeDicomImage({
  columnCount: 2,
  rowCount: 2,
  pixels: new Int16Array(4),
  transferSyntaxUid: TRANSFER_SYNTAX.deflated,
});

/** Returns a selection that takes every write path: two models, plain slices and a zipped image. */
async function prepareSelection({ repository, fileStore }) {
  await repository.saveRecords({ patients: [patient] });
  return [
    buildPickedDirectory('Disc', [
      fileStore.createPickedFile('upper.stl', TRIANGLE_STL),
      fileStore.createPickedFile('lower', TRIANGLE_STL),
      fileStore.createPickedFile('image.zip', zipSync({ image: DEFLATED_IMAGE })),
      ...buildPickedSlices(fileStore, 3),
    ]),
  ];
}

function importSelection(context, entries) {
  return importPickedEntries(context, { patient, entries }, UNATTENDED_IMPORT_CALLBACKS);
}

async function prepareImportedFiles(context) {
  await importSelection(context, await prepareSelection(context));
  const mediaFiles = await context.repository.listAllMediaFiles();
  expect(mediaFiles.map(({ status }) => status)).toEqual(Array(4).fill('ready'));
  return mediaFiles;
}

async function expectReadyFilesToOpen({ repository, fileStore }) {
  for (const mediaFile of await repository.listAllMediaFiles()) {
    if (mediaFile.status !== 'ready') continue;
    if (mediaFile.kind === 'stl') {
      expect((await loadModel(fileStore, mediaFile, async () => {})).indices).toHaveLength(3);
    } else {
      const series = await openSeries(fileStore, mediaFile);
      const sliceIndex = mediaFile.sliceCount - 1;
      expect(await series.readVoxel({ sliceIndex, row: 1, column: 1 })).toBe(sliceIndex);
    }
  }
}

it.each(FAULT_KINDS)('keeps storage consistent after %s at each write of an import', (faultKind) =>
  injectFaultAtEachWrite(faultKind, {
    prepare: prepareSelection,
    run: importSelection,
    verify: expectReadyFilesToOpen,
  }),
);

// A deletion creates no file, so a full disk reaches it only inside SQLite.
describe.each(['sqliteFull', 'databaseError', 'kill'])('after %s at each write', (faultKind) => {
  it('keeps storage consistent when a file is deleted', () =>
    injectFaultAtEachWrite(faultKind, {
      prepare: prepareImportedFiles,
      run: (context, [mediaFile]) => deleteMediaFile(context, mediaFile.id),
      verify: expectReadyFilesToOpen,
    }));

  it('keeps storage consistent when a patient is deleted', () =>
    injectFaultAtEachWrite(faultKind, {
      prepare: prepareImportedFiles,
      run: (context) => deletePatient(context, patient.id),
      verify: expectReadyFilesToOpen,
    }));
});
