import {
  countPlausibleRecords,
  extractCorners,
  getDeclaredTriangleCount,
  getRecordOffset,
  HEADER_BYTES,
  RECORD_BYTES,
} from './binaryRecords';
import type { ByteSource } from '../../media/byteSource';
import type { ReportProgress } from '../../task/progress';
import { ModelError } from '../modelError';
import { BATCH_SIZE } from '../runInBatches';

/** How many records past the declared count are tested to distinguish triangles from padding. */
const SURPLUS_SAMPLE_COUNT = 256;

/** Passes the file's triangles to `addTriangles` in batches, as nine coordinates each. */
export async function parseBinaryStl(
  source: ByteSource,
  addTriangles: (corners: Float32Array) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  const triangleCount = await readTriangleCount(source);
  for (let startIndex = 0; startIndex < triangleCount; startIndex += BATCH_SIZE) {
    const recordCount = Math.min(BATCH_SIZE, triangleCount - startIndex);
    await addTriangles(extractCorners(await readRecords(source, startIndex, recordCount)));
    await reportProgress((startIndex + recordCount) / triangleCount);
  }
}

async function readTriangleCount(source: ByteSource): Promise<number> {
  const { sizeBytes } = source;
  const declaredCount = getDeclaredTriangleCount(await source.readBytes(0, HEADER_BYTES));
  const expectedBytes = getRecordOffset(declaredCount);
  if (sizeBytes < expectedBytes) {
    throw new ModelError(
      'model_truncated',
      `STL byteLength ${sizeBytes} is less than expected ${expectedBytes} for triangleCount ${declaredCount}`,
    );
  }

  const surplusRecords = await readRecords(source, declaredCount, SURPLUS_SAMPLE_COUNT);
  if (countPlausibleRecords(surplusRecords) === 0) return declaredCount;

  // Exporters that stream leave the count at 0 or stale. The file must then end with a triangle.
  const recordCount = (sizeBytes - HEADER_BYTES) / RECORD_BYTES;
  if (Number.isInteger(recordCount)) {
    const lastRecord = await readRecords(source, recordCount - 1, 1);
    if (countPlausibleRecords(lastRecord) === 1) return recordCount;
  }
  throw new ModelError(
    'model_malformed',
    `Triangles follow triangleCount ${declaredCount}, but do not end at byteLength ${sizeBytes}`,
  );
}

function readRecords(source: ByteSource, startIndex: number, count: number): Promise<Uint8Array> {
  return source.readBytes(getRecordOffset(startIndex), count * RECORD_BYTES);
}
