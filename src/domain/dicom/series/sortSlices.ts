import { hasPixels, type SourceSlice } from './sourceSlice';
import { addVectors, getDotProduct, scaleVector, type Vector3 } from '../../math/vector3';
import { getSliceNormal, type Orientation } from '../seriesGeometry';
import type { SeriesManifest } from '../seriesManifest';

const AXIAL_ORIENTATION: Orientation = { rowDirection: [1, 0, 0], columnDirection: [0, 1, 0] };
/** Slices closer than this along the normal are the same slice. */
const DUPLICATE_TOLERANCE_MM = 0.001;

export interface PositionedSlice extends SourceSlice {
  positionMm: Vector3;
}

export interface SliceStack {
  geometry: Orientation &
    Pick<SeriesManifest, 'hasOrientation' | 'isDirectionUnknown' | 'isSliceSpacingMissing'>;
  /** Ascending along the normal, with damaged slices and without duplicates. */
  slices: PositionedSlice[];
  /** Frames that were dropped for sharing a position with a slice, without being a copy of it. */
  overlappingFrameCount: number;
}

/** Keeps one of each run of duplicates, and prefers one whose pixels are present. */
function dropDuplicates<Slice extends SourceSlice>(
  sortedSlices: Slice[],
  isDuplicate: (previous: Slice, next: Slice) => boolean,
): Slice[] {
  const slices: Slice[] = [];
  for (const slice of sortedSlices) {
    const lastIndex = slices.length - 1;
    if (lastIndex < 0 || !isDuplicate(slices[lastIndex], slice)) slices.push(slice);
    else if (!hasPixels(slices[lastIndex])) slices[lastIndex] = slice;
  }
  return slices;
}

/** Equal positions sort by InstanceNumber, so that the kept slices come from one acquisition. */
function sortByPosition(group: SourceSlice[], normal: Vector3): PositionedSlice[] {
  const slices = group
    .flatMap(({ image, frame }) => {
      const { positionMm } = frame;
      return positionMm
        ? { image, frame, positionMm, depthMm: getDotProduct(positionMm, normal) }
        : [];
    })
    .sort((a, b) => a.depthMm - b.depthMm || a.image.instanceNumber - b.image.instanceNumber);
  return dropDuplicates(slices, (a, b) => b.depthMm - a.depthMm < DUPLICATE_TOLERANCE_MM);
}

/** Pads each run of digits, so that "1.9" sorts before "1.10". */
function getNumericSortKey(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(64, '0'));
}

/** Positions slices by their numbers, so that an absent InstanceNumber leaves a gap. */
function sortByNumber(group: SourceSlice[], stepMm: Vector3): PositionedSlice[] {
  const numberedSlices = group
    .map(({ image, frame }) => ({
      image,
      frame,
      number: image.frames.length > 1 ? frame.frameIndex : image.instanceNumber,
      key: getNumericSortKey(image.instanceUid ?? image.originalPath),
    }))
    .sort((a, b) => a.number - b.number || Number(a.key > b.key) - Number(a.key < b.key));
  const slices = dropDuplicates(numberedSlices, (a, b) => a.number === b.number && a.key === b.key);

  const numberStep = slices
    .slice(1)
    .reduce((step, { number }, index) => Math.min(step, number - slices[index].number), Infinity);
  const originMm = slices[0].frame.positionMm ?? [0, 0, 0];
  return slices.map(({ image, frame, number }, index) => {
    const stepCount = numberStep > 0 ? (number - slices[0].number) / numberStep : index;
    return { image, frame, positionMm: addVectors(originMm, scaleVector(stepMm, stepCount)) };
  });
}

function countDistinctFrames(slices: SourceSlice[]): number {
  const keys = slices.map(
    ({ image, frame }) => `${image.instanceUid} ${image.instanceNumber} ${frame.frameIndex}`,
  );
  return new Set(keys).size;
}

/** Sorts a group by its slices' own positions or, if those do not differ, by their numbers. */
export function sortSlices(group: SourceSlice[]): SliceStack {
  const { orientation, spacingBetweenSlicesMm, sliceThicknessMm } = group[0].frame;
  const axes = { ...(orientation ?? AXIAL_ORIENTATION), hasOrientation: orientation !== null };
  const normal = getSliceNormal(axes);

  const positionedSlices = sortByPosition(group, normal);
  const hasPositions = positionedSlices.length > 1;
  const stepMm = spacingBetweenSlicesMm ?? sliceThicknessMm;
  const slices = hasPositions
    ? positionedSlices
    : sortByNumber(group, scaleVector(normal, stepMm ?? 1));
  const isDirectionUnknown = !hasPositions && slices.length > 1;
  return {
    geometry: {
      ...axes,
      isDirectionUnknown,
      isSliceSpacingMissing: isDirectionUnknown && stepMm === null,
    },
    slices,
    overlappingFrameCount: countDistinctFrames(group) - countDistinctFrames(slices),
  };
}
