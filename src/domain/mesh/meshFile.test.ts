import { readMeshFile } from './meshFile';
import { createByteSource, ignoreProgress } from '../../../test/builders/meshes';

const encodeFloats = (...values) => [...new Uint32Array(Float32Array.from(values).buffer)];

/** One triangle, laid out as docs/stl-files.md describes version 1. */
function readVersion1File({ version = 1, vertexCount = 3 } = {}) {
  const words = [
    ...[Buffer.from('AMSH').readUInt32LE(), version, vertexCount, 1],
    ...encodeFloats(1, 2, 3, 5, 2, 3, 1, 8, 3),
    ...encodeFloats(0, 0, 1, 0, 0, 1, 0, 0, 1),
    ...[0, 1, 2],
    ...encodeFloats(0, 0, 0, 0, 0, 0, 1, 2, 3, 5, 8, 3),
  ];
  const checksum = words.reduce((sum, word) => sum + word) % 2 ** 32;
  const bytes = new Uint8Array(Uint32Array.of(...words, checksum).buffer);
  return readMeshFile(createByteSource(bytes), ignoreProgress);
}

describe('readMeshFile', () => {
  it('reads version 1', async () => {
    expect(await readVersion1File()).toMatchObject({
      positions: Float32Array.of(1, 2, 3, 5, 2, 3, 1, 8, 3),
      normals: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1),
      indices: Uint32Array.of(0, 1, 2),
      bounds: { min: [1, 2, 3], max: [5, 8, 3] },
    });
  });

  it('returns null for another version', async () => {
    expect(await readVersion1File({ version: 2 })).toBeNull();
  });

  it('returns null for a vertexCount that exceeds the byteLength', async () => {
    expect(await readVersion1File({ vertexCount: 2 ** 32 - 1 })).toBeNull();
  });
});
