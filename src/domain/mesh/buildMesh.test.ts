import { getVertex } from './mesh';
import { splitIntoTriangles } from './triangle';
import {
  buildMeshFromCorners,
  buildSurfaceCorners,
  getCorners,
  TETRAHEDRON_CORNERS,
} from '../../../test/builders/meshes';
import { getDistance, normalizeVector } from '../math/vector3';

describe('buildMesh', () => {
  it('returns the bounds in file coordinates', async () => {
    const { bounds } = await buildMeshFromCorners(TETRAHEDRON_CORNERS.map((value) => value - 5));
    expect(bounds).toEqual({ min: [-5, -5, -5], max: [5, 15, 25.5] });
  });

  it('keeps every triangle and its winding when it sorts them', async () => {
    const corners = buildSurfaceCorners(64, (u, v) => [64 * u, 32 * v, 16 * u * v]);
    const listTriangles = (values) => splitIntoTriangles(values).map(String).sort();
    expect(listTriangles(getCorners(await buildMeshFromCorners(corners)))).toEqual(
      listTriangles(corners),
    );
  });

  it('weights the outward normals of the adjacent faces by area', async () => {
    const { normals } = await buildMeshFromCorners(TETRAHEDRON_CORNERS);
    const expected = normalizeVector([-20 * 30.5, -10 * 30.5, -10 * 20]);
    expect(getDistance(getVertex(normals, 0), expected)).toBeLessThan(1e-6);
  });

  it('gives the vertices of a degenerate triangle a unit normal', async () => {
    const { normals } = await buildMeshFromCorners([0, 0, 0, 1, 1, 1, 2, 2, 2]);
    expect(Math.hypot(...getVertex(normals, 1))).toBe(1);
  });

  it('rejects a mesh that is a single point', async () => {
    await expect(buildMeshFromCorners(Array(18).fill(0))).rejects.toMatchObject({
      code: 'model_empty',
    });
  });
});
