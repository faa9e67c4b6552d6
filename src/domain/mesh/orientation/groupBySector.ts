import { getCentroid } from './leastSquares';
import type { Vector3 } from '../../math/vector3';

const SECTOR_COUNT = 36;

/**
 * Returns the indices of the points in each occupied sector around their centroid, in the xy
 * plane. On a dental arch, each sector is a cross-section.
 */
export function groupBySector(points: readonly Vector3[]): number[][] {
  const [centerX, centerY] = getCentroid(points);
  const sectors = new Map<number, number[]>();
  points.forEach((point, pointIndex) => {
    const turns = Math.atan2(point[1] - centerY, point[0] - centerX) / (2 * Math.PI);
    const sectorIndex = Math.floor(turns * SECTOR_COUNT);
    const sector = sectors.get(sectorIndex);
    if (sector) sector.push(pointIndex);
    else sectors.set(sectorIndex, [pointIndex]);
  });
  return [...sectors.values()];
}
