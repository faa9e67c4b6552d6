import { getVoxelPositionMm } from '@/domain/dicom/seriesGeometry';
import { getDotProduct, subtractVectors } from '@/domain/math/vector3';
import { createVolumeGrid, findNearestVoxel } from '@/domain/volume/volumeGrid';
import { listSlicePlanes } from '@/rendering/volume/slicePlanes';

import { flipSeries } from './flipSeries';
import { openSeries } from './openSeries';
import { buildMeasurement } from '../../../test/builders/records';
import { buildMultiFrameImage } from '../../../test/builders/studies';
import { attachStudy } from '../../../test/builders/studyFiles';
import { createFakeServiceContext } from '../../../test/fakes/createFakeServiceContext';

const OBLIQUE_IMAGE = buildMultiFrameImage(5, {
  ImagePositionPatient: [10, 20, 30],
  ImageOrientationPatient: [1, 0, 0, 0, 0.96, 0.28],
  PixelSpacing: [5, 5],
  SliceThickness: 2,
});

describe('flipSeries, with a measurement across frame 1 of 5 oblique frames', () => {
  let context;
  let original;

  async function flipAndReopen() {
    const { repository, fileStore } = context;
    await flipSeries(context, await repository.getMediaFile(original.fileId));
    const series = await openSeries(fileStore, await repository.getMediaFile(original.fileId));
    const [measurement] = await repository.listMeasurements(original.fileId);
    return { series, measurement };
  }

  beforeEach(async () => {
    context = createFakeServiceContext();
    const mediaFile = await attachStudy(context, [OBLIQUE_IMAGE]);
    const series = await openSeries(context.fileStore, mediaFile);
    const [pointA, pointB] = [0, 1].map((row) =>
      getVoxelPositionMm(series, { sliceIndex: 1, row, column: 0 }),
    );
    original = buildMeasurement(mediaFile.id, { plane: 'axial', pointA, pointB });
    await context.repository.saveRecords({ measurements: [original] });
  });

  it('keeps a point on the same pixel of the same frame', async () => {
    const { series, measurement } = await flipAndReopen();
    const voxel = findNearestVoxel(createVolumeGrid(series), measurement.pointB);
    expect(voxel).toEqual({ sliceIndex: 3, row: 1, column: 0 });
    expect(await series.readVoxel(voxel)).toBe(1);
  });

  it('keeps both points on one slice of the axial pane', async () => {
    const { series, measurement } = await flipAndReopen();
    const [axial] = listSlicePlanes(series);
    expect(
      getDotProduct(subtractVectors(measurement.pointB, measurement.pointA), axial.normal),
    ).toBeCloseTo(0, 6);
  });

  it('is undone by a second flip', async () => {
    await flipAndReopen();
    const { series, measurement } = await flipAndReopen();
    expect(series.details.isFlipped).toBe(false);
    expect(measurement.pointB).toEqual(original.pointB.map((value) => expect.closeTo(value, 6)));
  });
});
