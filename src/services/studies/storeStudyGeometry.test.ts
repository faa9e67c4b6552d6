import { getVoxelPositionMm } from '@/domain/dicom/seriesGeometry';

import {
  buildImage,
  buildMultiFrameImage,
  buildSlices,
  importStudy,
  readFirstValues,
} from '../../../test/builders/studies';

const getDepthsMm = (series) => series.slices.map(({ positionMm }) => positionMm[2]);

describe('slice order and position', () => {
  it('sorts along the normal, whatever the file order and InstanceNumber', async () => {
    const [series] = await importStudy(
      buildSlices(3, (index) => ({ ImagePositionPatient: [0, 0, [4, -2, 1][index]] })),
    );
    expect(await readFirstValues(series)).toEqual([1, 2, 0]);
    expect(series).toMatchObject({ sliceSpacingMm: 3, isDirectionUnknown: false, gaps: [] });
  });

  it('drops a slice that occurs twice', async () => {
    const slices = buildSlices(3);
    const [series] = await importStudy([...slices, slices[1]]);
    expect(await readFirstValues(series)).toEqual([0, 1, 2]);
  });

  it('gives no warning for a slice that occurs twice', async () => {
    const [series] = await importStudy([...buildSlices(3), ...buildSlices(3)]);
    expect(series.details.skippedImageCount).toBe(0);
  });

  it('positions a voxel of a tilted series with non-square pixels', async () => {
    const [series] = await importStudy(
      buildSlices(3, () => ({
        ImageOrientationPatient: [1, 0, 0, 0, 0.8, -0.6],
        PixelSpacing: [10, 0.5],
      })),
    );
    expect(getVoxelPositionMm(series, { sliceIndex: 2, row: 1, column: 1 })).toEqual([0.5, 8, -2]);
    expect(series.sliceSpacingMm).toBeCloseTo(1.6);
  });

  it('reports a missing slice as a gap', async () => {
    const [series] = await importStudy(buildSlices(5).filter((_, index) => index !== 2));
    expect(getDepthsMm(series)).toEqual([0, 2, 6, 8]);
    expect(series).toMatchObject({
      gaps: [{ sliceIndex: 1, distanceMm: 4 }],
      details: { gapCount: 1 },
    });
  });

  it('reports no gap where thicker slices have a larger step', async () => {
    const [series] = await importStudy(
      buildSlices(5, (index) => ({
        ImagePositionPatient: [0, 0, [0, 2, 4, 7.5, 12.5][index]],
        SliceThickness: index < 3 ? 2 : 5,
      })),
    );
    expect(series.gaps).toEqual([]);
  });

  it('leaves a gap for a missing InstanceNumber when slices have no positions', async () => {
    const [first, second, , fourth] = buildSlices(4, () => ({ ImagePositionPatient: undefined }));
    const [series] = await importStudy([fourth, first, second]);
    expect(getDepthsMm(series)).toEqual([0, 2, 6]);
  });

  it('steps by SliceThickness when InstanceNumber increases by 10', async () => {
    const [series] = await importStudy(
      buildSlices(3, (index) => ({ ImagePositionPatient: undefined, InstanceNumber: index * 10 })),
    );
    expect(getDepthsMm(series)).toEqual([0, 2, 4]);
  });

  it('keeps every slice when all have the same position', async () => {
    const [series] = await importStudy(buildSlices(3, () => ({ ImagePositionPatient: [0, 0, 9] })));
    expect(getDepthsMm(series)).toEqual([9, 11, 13]);
    expect(series.isDirectionUnknown).toBe(true);
  });
});

describe('a series with two acquisitions at the same positions', () => {
  const first = buildSlices(2);
  const second = buildSlices(2, (index) => ({
    SOPInstanceUID: `2.25.9.${index}`,
    InstanceNumber: index + 3,
    RescaleIntercept: 100,
  }));
  const files = [first[0], second[1], second[0], first[1]];

  it('keeps the slices of the first acquisition, whatever the file order', async () => {
    const [series] = await importStudy(files);
    expect(await readFirstValues(series)).toEqual([0, 1]);
  });

  it('counts the slices of the second acquisition as skipped', async () => {
    const [series] = await importStudy(files);
    expect(series.details.skippedImageCount).toBe(2);
  });
});

describe('a multi-frame file', () => {
  it('applies a single per-frame item to every frame', async () => {
    const groups = [{ ImagePositionPatient: [0, 0, 5], SliceThickness: 0.25 }];
    const [series] = await importStudy([
      buildMultiFrameImage(3, { PerFrameFunctionalGroupsSequence: groups }),
    ]);
    expect(getDepthsMm(series)).toEqual([5, 5.25, 5.5]);
  });

  it('takes attributes per frame, then shared, then from the top level', async () => {
    const image = buildMultiFrameImage(2, {
      RescaleSlope: 3,
      RescaleIntercept: 1,
      SharedFunctionalGroupsSequence: [
        { PixelValueTransformationSequence: [{ RescaleIntercept: 10 }] },
      ],
      PerFrameFunctionalGroupsSequence: [
        { PixelValueTransformationSequence: [{ RescaleIntercept: 100 }] },
        {},
      ],
    });
    const [series] = await importStudy([image]);
    expect(await readFirstValues(series)).toEqual([100, 13]);
  });

  it('ignores the PixelSpacing of a private sequence in the shared item', async () => {
    const sharedItem = {
      PlanePositionSequence: [{ PixelSpacing: [7, 7] }],
      PixelMeasuresSequence: [{ PixelSpacing: [0.2, 0.2] }],
    };
    const image = buildMultiFrameImage(2, { SharedFunctionalGroupsSequence: [sharedItem] });
    // Changes the tag (0020,9113) to the private (0021,9113).
    image[Buffer.from(image).indexOf('20001391', 'hex')] = 0x21;
    expect(await importStudy([image])).toMatchObject([{ rowSpacingMm: 0.2 }]);
  });

  it('reads attributes that are outside any functional group', async () => {
    const image = buildMultiFrameImage(2, {
      SharedFunctionalGroupsSequence: [{ PixelSpacing: [0.2, 0.2] }],
      PerFrameFunctionalGroupsSequence: [5, 3].map((z) => ({ ImagePositionPatient: [0, 0, z] })),
    });
    const [series] = await importStudy([image]);
    expect(getDepthsMm(series)).toEqual([3, 5]);
    expect(series.rowSpacingMm).toBe(0.2);
  });

  it('reads the positions of 1,000 frames, which span several header buffers', async () => {
    const depthsMm = Array.from({ length: 1000 }, (_, index) => index * 0.25);
    const groups = depthsMm.map((depthMm) => ({
      PlanePositionSequence: [{ ImagePositionPatient: [0, 0, depthMm] }],
    }));
    const [series] = await importStudy([
      buildMultiFrameImage(1000, { PerFrameFunctionalGroupsSequence: groups }),
    ]);
    expect(getDepthsMm(series)).toEqual(depthsMm);
    expect(await readFirstValues(series)).toEqual([...depthsMm.keys()]);
  });

  it.each([
    [{ SpacingBetweenSlices: -0.4, SliceThickness: 0.8 }, 0.4, false],
    [{ SpacingBetweenSlices: 0, SliceThickness: 0.8 }, 0.8, false],
    [{}, 1, true],
  ])(
    'with no positions and %j has a step of %d mm',
    async (attributes, sliceSpacingMm, isSliceSpacingMissing) => {
      const [series] = await importStudy([buildMultiFrameImage(2, attributes)]);
      expect(series).toMatchObject({
        sliceSpacingMm,
        isSliceSpacingMissing,
        isDirectionUnknown: true,
      });
    },
  );
});

describe('in-plane spacing', () => {
  const IMAGER = { ImagerPixelSpacing: [0.2, 0.2], EstimatedRadiographicMagnificationFactor: 1.25 };

  it.each([
    ['PixelSpacing', { PixelSpacing: [0.6, 0.3] }, 0.3, 'patient'],
    ['decimal commas', { PixelSpacing: '0,6\\0,3' }, 0.3, 'patient'],
    ['a spacing of 0', { PixelSpacing: [0, 0] }, 1, 'missing'],
    ['text that is no number', { PixelSpacing: 'n/a' }, 1, 'missing'],
    ['ImagerPixelSpacing only', IMAGER, 0.16, 'detector'],
    ['a copy of ImagerPixelSpacing', { ...IMAGER, PixelSpacing: [0.2, 0.2] }, 0.16, 'detector'],
    [
      'a calibration type',
      { ...IMAGER, PixelSpacing: [0.2, 0.2], PixelSpacingCalibrationType: 'FIDUCIAL' },
      0.2,
      'patient',
    ],
    ['a corrected PixelSpacing', { ...IMAGER, PixelSpacing: [0.15, 0.15] }, 0.15, 'patient'],
  ])('is read from %s', async (_title, attributes, columnSpacingMm, calibration) => {
    expect(await importStudy([buildImage(attributes)])).toMatchObject([
      { columnSpacingMm, calibration },
    ]);
  });
});
