import { AsciiScanner, createKeyword } from './AsciiScanner';
import { RECORD_BYTES } from './binaryRecords';
import type { ByteSource } from '../../media/byteSource';
import type { ReportProgress } from '../../task/progress';
import { ModelError } from '../modelError';

/** Hermes parses this much text in about 5 ms. It also limits the length of one statement. */
export const ASCII_CHUNK_BYTES = 128 * 1024;

/** Within the third number of a normal in the customary `%e` notation, and less than any facet. */
const LAST_NORMAL_TOKEN_OFFSET = 35;

const BYTE_ORDER_MARK = createKeyword('\xEF\xBB\xBF');
const SOLID = createKeyword('solid');
const FACET_NORMAL = createKeyword('facet normal');
const OUTER_LOOP = createKeyword('outer loop');
const VERTEX = createKeyword('vertex');
const END_LOOP = createKeyword('endloop');
const END_FACET = createKeyword('endfacet');
const END_SOLID = createKeyword('endsolid');

type Statement = 'solid' | 'facet' | 'endsolid';

interface ParsedChunk {
  corners: Float32Array;
  /** The length of the chunk's complete statements. The next chunk starts after them. */
  parsedBytes: number;
  lastStatement: Statement | null;
  /** What follows the complete statements. */
  remainder: 'whitespace' | 'incomplete' | 'invalid';
}

/** Passes the file's triangles to `addTriangles` in batches, as nine coordinates each. */
export async function parseAsciiStl(
  source: ByteSource,
  addTriangles: (corners: Float32Array) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  const cornerBuffer = new Float32Array(Math.ceil(ASCII_CHUNK_BYTES / RECORD_BYTES) * 9);
  let offset = 0;
  let isLastChunk = false;
  let isComplete = false;
  let lastStatement: Statement | null = null;

  while (!isLastChunk) {
    isLastChunk = offset + ASCII_CHUNK_BYTES >= source.sizeBytes;
    const bytes = await source.readBytes(offset, ASCII_CHUNK_BYTES);
    const chunk = parseChunk(bytes, isLastChunk, cornerBuffer);
    offset += chunk.parsedBytes;
    if (chunk.remainder === 'invalid' || (chunk.parsedBytes === 0 && !isLastChunk)) {
      throw new ModelError('model_malformed', `Invalid ASCII STL statement at offset ${offset}`);
    }
    await addTriangles(chunk.corners);
    lastStatement = chunk.lastStatement ?? lastStatement;
    isComplete = lastStatement === 'endsolid' && chunk.remainder === 'whitespace';
    await reportProgress(offset / source.sizeBytes);
  }

  if (!isComplete) {
    throw new ModelError(
      'model_truncated',
      `ASCII STL ends at byteLength ${source.sizeBytes} without endsolid`,
    );
  }
}

function parseChunk(bytes: Uint8Array, isLastChunk: boolean, buffer: Float32Array): ParsedChunk {
  const scanner = new AsciiScanner(bytes);
  let coordinateCount = 0;
  let parsedBytes = 0;
  let lastStatement: Statement | null = null;

  let statement = readStatement(scanner, buffer, coordinateCount);
  // A statement that reaches the end of a chunk may continue in the next chunk.
  while (statement && (isLastChunk || !scanner.isAtEnd())) {
    if (statement === 'facet') coordinateCount += 9;
    lastStatement = statement;
    parsedBytes = scanner.offset;
    statement = readStatement(scanner, buffer, coordinateCount);
  }

  const corners = buffer.subarray(0, coordinateCount);
  if (scanner.isBlankFrom(parsedBytes)) {
    return { corners, parsedBytes: bytes.length, lastStatement, remainder: 'whitespace' };
  }
  // The rejected keyword, of one or two tokens, is incomplete if the chunk ends inside it.
  scanner.skipTokens(2);
  const remainder = scanner.isAtEnd() ? 'incomplete' : 'invalid';
  return { corners, parsedBytes, lastStatement, remainder };
}

/** Returns null, with `scanner` before the rejected keyword, when no whole statement comes next. */
function readStatement(
  scanner: AsciiScanner,
  corners: Float32Array,
  cornersOffset: number,
): Statement | null {
  if (scanner.acceptKeyword(FACET_NORMAL)) {
    return readFacet(scanner, corners, cornersOffset) ? 'facet' : null;
  }
  // Concatenated files have a byte order mark before each solid.
  scanner.acceptKeyword(BYTE_ORDER_MARK);
  const isEnd = scanner.acceptKeyword(END_SOLID);
  if (!isEnd && !scanner.acceptKeyword(SOLID)) return null;
  scanner.skipToLineEnd();
  return isEnd ? 'endsolid' : 'solid';
}

function readFacet(scanner: AsciiScanner, corners: Float32Array, cornersOffset: number): boolean {
  if (!skipToVertices(scanner)) return false;
  for (let offset = cornersOffset; offset < cornersOffset + 9; offset += 3) {
    if (!scanner.acceptKeyword(VERTEX)) return false;
    scanner.readVertex(corners, offset);
  }
  return scanner.acceptKeyword(END_LOOP) && scanner.acceptKeyword(END_FACET);
}

/** Stored normals are unused, and exporters spell an undefined one as NaN, -nan(ind) or 1.#QNAN. */
function skipToVertices(scanner: AsciiScanner): boolean {
  const normalOffset = scanner.offset;
  scanner.offset += LAST_NORMAL_TOKEN_OFFSET;
  scanner.skipTokens(1);
  if (scanner.acceptKeyword(OUTER_LOOP)) return true;

  scanner.offset = normalOffset;
  scanner.skipTokens(3);
  return scanner.acceptKeyword(OUTER_LOOP);
}
