import { gzipSync, strToU8, zipSync } from 'fflate';

import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';

import {
  buildImage,
  buildMultiFrameImage,
  buildSlices,
  importStudy,
  readFirstValues,
} from '../../../test/builders/studies';
import { zipInStoredBlocks } from '../../../test/builders/zips';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';

const SAGITTAL = [0, 1, 0, 0, 0, -1];
const REPORT = buildImage({ SOPClassUID: '1.2.840.10008.5.1.4.1.1.88.11', PixelData: undefined });

async function importSliceCounts(files: Uint8Array[]) {
  return (await importStudy(files)).map(({ slices }) => slices.length);
}

describe('grouping', () => {
  it('makes one entry per series, largest first', async () => {
    expect(
      await importSliceCounts([
        ...buildSlices(2, () => ({ SeriesInstanceUID: '2.25.9' })),
        ...buildSlices(3),
      ]),
    ).toEqual([3, 2]);
  });

  it.each([
    ['orientation', { ImageOrientationPatient: SAGITTAL }],
    ['size', { Rows: 1 }],
    ['patient', { PatientName: 'Other^Patient' }],
  ])('separates an image of the same series with another %s', async (_title, attributes) => {
    expect(
      await importSliceCounts(buildSlices(4, (index) => (index === 0 ? attributes : {}))),
    ).toEqual([3, 1]);
  });

  it.each([
    ['StudyDate', '20230105', '20240105'],
    ['StudyInstanceUID', '2.25.5', '2.25.6'],
    ['SeriesNumber', 1, 2],
    ['PatientBirthDate', '19800101', '20100101'],
  ])('separates scans with no SeriesInstanceUID by %s', async (keyword, ...values) => {
    const files = values.flatMap((value) =>
      buildSlices(3, () => ({ SeriesInstanceUID: undefined, [keyword]: value })),
    );
    expect(await importSliceCounts(files)).toEqual([3, 3]);
  });

  it('tolerates rounding in the orientation', async () => {
    expect(
      await importSliceCounts(
        buildSlices(3, (index) => ({ ImageOrientationPatient: [1, index * 0.0001, 0, 0, 1, 0] })),
      ),
    ).toEqual([3]);
  });

  it('does not stack the radiographs of one series into a volume', async () => {
    expect(
      await importSliceCounts(
        ['2.25.7', '2.25.8'].map((SOPInstanceUID) =>
          buildImage({ Modality: 'IO', SOPInstanceUID }),
        ),
      ),
    ).toEqual([1, 1]);
  });

  it('splits a multi-frame file that has a scout frame', async () => {
    const groups = [{ PlaneOrientationSequence: [{ ImageOrientationPatient: SAGITTAL }] }, {}, {}];
    const allSeries = await importStudy([
      buildMultiFrameImage(3, { PerFrameFunctionalGroupsSequence: groups }),
    ]);
    expect(await Promise.all(allSeries.map(readFirstValues))).toEqual([[1, 2], [0]]);
  });

  it('skips reports and a viewer program without a warning', async () => {
    const files = [REPORT, strToU8('MZ'), gzipSync(strToU8('plugin')), ...buildSlices(2)];
    expect(await importStudy(files)).toMatchObject([
      { details: { damagedSliceCount: 0, skippedImageCount: 0 } },
    ]);
  });
});

describe('archives', () => {
  it('opens a zip inside a zip', async () => {
    expect(
      await importSliceCounts([zipSync({ 'a/export': zipSync({ ...buildSlices(3) }) })]),
    ).toEqual([3]);
  });

  it('opens an entry whose first deflate block is stored', async () => {
    const image = buildImage(
      {},
      { columnCount: 200, rowCount: 200, pixels: new Int16Array(40_000) },
    );
    expect(await importSliceCounts([zipInStoredBlocks(image)])).toEqual([1]);
  });

  it('skips macOS metadata entries', async () => {
    const [first, second, third] = buildSlices(3);
    expect(
      await importSliceCounts([zipSync({ a: first, '__MACOSX/a': second, 'b/._a': third })]),
    ).toEqual([1]);
  });
});

describe('stored files', () => {
  async function importMediaFiles(file: Uint8Array) {
    const fileStore = new FakeFileStore();
    await importStudy([file], fileStore);
    const entries = [...fileStore.files].filter(([path]) => path.startsWith('media/'));
    return Object.fromEntries(entries.map(([path, bytes]) => [path.split('/')[2], bytes]));
  }

  it('are the original and a manifest for uncompressed pixels', async () => {
    expect(await importMediaFiles(buildImage())).toEqual({
      'original0.dcm': buildImage(),
      'manifest.json': expect.anything(),
    });
  });

  it('include the unchanged original beside decoded frames', async () => {
    const file = buildImage({}, { transferSyntaxUid: TRANSFER_SYNTAX.deflated });
    expect(await importMediaFiles(file.slice())).toMatchObject({
      'original0.dcm': file,
      'frames.bin': Uint8Array.of(1, 0, 2, 0, 3, 0, 4, 0),
    });
  });
});
