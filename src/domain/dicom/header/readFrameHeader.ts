import type { Attributes } from './Attributes';
import type { Keyword } from './dictionary';
import { getDotProduct, getVectorLength, normalizeVector, type Vector3 } from '../../math/vector3';
import type { Orientation } from '../seriesGeometry';
import type { SeriesManifest, ValueWindow } from '../seriesManifest';

type PixelSpacing = Pick<SeriesManifest, 'columnSpacingMm' | 'rowSpacingMm' | 'calibration'>;

/** The attributes that can differ between the frames of one file. */
export interface FrameHeader {
  positionMm: Vector3 | null;
  orientation: Orientation | null;
  spacing: PixelSpacing;
  sliceThicknessMm: number | null;
  spacingBetweenSlicesMm: number | null;
  rescaleSlope: number;
  rescaleIntercept: number;
  valueWindow: ValueWindow | null;
}

/** How far the direction cosines may be from unit length and from perpendicular. */
const ORTHONORMAL_TOLERANCE = 0.02;

function readSpacingPair(attributes: Attributes, keyword: Keyword): number[] | null {
  const [rowSpacingMm, columnSpacingMm = rowSpacingMm] = attributes.getNumbers(keyword);
  return rowSpacingMm > 0 && columnSpacingMm > 0 ? [rowSpacingMm, columnSpacingMm] : null;
}

function readMagnitude(attributes: Attributes, keyword: Keyword): number | null {
  return Math.abs(attributes.getNumber(keyword) ?? 0) || null;
}

function readPixelSpacing(attributes: Attributes): PixelSpacing {
  const pixelSpacing = readSpacingPair(attributes, 'PixelSpacing');
  const imagerSpacing = readSpacingPair(attributes, 'ImagerPixelSpacing');
  const repeatsImagerSpacing =
    pixelSpacing?.every(
      (spacingMm, axis) => spacingMm.toFixed(5) === imagerSpacing?.[axis].toFixed(5),
    ) && attributes.getString('PixelSpacingCalibrationType') === null;

  if (pixelSpacing && !repeatsImagerSpacing) {
    const [rowSpacingMm, columnSpacingMm] = pixelSpacing;
    return { rowSpacingMm, columnSpacingMm, calibration: 'patient' };
  }
  if (imagerSpacing) {
    const magnification =
      readMagnitude(attributes, 'EstimatedRadiographicMagnificationFactor') ?? 1;
    const [rowSpacingMm, columnSpacingMm] = imagerSpacing.map(
      (spacingMm) => spacingMm / magnification,
    );
    return { rowSpacingMm, columnSpacingMm, calibration: 'detector' };
  }
  return { rowSpacingMm: 1, columnSpacingMm: 1, calibration: 'missing' };
}

function readOrientation(attributes: Attributes): Orientation | null {
  const cosines = attributes.getNumbers('ImageOrientationPatient');
  if (cosines.length !== 6) return null;
  const row: Vector3 = [cosines[0], cosines[1], cosines[2]];
  const column: Vector3 = [cosines[3], cosines[4], cosines[5]];
  const deviations = [
    getVectorLength(row) - 1,
    getVectorLength(column) - 1,
    getDotProduct(row, column),
  ];
  if (deviations.some((deviation) => Math.abs(deviation) > ORTHONORMAL_TOLERANCE)) return null;
  return { rowDirection: normalizeVector(row), columnDirection: normalizeVector(column) };
}

function readValueWindow(attributes: Attributes): ValueWindow | null {
  const center = attributes.getNumber('WindowCenter');
  const width = attributes.getNumber('WindowWidth') ?? 0;
  return center !== null && width > 1 ? { center, width } : null;
}

export function readFrameHeader(attributes: Attributes): FrameHeader {
  const position = attributes.getNumbers('ImagePositionPatient');
  // A modality LUT replaces the rescale, and is applied to the pixels at import.
  const hasRescale = attributes.getFirstItem('ModalityLUTSequence') === null;
  return {
    positionMm: position.length === 3 ? [position[0], position[1], position[2]] : null,
    orientation: readOrientation(attributes),
    spacing: readPixelSpacing(attributes),
    sliceThicknessMm: readMagnitude(attributes, 'SliceThickness'),
    spacingBetweenSlicesMm: readMagnitude(attributes, 'SpacingBetweenSlices'),
    rescaleSlope: (hasRescale && attributes.getNumber('RescaleSlope')) || 1,
    rescaleIntercept: (hasRescale && attributes.getNumber('RescaleIntercept')) || 0,
    valueWindow: readValueWindow(attributes),
  };
}
