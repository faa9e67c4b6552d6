import { createVolumeGrid, findNearestVoxel, toPatientPosition } from './volumeGrid';
import { encodePhantom, STACK_WITH_GAP, STACKS } from '../../../test/builders/phantoms';
import { importStudy } from '../../../test/builders/studies';
import { getVoxelPositionMm } from '../dicom/seriesGeometry';

describe('findNearestVoxel', () => {
  it.each(Object.keys(STACKS))('inverts the voxel positions of the %s stack', async (name) => {
    const [series] = await importStudy(encodePhantom(STACKS[name]));
    const voxel = { sliceIndex: 44, row: 7, column: 52 };
    expect(findNearestVoxel(createVolumeGrid(series), getVoxelPositionMm(series, voxel))).toEqual(
      voxel,
    );
  });
});

describe('a grid with a gap from z = 5 to z = 15', () => {
  let series;
  beforeAll(async () => {
    [series] = await importStudy(encodePhantom(STACK_WITH_GAP));
  });

  it.each([
    ['in the gap', [0, 0, 6]],
    ['above the last slice', [0, 0, 25.6]],
    ['beside the first column', [-30.6, 0, 0]],
  ])('has no voxel %s', (_, positionMm) => {
    expect(findNearestVoxel(createVolumeGrid(series), positionMm)).toBeNull();
  });

  it('extends a slice half a step into the gap', () => {
    expect(findNearestVoxel(createVolumeGrid(series), [0, 0, 5.4]).sliceIndex).toBe(30);
  });

  it('keeps the edges of the gap when it is downsampled', () => {
    const grid = createVolumeGrid(series, 4);
    const gapIndex = grid.layers.findIndex((layer) => layer.isBeforeGap);
    const edges = grid.layers.slice(gapIndex, gapIndex + 2);
    expect(edges.map(({ offset }) => toPatientPosition(grid, offset)[2])).toEqual([5, 15]);
  });

  it('keeps the position of its last voxel when it is downsampled', () => {
    const grid = createVolumeGrid(series, 2);
    const lastVoxel = [grid.columnCount - 1, grid.rowCount - 1, grid.layers.at(-1).offset[2]];
    expect(toPatientPosition(grid, lastVoxel)).toEqual([30, 30, 25]);
  });
});
