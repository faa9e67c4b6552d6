import { strToU8 } from 'fflate';

import { FileNotFoundError } from '@/interfaces/FileStore';

import { openSeries } from './openSeries';
import { readFirstValues } from '../../../test/builders/studies';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';

// These literals are what version 1 stores. Every later release must open them.
const MANIFEST = {
  version: 1,
  columnCount: 1,
  rowCount: 2,
  pixelFormat: 'gray16',
  bitsStored: 12,
  isSigned: true,
  isInverted: false,
  columnSpacingMm: 0.3,
  rowSpacingMm: 0.3,
  calibration: 'patient',
  rowDirection: [1, 0, 0],
  columnDirection: [0, 1, 0],
  hasOrientation: true,
  sliceSpacingMm: 1,
  isSliceSpacingMissing: false,
  isDirectionUnknown: true,
  gaps: [{ sliceIndex: 1, distanceMm: 2 }],
  defaultWindow: { center: 0, width: 10 },
  valueRange: { minimum: 98, maximum: 106 },
  slices: [10, 11, 13].map((depthMm, frameIndex) => ({
    positionMm: [5, 6, depthMm],
    rescaleSlope: 2,
    rescaleIntercept: 100,
    frameIndex,
    fileName: 'frames.bin',
    byteOffset: frameIndex * 4,
  })),
};
const DETAILS = {
  version: 1,
  patientName: 'Silva^Ana',
  patientBirthDate: '2012-03-04',
  studyDate: null,
  description: null,
  modality: 'CT',
  damagedSliceCount: 1,
  gapCount: 1,
  skippedImageCount: 0,
  isFlipped: false,
};
const MEDIA_FILE = { path: 'series', details: DETAILS };

let fileStore: FakeFileStore;

beforeEach(() => {
  fileStore = new FakeFileStore();
  fileStore.files.set('series/manifest.json', strToU8(JSON.stringify(MANIFEST)));
  fileStore.files.set('series/frames.bin', Uint8Array.of(0xff, 0x0f, 0, 0, 2, 0, 9, 1, 3, 0, 0, 0));
});

describe('openSeries', () => {
  it('reads the rescaled values of a version 1 series', async () => {
    expect(await readFirstValues(await openSeries(fileStore, MEDIA_FILE))).toEqual([98, 104, 106]);
  });

  it('reads a range of rows as stored samples', async () => {
    const series = await openSeries(fileStore, MEDIA_FILE);
    expect(await series.readRows(1, 1, 1)).toEqual(Uint16Array.of(0x0109));
  });

  it('mirrors the slices and their gaps when the flip is saved', async () => {
    const series = await openSeries(fileStore, {
      ...MEDIA_FILE,
      details: { ...DETAILS, isFlipped: true },
    });
    expect(await readFirstValues(series)).toEqual([106, 104, 98]);
    expect(series.slices.map(({ positionMm }) => positionMm.join())).toEqual([
      '5,6,10',
      '5,6,12',
      '5,6,13',
    ]);
    expect(series.gaps).toEqual([{ sliceIndex: 0, distanceMm: 2 }]);
  });

  it.each([
    ['invalid JSON', '{'],
    ['an unknown version', JSON.stringify({ ...MANIFEST, version: 2 })],
    [
      'a fileName outside its directory',
      JSON.stringify(MANIFEST).replace('frames.bin', '../other/frames.bin'),
    ],
  ])('rejects a manifest with %s', async (_title, text) => {
    fileStore.files.set('series/manifest.json', strToU8(text));
    await expect(openSeries(fileStore, MEDIA_FILE)).rejects.toMatchObject({
      code: 'damaged_images',
    });
  });

  it('rejects a frame whose file is truncated', async () => {
    fileStore.files.set('series/frames.bin', new Uint8Array(11));
    const series = await openSeries(fileStore, MEDIA_FILE);
    await expect(series.readRows(2, 0, series.rowCount)).rejects.toMatchObject({
      code: 'damaged_images',
    });
  });

  it('rejects a series whose directory is missing', async () => {
    await fileStore.deletePath('series');
    await expect(openSeries(fileStore, MEDIA_FILE)).rejects.toThrow(FileNotFoundError);
  });
});
