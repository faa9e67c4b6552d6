import { getViewDirection, projectPoint, unprojectPoint } from './camera';
import { interpolateCameras, orbitCamera, panCamera, zoomCamera } from './cameraMotion';
import { fitCamera } from './fitCamera';
import { getMagnifier } from './magnifier';
import { findPatientDirection, getStandardBasis } from './standardViews';

const LPS_AXES = { left: [1, 0, 0], posterior: [0, 1, 0], superior: [0, 0, 1] };
const CAMERA = { target: [1, 2, 3], right: [1, 0, 0], up: [0, 1, 0], widthMm: 40, heightMm: 40 };
/** 10 points per millimeter. */
const VIEWPORT = { camera: CAMERA, size: { width: 400, height: 600 } };

const matchVector = (vector) => vector.map((value) => expect.closeTo(value));
const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe('projection', () => {
  it('maps a position to the screen regardless of its depth', () => {
    expect(projectPoint(VIEWPORT, [6, 12, -80])).toEqual(matchPoint(250, 200));
  });

  it('maps a screen point into the plane of the target', () => {
    expect(unprojectPoint(VIEWPORT, { x: 250, y: 200 })).toEqual(matchVector([6, 12, 3]));
  });
});

describe('camera motion', () => {
  it('moves the near side of the scene in the direction of an orbit drag', () => {
    const camera = orbitCamera(CAMERA, { x: 30, y: 40 });
    const { x, y } = projectPoint({ ...VIEWPORT, camera }, [1, 2, 13]);
    expect(Math.atan2(y - 300, x - 200)).toBeCloseTo(Math.atan2(40, 30));
  });

  it('moves the scene by the delta of a pan', () => {
    const camera = panCamera(VIEWPORT, { x: 30, y: -20 });
    expect(projectPoint({ ...VIEWPORT, camera }, CAMERA.target)).toEqual(matchPoint(230, 280));
  });

  it('keeps the position under the focal point of a zoom', () => {
    const camera = zoomCamera(VIEWPORT, 2, { x: 250, y: 200 });
    expect(camera.widthMm).toBe(20);
    expect(projectPoint({ ...VIEWPORT, camera }, [6, 12, 3])).toEqual(matchPoint(250, 200));
  });

  it('limits a zoom to a span of 4 mm', () => {
    expect(zoomCamera(VIEWPORT, 1000, { x: 0, y: 0 }).widthMm).toBe(4);
  });

  it.each(['right', 'front', 'left', 'bottom'])('rotates from the right to the %s view', (view) => {
    const from = { ...CAMERA, ...getStandardBasis(LPS_AXES, 'right') };
    const to = { ...CAMERA, ...getStandardBasis(LPS_AXES, view) };
    expect(interpolateCameras(from, to, 1)).toMatchObject({
      right: matchVector(to.right),
      up: matchVector(to.up),
    });
  });
});

describe('fitCamera', () => {
  it('centers the positions and applies the margin', () => {
    const positions = [
      [0, 0, 0],
      [20, 10, 4],
    ];
    expect(fitCamera(CAMERA, positions, 1.5)).toMatchObject({
      target: matchVector([10, 5, 2]),
      widthMm: 30,
      heightMm: 15,
    });
  });
});

describe('standard views', () => {
  it.each([
    ['front', 'posterior'],
    ['right', 'left'],
    ['left', 'right'],
    ['top', 'inferior'],
    ['bottom', 'superior'],
  ])('the %s view looks in the %s direction', (view, expectedDirection) => {
    const viewDirection = getViewDirection(getStandardBasis(LPS_AXES, view));
    expect(findPatientDirection(LPS_AXES, viewDirection)).toBe(expectedDirection);
  });

  it('names no direction for a diagonal vector', () => {
    expect(findPatientDirection(LPS_AXES, [Math.SQRT1_2, Math.SQRT1_2, 0])).toBeUndefined();
  });
});

describe('getMagnifier', () => {
  it.each([
    [200, 500],
    [200, 40],
    [10, 10],
    [390, 150],
  ])('is at least 44 points from a finger at %d, %d', (x, y) => {
    const { origin, size } = getMagnifier(VIEWPORT, { position: [0, 0, 0], fingerPoint: { x, y } });
    const gaps = [origin.x - x, x - origin.x - size.width, y - origin.y - size.height];
    expect(Math.max(...gaps)).toBeGreaterThanOrEqual(44);
  });

  it('centers the position at the depth of the target', () => {
    const fingerPoint = { x: 0, y: 0 };
    const { camera } = getMagnifier(VIEWPORT, { position: [6, 12, -80], fingerPoint });
    expect(camera.target).toEqual(matchVector([6, 12, 3]));
  });
});
