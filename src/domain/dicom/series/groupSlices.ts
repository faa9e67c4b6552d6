import type { SourceImage, SourceSlice } from './sourceSlice';
import { getDistance } from '../../math/vector3';
import type { ReportProgress } from '../../task/progress';
import type { FrameHeader } from '../header/readFrameHeader';
import { getStoredFormat } from '../pixels/storedFormat';

/** About 0.06 degrees, or 0.1 mm at 100 mm from a slice's origin. */
const DIRECTION_TOLERANCE = 0.001;
const SPACING_TOLERANCE_MM = 0.0001;

function hasSameGeometry(a: FrameHeader, b: FrameHeader): boolean {
  if ((a.positionMm === null) !== (b.positionMm === null)) return false;
  const hasSameSpacing =
    Math.abs(a.spacing.rowSpacingMm - b.spacing.rowSpacingMm) <= SPACING_TOLERANCE_MM &&
    Math.abs(a.spacing.columnSpacingMm - b.spacing.columnSpacingMm) <= SPACING_TOLERANCE_MM;
  if (!a.orientation || !b.orientation) return hasSameSpacing && a.orientation === b.orientation;
  return (
    hasSameSpacing &&
    getDistance(a.orientation.rowDirection, b.orientation.rowDirection) <= DIRECTION_TOLERANCE &&
    getDistance(a.orientation.columnDirection, b.orientation.columnDirection) <= DIRECTION_TOLERANCE
  );
}

/** Without frame positions, nothing relates a multi-frame file's frames to those of other files. */
function isStandalone({ frames }: SourceImage): boolean {
  return frames.length > 1 && frames[0].positionMm?.join() === frames[1].positionMm?.join();
}

function getGroupKey(image: SourceImage): string {
  const { seriesKey, labels, encoding, instanceUid, instanceNumber, originalPath } = image;
  const instanceKey = isStandalone(image) ? [instanceUid ?? originalPath, instanceNumber] : null;
  const patientKey = [labels.patientName, labels.patientBirthDate];
  return JSON.stringify([seriesKey, patientKey, getStoredFormat(encoding), instanceKey]);
}

/** Groups frames by series, then by size, pixel format, spacing and orientation. */
export async function groupSlices(
  images: SourceImage[],
  reportProgress: ReportProgress,
): Promise<SourceSlice[][]> {
  const groupsByKey = new Map<string, SourceSlice[][]>();
  for (const [imageIndex, image] of images.entries()) {
    const key = getGroupKey(image);
    const groups = groupsByKey.get(key) ?? [];
    groupsByKey.set(key, groups);
    for (const frame of image.frames) {
      const group = groups.find(([first]) => hasSameGeometry(first.frame, frame));
      if (group) group.push({ image, frame });
      else groups.push([{ image, frame }]);
      await reportProgress(imageIndex / images.length);
    }
  }
  return [...groupsByKey.values()].flat();
}
