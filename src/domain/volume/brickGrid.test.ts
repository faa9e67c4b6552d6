import { createBrickGrid, summarizeBricks } from './brickGrid';

/** 40 x 64 x 64 mm from x = 100, which is 10 x 16 x 16 bricks of 4 mm. */
const GRID = {
  originMm: [100, 0, 0],
  axes: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  spacingMm: [1, 1, 2],
  bounds: { min: [0, 0, 0], max: [40, 64, 32] },
};

/** The maximum is 900 from x = 112 to x = 116, and 0 elsewhere. */
function buildMaxima() {
  return new Float32Array(10 * 16 * 16).map((_, index) => (index % 10 === 3 ? 900 : 0));
}

describe('createBrickGrid', () => {
  it('makes bricks cubic in millimeters', () => {
    expect(createBrickGrid(GRID)).toMatchObject({ brickSize: [4, 4, 2], counts: [10, 16, 16] });
  });

  it('limits the brick count of a stack with a very long gap', () => {
    const bounds = { min: [0, 0, 0], max: [16, 16, 1e6] };
    expect(createBrickGrid({ ...GRID, bounds }).counts[2]).toBe(96);
  });
});

describe('summarizeBricks', () => {
  it('encloses the bricks that reach the threshold, with one brick of padding', () => {
    const { cornersMm } = summarizeBricks(GRID, buildMaxima(), 300);
    expect(cornersMm[0]).toEqual([108, 0, 0]);
    expect(cornersMm[7]).toEqual([120, 64, 64]);
  });

  it('counts an outlying brick in maximumValue', () => {
    const { maximumValue } = summarizeBricks(GRID, buildMaxima().fill(3000, -1), 300);
    expect(maximumValue).toBe(3000);
  });

  it('excludes an outlying brick from cornersMm', () => {
    const { cornersMm } = summarizeBricks(GRID, buildMaxima().fill(3000, -1), 300);
    expect(cornersMm[7]).toEqual([120, 64, 64]);
  });

  it('encloses the whole volume when no brick reaches the threshold', () => {
    const { cornersMm } = summarizeBricks(GRID, buildMaxima(), 1000);
    expect(cornersMm[0]).toEqual([100, 0, 0]);
    expect(cornersMm[7]).toEqual([140, 64, 64]);
  });
});
