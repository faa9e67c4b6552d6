import { RECORD_BYTES } from './binaryRecords';
import { detectStlFormat, STL_DETECTION_BYTES } from './detectStlFormat';
import { parseAsciiStl } from './parseAsciiStl';
import { parseBinaryStl } from './parseBinaryStl';
import type { ByteSource } from '../../media/byteSource';
import type { ReportProgress } from '../../task/progress';
import type { IndexedTriangles } from '../mesh';
import { ModelError } from '../modelError';
import { assertStlSize } from '../modelLimits';
import { VertexWelder } from '../VertexWelder';

const PARSERS = { binary: parseBinaryStl, ascii: parseAsciiStl };

/** Returns all triangles of an STL file, welded and in file order, or throws a ModelError. */
export async function parseStl(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<IndexedTriangles> {
  const { sizeBytes } = source;
  assertStlSize(sizeBytes);
  if (sizeBytes === 0) throw new ModelError('model_empty', 'STL byteLength is 0');
  const format = detectStlFormat(await source.readBytes(0, STL_DETECTION_BYTES), sizeBytes);
  if (!format) {
    throw new ModelError('model_not_stl', `Content of byteLength ${sizeBytes} is not STL`);
  }

  // The shortest ASCII facet is longer than a binary record, so this bounds both formats.
  const welder = new VertexWelder(Math.floor(sizeBytes / RECORD_BYTES));
  let parsedFraction = 0;
  await PARSERS[format](
    source,
    (corners) => welder.addTriangles(corners, () => reportProgress(parsedFraction)),
    (fraction) => {
      parsedFraction = fraction;
      return reportProgress(fraction);
    },
  );
  const triangles = welder.getTriangles();
  if (triangles.indices.length === 0) throw new ModelError('model_empty', 'STL triangleCount is 0');
  return triangles;
}
