import { getVertex, type Mesh } from './mesh';
import { getPickIndexLength, ROOT_NODE_INDEX, VALUES_PER_NODE } from './pickIndex';
import type { ByteSource } from '../media/byteSource';
import type { ReportProgress } from '../task/progress';

/*
 * A mesh file is a sequence of little-endian 32-bit words: the header (signature, version,
 * vertexCount, triangleCount), then positions, normals, indices and pickIndex as they are in
 * memory, then a checksum of all preceding words.
 */
/** The ASCII characters "AMSH". */
const SIGNATURE = 0x48534d41;
const VERSION = 1;
const HEADER_WORD_COUNT = 4;
const WORD_BYTES = 4;
const CHUNK_BYTES = 2 ** 20;

type Section = Float32Array | Uint32Array;

export async function writeMeshFile(
  { positions, normals, indices, pickIndex }: Mesh,
  writeBytes: (bytes: Uint8Array) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  const header = Uint32Array.of(SIGNATURE, VERSION, positions.length / 3, indices.length / 3);
  const chunks = [header, positions, normals, indices, pickIndex].flatMap(splitIntoChunks);
  let checksum = 0;
  for (const [chunkIndex, chunk] of chunks.entries()) {
    checksum = updateChecksum(checksum, chunk);
    await writeBytes(chunk);
    await reportProgress((chunkIndex + 1) / chunks.length);
  }
  await writeBytes(new Uint8Array(Uint32Array.of(checksum).buffer));
}

/** Returns null when `source` is damaged or has another version. */
export async function readMeshFile(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<Mesh | null> {
  if (source.sizeBytes < HEADER_WORD_COUNT * WORD_BYTES) return null;
  const header = await readWords(source, 0, HEADER_WORD_COUNT);
  const [signature, version, vertexCount, triangleCount] = header;
  const pickIndexLength = getPickIndexLength(triangleCount);
  const wordCount = HEADER_WORD_COUNT + vertexCount * 6 + triangleCount * 3 + pickIndexLength + 1;
  if (signature !== SIGNATURE || version !== VERSION) return null;
  if (triangleCount === 0 || source.sizeBytes !== wordCount * WORD_BYTES) return null;

  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const indices = new Uint32Array(triangleCount * 3);
  const pickIndex = new Float32Array(pickIndexLength);
  let checksum = 0;
  let offset = 0;
  for (const chunk of [header, positions, normals, indices, pickIndex].flatMap(splitIntoChunks)) {
    chunk.set(await source.readBytes(offset, chunk.length));
    checksum = updateChecksum(checksum, chunk);
    offset += chunk.length;
    await reportProgress((offset + WORD_BYTES) / source.sizeBytes);
  }
  const [storedChecksum] = await readWords(source, offset, 1);
  if (checksum !== storedChecksum) return null;

  const rootBox = pickIndex.subarray(ROOT_NODE_INDEX * VALUES_PER_NODE);
  const bounds = { min: getVertex(rootBox, 0), max: getVertex(rootBox, 1) };
  return { positions, indices, normals, bounds, pickIndex };
}

async function readWords(source: ByteSource, offset: number, count: number): Promise<Uint32Array> {
  const bytes = await source.readBytes(offset, count * WORD_BYTES);
  return new Uint32Array(bytes.buffer, 0, count);
}

/** Returns views of the section's memory, not copies. */
function splitIntoChunks({ buffer, byteOffset, byteLength }: Section): Uint8Array[] {
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  return Array.from({ length: Math.ceil(byteLength / CHUNK_BYTES) }, (_, chunkIndex) =>
    bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES),
  );
}

/** The sum of the words modulo 2^32. CRC-32 would take several times as long as the read. */
function updateChecksum(checksum: number, chunk: Uint8Array): number {
  const wordCount = chunk.length / WORD_BYTES;
  const words = new Uint32Array(chunk.buffer, chunk.byteOffset, wordCount);
  let sum = checksum;
  for (let index = 0; index < wordCount; index++) sum += words[index];
  return sum >>> 0;
}
