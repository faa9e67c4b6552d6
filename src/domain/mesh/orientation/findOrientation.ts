import { findAnteriorDirection } from './findAnteriorDirection';
import { fitOcclusalPlane } from './fitOcclusalPlane';
import { buildHeightMaps, sampleCells, sampleVertices } from './heightMap';
import { fitPlane, transformDirectionFromFrame, transformToFrame } from './leastSquares';
import { selectOcclusalSide } from './selectOcclusalSide';
import { type ReportProgress, scaleProgress } from '../../task/progress';
import type { Mesh } from '../mesh';
import type { ModelOrientation } from '../modelDetails';

const MIN_OCCUPIED_CELL_COUNT = 200;
/** The surface down to this far below the occlusal plane belongs to teeth. */
const MAX_TOOTH_DEPTH_MM = 2;

/**
 * Finds the occlusal and anterior directions of a dental arch in any pose, whatever its winding.
 * Returns null rather than a guess, because a wrong occlusal side would swap right and left.
 */
export async function findOrientation(
  mesh: Mesh,
  reportProgress: ReportProgress,
): Promise<ModelOrientation | null> {
  const { positions } = mesh;
  const meshPlane = fitPlane(sampleVertices(positions));
  const [front, back] = await buildHeightMaps(
    positions,
    meshPlane,
    scaleProgress(reportProgress, 0, 0.4),
  );
  if (front.occupiedCells.length < MIN_OCCUPIED_CELL_COUNT) return null;

  const occlusalMap = selectOcclusalSide(mesh, meshPlane, front, back);
  if (!occlusalMap) return null;
  await reportProgress(0.6);

  const surfacePoints = sampleCells(occlusalMap, positions);
  const occlusalPlane = fitOcclusalPlane(surfacePoints, occlusalMap.direction);
  await reportProgress(0.8);

  const toothPoints = surfacePoints
    .map((point) => transformToFrame(occlusalPlane, point))
    .filter((point) => point[2] > -MAX_TOOTH_DEPTH_MM);
  const anterior = findAnteriorDirection(toothPoints);
  if (!anterior) return null;
  return {
    occlusalDirection: occlusalPlane.axes[2],
    anteriorDirection: transformDirectionFromFrame(occlusalPlane, anterior),
  };
}
