import { groupBySector } from './groupBySector';
import { getCentroid, solveLeastSquares } from './leastSquares';
import { getDotProduct, scaleVector, type Vector3 } from '../../math/vector3';

/** Candidate axes 2 degrees apart. */
const AXIS_COUNT = 90;

const MIN_OCCUPIED_SECTOR_COUNT = 10;
const MAX_RMS_DISTANCE_MM = 5;
/** Each side must reach this far behind the incisors. One quadrant does not show the midline. */
const MIN_SIDE_DEPTH_MM = 18;
const MIN_WIDTH_MM = 30;
const MAX_WIDTH_MM = 85;

interface ParabolaFit {
  /** Along the axis, toward the vertex. */
  direction: Vector3;
  rmsDistanceMm: number;
  widthMm: number;
  shorterSideDepthMm: number;
}

/**
 * Returns the axis of the parabola that best fits the x and y of `toothPoints`, or null when they
 * do not have the shape and size of a dental arch.
 */
export function findAnteriorDirection(toothPoints: readonly Vector3[]): Vector3 | null {
  // One point per sector gives thin incisors the same weight as wide molars.
  const centerline = groupBySector(toothPoints).map((indices) =>
    getCentroid(indices.map((index) => toothPoints[index])),
  );
  if (centerline.length < MIN_OCCUPIED_SECTOR_COUNT) return null;
  const fits = Array.from({ length: AXIS_COUNT }, (_, axisIndex) =>
    fitParabola(centerline, (Math.PI * axisIndex) / AXIS_COUNT),
  );
  const best = fits.reduce((a, b) => (a.rmsDistanceMm <= b.rmsDistanceMm ? a : b));
  const isArch =
    best.rmsDistanceMm <= MAX_RMS_DISTANCE_MM &&
    best.shorterSideDepthMm >= MIN_SIDE_DEPTH_MM &&
    best.widthMm >= MIN_WIDTH_MM &&
    best.widthMm <= MAX_WIDTH_MM;
  return isArch ? best.direction : null;
}

/** Fits y = a x² + b x + c, where the y axis is at `angle` from the points' x axis. */
function fitParabola(points: readonly Vector3[], angle: number): ParabolaFit {
  const yAxis: Vector3 = [Math.cos(angle), Math.sin(angle), 0];
  const xAxis: Vector3 = [yAxis[1], -yAxis[0], 0];
  const xValues = points.map((point) => getDotProduct(point, xAxis));
  const yValues = points.map((point) => getDotProduct(point, yAxis));
  const [a, b, c] = solveLeastSquares(
    xValues.map((x) => [x * x, x, 1]),
    yValues,
  );

  const squaredDistanceSum = xValues.reduce((sum, x, index) => {
    const residual = a * x * x + b * x + c - yValues[index];
    const slope = 2 * a * x + b;
    return sum + (residual * residual) / (1 + slope * slope);
  }, 0);
  const vertexX = -b / (2 * a);
  const minX = Math.min(...xValues);
  const maxX = Math.max(...xValues);
  const shorterSideMm = Math.max(0, Math.min(vertexX - minX, maxX - vertexX));
  return {
    direction: scaleVector(yAxis, -Math.sign(a)),
    rmsDistanceMm: Math.sqrt(squaredDistanceSum / points.length),
    widthMm: maxX - minX,
    shorterSideDepthMm: Math.abs(a) * shorterSideMm ** 2,
  };
}
