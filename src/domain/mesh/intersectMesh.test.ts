import fc from 'fast-check';

import { intersectMesh } from './intersectMesh';
import { splitIntoTriangles } from './triangle';
import {
  buildMeshFromCorners,
  buildSurfaceCorners,
  TETRAHEDRON_CORNERS,
} from '../../../test/builders/meshes';
import { getDistance, subtractVectors } from '../math/vector3';

const createCloseMatchers = (values) => values.map((value) => expect.closeTo(value, 6));

describe('intersectMesh', () => {
  it('returns the nearest of two hits, for a direction of any length', async () => {
    const mesh = await buildMeshFromCorners(TETRAHEDRON_CORNERS);
    expect(intersectMesh(mesh, [1, 2, -7], [0, 0, 5])).toEqual({
      point: createCloseMatchers([1, 2, 0]),
      distanceMm: 7,
      normal: createCloseMatchers([0, 0, -1]),
    });
  });

  it('hits a back face', async () => {
    const mesh = await buildMeshFromCorners(TETRAHEDRON_CORNERS);
    expect(intersectMesh(mesh, [1, 2, 3], [-1, 0, 0]).point).toEqual(
      createCloseMatchers([0, 2, 3]),
    );
  });

  it.each([
    ['points away from the mesh', [1, 2, -7], [0, 0, -1]],
    ['crosses the bounds but no triangle', [9, 19, -7], [0, 0, 1]],
    ['has no direction', [1, 2, 3], [0, 0, 0]],
  ])('returns null for a ray that %s', async (_, origin, direction) => {
    const mesh = await buildMeshFromCorners(TETRAHEDRON_CORNERS);
    expect(intersectMesh(mesh, origin, direction)).toBeNull();
  });

  it('hits the faces, edges and vertices of a plane whose triangles are shuffled', async () => {
    const getPlanePoint = (x, y) => [x, y, x / 2 + y / 4];
    const triangles = splitIntoTriangles(
      buildSurfaceCorners(50, (u, v) => getPlanePoint(50 * u, 50 * v)),
    );
    const shuffled = triangles.map((_, index) => triangles[(index * 7919) % triangles.length]);
    const mesh = await buildMeshFromCorners(shuffled.flat(2));
    const coordinate = fc.nat(200).map((quarterCount) => quarterCount / 4);

    fc.assert(
      fc.property(coordinate, coordinate, coordinate, (x, y, originX) => {
        const origin = [originX, 20, 100];
        const target = getPlanePoint(x, y);
        const hit = intersectMesh(mesh, origin, subtractVectors(target, origin));
        expect(getDistance(hit.point, target)).toBeLessThan(1e-6);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
