import { encodeDicomSeries } from '../../dev/encoders/encodeDicomSeries';

interface StackGeometry {
  rowDirection: number[];
  columnDirection: number[];
  columnCount: number;
  rowCount: number;
  columnSpacingMm: number;
  rowSpacingMm: number;
  /** The LPS position of the center of each slice, in file order. */
  centersMm: number[][];
}

export function listSteps(start: number, step: number, length: number) {
  return Array.from({ length }, (_, index) => start + index * step);
}

const [SIN_15, COS_15] = [0.258819, 0.965926];

const AXIAL_STACK: StackGeometry = {
  rowDirection: [1, 0, 0],
  columnDirection: [0, 1, 0],
  columnCount: 61,
  rowCount: 61,
  columnSpacingMm: 1,
  rowSpacingMm: 1,
  centersMm: listSteps(-25, 1, 51).map((z) => [0, 0, z]),
};

/** Each is centered on the origin, and covers about 60 x 60 x 50 mm. */
export const STACKS = {
  axial: AXIAL_STACK,
  reversed: {
    ...AXIAL_STACK,
    rowDirection: [-1, 0, 0],
    centersMm: listSteps(25, -1, 51).map((z) => [0, 0, z]),
  },
  tilted: { ...AXIAL_STACK, columnDirection: [0, COS_15, SIN_15] },
  unequallySpaced: {
    ...AXIAL_STACK,
    centersMm: [...listSteps(-25, 1, 32), ...listSteps(7, 0.6, 31)].map((z) => [0, 0, z]),
  },
  obliqueSagittal: {
    ...AXIAL_STACK,
    rowDirection: [-SIN_15, COS_15, 0],
    columnDirection: [0, 0, -1],
    rowCount: 101,
    rowSpacingMm: 0.5,
    centersMm: listSteps(-30, 1, 61).map((depth) => [depth * COS_15, depth * SIN_15, 0]),
  },
} satisfies Record<string, StackGeometry>;

/** The slices between z = 5 and z = 15 are absent. */
export const STACK_WITH_GAP: StackGeometry = {
  ...AXIAL_STACK,
  centersMm: AXIAL_STACK.centersMm.filter(([, , z]) => z <= 5 || z >= 15),
};

/** Encodes a CT series whose voxels have the value of `getValue` at their LPS position. */
export function encodePhantom(
  stack: StackGeometry,
  getValue: (x: number, y: number, z: number) => number = () => 0,
) {
  const { rowDirection, columnDirection, columnCount, rowCount, centersMm } = stack;
  const getCoordinate = (axis: number, sliceIndex: number, pixelIndex: number) =>
    centersMm[sliceIndex][axis] +
    rowDirection[axis] *
      ((pixelIndex % columnCount) - (columnCount - 1) / 2) *
      stack.columnSpacingMm +
    columnDirection[axis] *
      (Math.floor(pixelIndex / columnCount) - (rowCount - 1) / 2) *
      stack.rowSpacingMm;
  const getPosition = (sliceIndex: number, pixelIndex: number) =>
    [0, 1, 2].map((axis) => getCoordinate(axis, sliceIndex, pixelIndex));

  return encodeDicomSeries({
    columnCount,
    rowCount,
    sliceCount: centersMm.length,
    spacingMm: [stack.columnSpacingMm, stack.rowSpacingMm, 1],
    getPixels: (sliceIndex) =>
      new Int16Array(columnCount * rowCount).map((_, pixelIndex) =>
        Math.round(getValue(...getPosition(sliceIndex, pixelIndex))),
      ),
    getAttributes: (sliceIndex) => ({
      ImageOrientationPatient: [...rowDirection, ...columnDirection],
      ImagePositionPatient: getPosition(sliceIndex, 0).map((value) => Number(value.toFixed(5))),
    }),
  });
}
