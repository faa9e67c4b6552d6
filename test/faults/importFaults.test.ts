import { zipSync } from 'fflate';

import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import { importPickedEntries } from '@/services/files/importPickedEntries';
import { loadModel } from '@/services/models/loadModel';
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
