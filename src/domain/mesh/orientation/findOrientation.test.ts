import fc from 'fast-check';

import { findOrientation } from './findOrientation';
import { generateArch } from '../../../../dev/samples/arch/generateArch';
import {
  buildMeshFromCorners,
  buildSurfaceCorners,
  getCorners,
  ignoreProgress,
  TETRAHEDRON_CORNERS,
} from '../../../../test/builders/meshes';
import { addVectors, getDotProduct } from '../../math/vector3';
import { getAreaVector, splitIntoTriangles } from '../triangle';

// Generated arches are in LPS coordinates.
const ANTERIOR = [0, -1, 0];
const OCCLUSAL = { upper: [0, 0, -1], lower: [0, 0, 1] };
const generateTriangles = (arch) =>
  splitIntoTriangles(getCorners(generateArch({ arch, resolutionMm: 1 })));
const TRIANGLES = { upper: generateTriangles('upper'), lower: generateTriangles('lower') };

const findInCorners = async (corners) =>
  findOrientation(await buildMeshFromCorners(corners), ignoreProgress);
const getAngleDegrees = (a, b) => (Math.acos(Math.min(1, getDotProduct(a, b))) * 180) / Math.PI;

function expectDirections(orientation, occlusalDirection, anteriorDirection) {
  expect(getAngleDegrees(orientation.occlusalDirection, occlusalDirection)).toBeLessThan(5);
  expect(getAngleDegrees(orientation.anteriorDirection, anteriorDirection)).toBeLessThan(7);
}

/** Each step rotates about z and then cycles the axes, so three steps reach any pose. */
const rotateVector = (vector, angles) =>
  angles.reduce(
    ([x, y, z], angle) => [
      z,
      x * Math.cos(angle) - y * Math.sin(angle),
      x * Math.sin(angle) + y * Math.cos(angle),
    ],
    vector,
  );

/** `getProfile` gives the radius and the z for a fraction from 0 to 1. */
const buildRevolvedCorners = (getProfile) =>
  buildSurfaceCorners(80, (u, v) => {
    const [radiusMm, z] = getProfile(v);
    return [radiusMm * Math.cos(2 * Math.PI * u), radiusMm * Math.sin(2 * Math.PI * u), z];
  });

/** The lower arch's shadow on a plane below it, facing down. */
function buildFlatBase() {
  const minZ = TRIANGLES.lower.flat().reduce((min, vertex) => Math.min(min, vertex[2]), Infinity);
  return TRIANGLES.lower
    .filter((triangle) => getAreaVector(triangle)[2] > 0)
    .map((triangle) => triangle.map(([x, y]) => [x, y, minZ - 5]).reverse());
}

describe('findOrientation', () => {
  it.each(['upper', 'lower'])('finds the directions of the %s arch in any pose', (arch) => {
    const angle = fc.noBias(fc.nat(359)).map((degrees) => (degrees * Math.PI) / 180);
    return fc.assert(
      fc.asyncProperty(fc.tuple(angle, angle, angle), async (angles) => {
        const corners = TRIANGLES[arch]
          .flat()
          .flatMap((vertex) => addVectors(rotateVector(vertex, angles), [300, -80, 45]));
        expectDirections(
          await findInCorners(corners),
          rotateVector(OCCLUSAL[arch], angles),
          rotateVector(ANTERIOR, angles),
        );
      }),
      { seed: 1, numRuns: 5, endOnFailure: true },
    );
  });

  it('finds the occlusal side when the winding is reversed', async () => {
    const corners = TRIANGLES.lower.flat().reverse().flat();
    expectDirections(await findInCorners(corners), OCCLUSAL.lower, ANTERIOR);
  });

  it.each([0, Math.PI])(
    'finds the side opposite a flat base, at a rotation of %d',
    async (angle) => {
      const angles = [0, angle, 0];
      const corners = [...TRIANGLES.lower, ...buildFlatBase()]
        .flat()
        .flatMap((vertex) => rotateVector(vertex, angles));
      expectDirections(
        await findInCorners(corners),
        rotateVector(OCCLUSAL.lower, angles),
        rotateVector(ANTERIOR, angles),
      );
    },
  );

  it.each([
    ['one quadrant', () => TRIANGLES.lower.filter(([[x]]) => x > 0).flat(2)],
    ['one triangle', () => TETRAHEDRON_CORNERS.slice(0, 9)],
    ['collinear vertices', () => [0, 0, 0, 1, 1, 1, 2, 2, 2]],
    ['a flat sheet', () => buildSurfaceCorners(60, (u, v) => [60 * u, 50 * v, 0])],
    ['a dome', () => buildRevolvedCorners((v) => [30 * v, -15 * v * v])],
    [
      'a torus',
      () =>
        buildRevolvedCorners((v) => [
          25 + 5 * Math.cos(2 * Math.PI * v),
          5 * Math.sin(2 * Math.PI * v),
        ]),
    ],
    [
      'a circular ridge',
      () =>
        buildRevolvedCorners((v) => [25 + 5 * Math.cos(Math.PI * v), 9 * Math.sin(Math.PI * v)]),
    ],
  ])('returns null for %s', async (_, buildCorners) => {
    expect(await findInCorners(buildCorners())).toBeNull();
  });
});
