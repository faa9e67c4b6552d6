import { calculateOrientation, getLeftDirection } from './scanOrientation';

const matchVector = (vector) => vector.map((value) => expect.closeTo(value));

describe('getLeftDirection', () => {
  it.each([
    ['upper', [0, 0, -1]],
    ['lower', [0, 0, 1]],
  ])('is +x for the %s arch in LPS coordinates', (arch, occlusalDirection) => {
    const orientation = { occlusalDirection, anteriorDirection: [0, -1, 0] };
    expect(getLeftDirection(orientation, arch)).toEqual(matchVector([1, 0, 0]));
  });
});

describe('calculateOrientation', () => {
  const createLandmarks = (molarX, incisorY = 30) => [
    [molarX, 0, 0],
    [-molarX, 0, 0],
    [0, incisorY, 0],
  ];

  it.each([20, -20])('points the cusps at the viewer with the first molar at x = %d', (molarX) => {
    expect(calculateOrientation(createLandmarks(molarX), [0, 0, -1])).toEqual({
      occlusalDirection: matchVector([0, 0, 1]),
      anteriorDirection: matchVector([0, 1, 0]),
    });
  });

  it('rejects landmarks that are nearly collinear', () => {
    expect(calculateOrientation(createLandmarks(20, 1), [0, 0, -1])).toBeNull();
  });

  it('rejects landmarks that were picked along the occlusal plane', () => {
    expect(calculateOrientation(createLandmarks(20), [0, -1, 0])).toBeNull();
  });
});
