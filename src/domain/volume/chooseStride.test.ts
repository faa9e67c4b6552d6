import { chooseStride } from './chooseStride';
import { listSteps } from '../../../test/builders/phantoms';
import { buildSlices, importStudy } from '../../../test/builders/studies';

const GIB = 2 ** 30;

describe('chooseStride', () => {
  it.each([
    ['at the voxel limit', [512, 512, 600], {}, 1],
    ['one slice above the voxel limit', [512, 512, 601], {}, 2],
    ['wider than 512 but within the voxel limit', [800, 800, 200], {}, 1],
    ['with a side above maxTextureSide', [300, 100, 100], { maxTextureSide: 256 }, 2],
    ['of exactly an eighth of the memory', [512, 512, 512], { totalMemoryBytes: 2 * GIB }, 1],
    ['above an eighth of the memory', [512, 512, 513], { totalMemoryBytes: 2 * GIB }, 2],
    ['still above a limit at stride 2', [1400, 1400, 1000], {}, 4],
  ])('of a volume %s', async (_, [columnCount, rowCount, sliceCount], limits, expectedStride) => {
    const [template] = await importStudy(buildSlices(2));
    const slices = listSteps(0, 2, sliceCount).map((z) => ({ positionMm: [0, 0, z] }));
    const series = { ...template, columnCount, rowCount, slices };
    expect(chooseStride(series, { totalMemoryBytes: null, maxTextureSide: 2048, ...limits })).toBe(
      expectedStride,
    );
  });
});
