import { createBrickGrid, summarizeBricks } from './brickGrid';

/** 16 x 16 x 8 grid units of 1 x 1 x 2 mm. */
const GRID = {
  originMm: [100, 0, 0],
  axes: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  spacingMm: [1, 1, 2],
  bounds: { min: [0, 0, 0], max: [16, 16, 8] },
};
const MAXIMA = Float32Array.from([0, 0, 0, 0, 0, 900, 0, 0]);

describe('createBrickGrid', () => {
  it('makes bricks cubic in millimeters', () => {
    expect(createBrickGrid(GRID)).toMatchObject({ brickSize: [8, 8, 4], counts: [2, 2, 2] });
  });

  it('limits the brick count of a stack with a very long gap', () => {
    const bounds = { min: [0, 0, 0], max: [16, 16, 1e6] };
    expect(createBrickGrid({ ...GRID, bounds }).counts[2]).toBe(96);
  });
});

describe('summarizeBricks', () => {
  it('encloses only the bricks that reach the threshold', () => {
    const { maximumValue, cornersMm } = summarizeBricks(GRID, MAXIMA, 300);
    expect(maximumValue).toBe(900);
    expect(cornersMm[0]).toEqual([108, 0, 8]);
    expect(cornersMm[7]).toEqual([116, 8, 16]);
  });

  it('encloses the whole volume when no brick reaches the threshold', () => {
    const { cornersMm } = summarizeBricks(GRID, MAXIMA, 1000);
    expect(cornersMm[0]).toEqual([100, 0, 0]);
    expect(cornersMm[7]).toEqual([116, 16, 16]);
  });
});
