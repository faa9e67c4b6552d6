import { getVectorLength } from '../../math/vector3';
import { isValidVertex } from '../modelLimits';
import { getAreaVector, splitIntoTriangles } from '../triangle';

/** 80 bytes of free text and a uint32 triangle count. */
export const HEADER_BYTES = 84;
/** A normal, three vertices and a uint16 attribute. */
export const RECORD_BYTES = 50;

const TRIANGLE_COUNT_OFFSET = 80;
const NORMAL_BYTES = 12;
const CORNERS_BYTES = 36;
const MIN_TRIANGLE_AREA_MM2 = 1e-12;

export function getRecordOffset(recordIndex: number): number {
  return HEADER_BYTES + recordIndex * RECORD_BYTES;
}

export function getDeclaredTriangleCount({ buffer, byteOffset }: Uint8Array): number {
  return new DataView(buffer, byteOffset).getUint32(TRIANGLE_COUNT_OFFSET, true);
}

/**
 * Returns nine coordinates per whole record. It compacts `records` in place, because 50-byte records
 * are not aligned for a Float32Array and DataView is slow on Hermes.
 */
export function extractCorners(records: Uint8Array): Float32Array {
  const recordCount = Math.floor(records.length / RECORD_BYTES);
  // copyWithin moves one element at a time on Hermes, so the elements are as wide as alignment allows.
  const bytePairs = new Uint16Array(records.buffer, records.byteOffset, records.length >> 1);
  for (let recordIndex = 0; recordIndex < recordCount; recordIndex++) {
    const start = (recordIndex * RECORD_BYTES + NORMAL_BYTES) / 2;
    bytePairs.copyWithin(recordIndex * (CORNERS_BYTES / 2), start, start + CORNERS_BYTES / 2);
  }
  return new Float32Array(records.buffer, records.byteOffset, recordCount * 9);
}

/** Counts records that have valid vertices and an area. Padding and text have one or neither. */
export function countPlausibleRecords(records: Uint8Array): number {
  return splitIntoTriangles(extractCorners(new Uint8Array(records))).filter(
    (triangle) =>
      triangle.every((vertex) => isValidVertex(...vertex)) &&
      getVectorLength(getAreaVector(triangle)) > MIN_TRIANGLE_AREA_MM2,
  ).length;
}
