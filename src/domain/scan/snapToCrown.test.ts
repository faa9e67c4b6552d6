import { snapToCrown } from './snapToCrown';
import { buildMesh } from '../mesh/buildMesh';

const ORIENTATION = { occlusalDirection: [0, 0, 1], anteriorDirection: [0, 1, 0] };
const OCCLUSAL_VIEW = [0, 0, -1];
/** A flat crown at z = 0 whose edge is x = 7. */
const CROWN = {
  positions: new Float32Array([7, -9, 0, 7, 9, 0, -9, 0, 0]),
  indices: new Uint32Array([0, 1, 2]),
};

async function snapSecondPoint(point, viewDirection = OCCLUSAL_VIEW) {
  const mesh = await buildMesh(CROWN, async () => {});
  return snapToCrown(mesh, ORIENTATION, viewDirection, [[0, 0, 0], point])[1];
}

describe('snapToCrown', () => {
  it('moves a point that just missed the crown onto its edge', async () => {
    const [x, , z] = await snapSecondPoint([7.2, 0, -5]);
    expect(Math.abs(x - 7)).toBeLessThan(0.15);
    expect(z).toBeCloseTo(0);
  });

  it('keeps a point that is more than 0.6 mm from the crown', async () => {
    expect(await snapSecondPoint([7.7, 0, -5])).toEqual([7.7, 0, -5]);
  });

  it('keeps a contact point that is slightly lower than the other', async () => {
    expect(await snapSecondPoint([7.1, 0, -2])).toEqual([7.1, 0, -2]);
  });

  it('keeps a point that was placed from the side', async () => {
    expect(await snapSecondPoint([7.2, 0, -5], [0, -1, 0])).toEqual([7.2, 0, -5]);
  });
});
