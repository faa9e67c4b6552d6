import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { STUDY_ERROR_CODES } from '@/domain/dicom/studyError';
import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import { TaskCancelledError } from '@/domain/task/progress';
import { DiskFullError } from '@/interfaces/FileStore';

import { encodeJpegLossless } from '../../../dev/encoders/encodeJpegLossless';
import { compressFrame } from '../../../test/builders/compressedFrames';
import { corruptBytes } from '../../../test/builders/corruptBytes';
import {
  buildImage,
  buildMultiFrameImage,
  buildSlices,
  IMAGE_VALUES,
  importStudy,
  readFirstValues,
} from '../../../test/builders/studies';
import { CENTRAL_FIELD, setCentralField } from '../../../test/builders/zips';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';
import { RESERVED_SPACE_BYTES } from '../storage/assertFreeSpace';

const ZIP = zipSync({ a: buildImage() });
const ENCRYPTED_ZIP = setCentralField(ZIP, CENTRAL_FIELD.flags, 1);
const JPEG_FRAME = encodeJpegLossless(IMAGE_VALUES, { columnCount: 2, rowCount: 2 });
const JPEG_XL = { transferSyntaxUid: '1.2.840.10008.1.2.4.110' };

function buildJpegImage(fragments: Uint8Array[], attributes = {}) {
  return buildImage(
    { NumberOfFrames: fragments.length, ...attributes },
    { transferSyntaxUid: TRANSFER_SYNTAX.jpegLossless, fragments },
  );
}

describe('a damaged slice', () => {
  it.each([
    ['its pixels', -1],
    ['its header', 250],
    ['its file meta group', 140],
  ])('is counted when it is cut off in %s', async (_title, length) => {
    const [first, second, third] = buildSlices(3);
    const [series] = await importStudy([first, second, third.slice(0, length)]);
    expect(await readFirstValues(series)).toEqual([0, 1]);
    expect(series.details.damagedSliceCount).toBe(1);
  });

  it('is counted when its zip entry fails the CRC check', async () => {
    const [series] = await importStudy([
      setCentralField(zipSync({ ...buildSlices(3) }), CENTRAL_FIELD.crc32, 1),
    ]);
    expect(await readFirstValues(series)).toEqual([1, 2]);
    expect(series.details.damagedSliceCount).toBe(1);
  });

  it('is counted for each frame that a truncated multi-frame file lacks', async () => {
    const [series] = await importStudy([buildMultiFrameImage(5).slice(0, -9)]);
    expect(series.details.damagedSliceCount).toBe(2);
  });

  it('leaves a gap when its frame cannot be decoded', async () => {
    const [series] = await importStudy([
      buildJpegImage([JPEG_FRAME, JPEG_FRAME.slice(0, -6), JPEG_FRAME]),
    ]);
    expect(series).toMatchObject({
      gaps: [{ sliceIndex: 0, distanceMm: 2 }],
      details: { damagedSliceCount: 1 },
    });
  });

  it('is replaced by an intact duplicate', async () => {
    const [first, second] = buildSlices(2);
    const [series] = await importStudy([first, second.slice(0, -1), second]);
    expect(series.details.damagedSliceCount).toBe(0);
  });
});

describe('an export that cannot be imported', () => {
  it.each([
    ['no_images', 'a zip of text', [zipSync({ a: strToU8('text') })]],
    ['damaged_images', 'a truncated image', [buildImage().slice(0, -1)]],
    [
      'damaged_images',
      'fewer compressed frames than declared',
      [buildJpegImage([JPEG_FRAME], { NumberOfFrames: 2 })],
    ],
    ['unsupported_compression', 'JPEG XL', [buildImage({}, JPEG_XL)]],
    [
      'unsupported_compression',
      'a JPEG XL volume with a readable scout',
      [buildImage(), buildImage({ NumberOfFrames: 9 }, JPEG_XL)],
    ],
    [
      'unsupported_compression',
      'signed 8-bit JPEG 2000',
      [buildImage({ BitsStored: 8 }, { transferSyntaxUid: TRANSFER_SYNTAX.jpeg2000 })],
    ],
    ['unsupported_pixel_format', '32-bit samples', [buildImage({ BitsAllocated: 32 })]],
    ['unsupported_archive', 'a RAR inside a zip', [zipSync({ a: strToU8('Rar!\x1a\x07\0') })]],
    ['unsupported_volume_format', 'an NRRD volume', [strToU8('NRRD0004')]],
    ['encrypted_archive', 'an encrypted zip', [ENCRYPTED_ZIP]],
    ['damaged_archive', 'a truncated zip', [ZIP.slice(0, -30)]],
    [
      'study_too_large',
      'a zip that expands past 4 GiB',
      [setCentralField(zipSync({ ...buildSlices(2) }), CENTRAL_FIELD.sizeBytes, 2 ** 32 - 2)],
    ],
    [
      'study_too_large',
      'frames that decode past 4 GiB',
      [buildJpegImage(Array(33).fill(JPEG_FRAME), { Rows: 8192, Columns: 8192 })],
    ],
    ['too_many_entries', '20,001 files', Array(20_001).fill(ZIP)],
    ['too_many_entries', '20,001 frames', [buildImage({ NumberOfFrames: 20_001 })]],
    [
      'directory_too_deep',
      '17 directory levels',
      [zipSync({ [`${'a/'.repeat(17)}b`]: buildImage() })],
    ],
    ['archive_too_deep', 'three nested zips', [zipSync({ a: zipSync({ b: ZIP }) })]],
    ['frame_too_large', '8,193 columns', [buildImage({ Columns: 8193 })]],
  ])('fails with %s for %s', async (code, _title, files) => {
    await expect(importStudy(files)).rejects.toMatchObject({ code });
  });

  it.each([
    ['image', buildImage({}, JPEG_XL)],
    ['zip', ENCRYPTED_ZIP],
  ])('counts an unreadable %s beside a readable series', async (_title, file) => {
    expect(await importStudy([file, ...buildSlices(2)])).toMatchObject([
      { details: { skippedImageCount: 1 } },
    ]);
  });

  it.each([
    ['unpacking', setCentralField(ZIP, CENTRAL_FIELD.sizeBytes, 2e6)],
    ['decoding', buildJpegImage([JPEG_FRAME], { Rows: 1000, Columns: 1000 })],
  ])('checks the free space before %s', async (_title, file) => {
    const fileStore = new FakeFileStore();
    fileStore.capacityBytes = RESERVED_SPACE_BYTES + 1e6;
    const openWriter = jest.spyOn(fileStore, 'openWriter');
    await expect(importStudy([file], fileStore)).rejects.toThrow(DiskFullError);
    expect(openWriter).not.toHaveBeenCalled();
  });

  it.each(['unpacking', 'reading', 'decoding', 'storing'])(
    'leaves no media file or open handle when cancelled while %s',
    async (cancelledStage) => {
      const fileStore = new FakeFileStore();
      const reportStage = async (stage, fraction) => {
        if (stage === cancelledStage && fraction >= 0.5) throw new TaskCancelledError();
      };
      const zip = zipSync({ a: buildJpegImage([JPEG_FRAME, JPEG_FRAME]) });
      await expect(importStudy([zip], fileStore, reportStage)).rejects.toThrow(TaskCancelledError);
      expect(await fileStore.listDirectory('media')).toEqual([]);
      expect(fileStore.openHandleCount).toBe(0);
    },
  );
});

describe('a corrupted file', () => {
  it('is not scanned to its end when its header continues with zeros', async () => {
    const file = new Uint8Array(2 ** 22);
    file.set(buildImage({ PixelData: undefined }));
    const reportStage = jest.fn();
    await expect(importStudy([file], new FakeFileStore(), reportStage)).rejects.toMatchObject({
      code: 'damaged_images',
    });
    expect(reportStage.mock.calls.length).toBeLessThan(10);
  });

  it.each([
    ['explicitLittleEndian', 500],
    ['implicitLittleEndian', 500],
    ['explicitBigEndian', 200],
    ['deflated', 200],
    ['rle', 300],
    ['jpegLosslessFirstOrder', 300],
    ['jpegLsLossless', 40],
  ])('in %s gives whole frames or a study error', async (syntaxName, numRuns) => {
    const transferSyntaxUid = TRANSFER_SYNTAX[syntaxName];
    const frame = {
      columnCount: 8,
      rowCount: 8,
      pixels: Int16Array.from({ length: 64 }, (_, index) => index * 9),
    };
    const attributes = {
      PixelSpacing: [1, 1],
      PerFrameFunctionalGroupsSequence: [
        { PlanePositionSequence: [{ ImagePositionPatient: [1, 2, 3] }] },
      ],
    };
    const file = buildImage(attributes, {
      ...frame,
      transferSyntaxUid,
      fragments: await compressFrame(transferSyntaxUid, frame),
    });
    await fc.assert(
      fc.asyncProperty(corruptBytes(file), (bytes) =>
        importStudy([bytes]).then(
          async ([series]) =>
            expect(await series.readRows(0, 0, series.rowCount)).toHaveLength(
              series.columnCount * series.rowCount,
            ),
          (error) => expect(STUDY_ERROR_CODES).toContain(error.code ?? error),
        ),
      ),
      { seed: 1, numRuns },
    );
  });
});
