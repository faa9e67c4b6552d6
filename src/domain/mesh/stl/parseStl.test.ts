import { encodeBinaryStl } from '../../../../dev/encoders/encodeStl';
import {
  buildSurfaceCorners,
  getCorners,
  parseStlBytes,
  TETRAHEDRON_CORNERS,
} from '../../../../test/builders/meshes';

describe('vertex welding', () => {
  it('shares vertices across batches', async () => {
    const corners = buildSurfaceCorners(64, (u, v) => [64 * u, 64 * v, 0]);
    const triangles = await parseStlBytes(encodeBinaryStl(corners));
    expect(triangles.positions).toHaveLength(65 * 65 * 3);
    expect(getCorners(triangles)).toEqual(corners);
  });

  it('keeps every vertex when none is shared', async () => {
    const corners = Array.from({ length: 9000 * 9 }, (_, index) => index / 4);
    expect(getCorners(await parseStlBytes(encodeBinaryStl(corners)))).toEqual(corners);
  });

  it('treats -0 and 0 as one coordinate', async () => {
    const bytes = encodeBinaryStl([-0, -0, -0, ...TETRAHEDRON_CORNERS.slice(3)]);
    expect((await parseStlBytes(bytes)).positions).toHaveLength(4 * 3);
  });

  it('keeps vertices apart when all their hashes collide', async () => {
    const corners = Array.from({ length: 900 }, (_, index) => index * 2 ** -80);
    expect(getCorners(await parseStlBytes(encodeBinaryStl(corners)))).toEqual(corners);
  });
});
