import { buildMesh } from '@/domain/mesh/buildMesh';
import { getVertex, type IndexedTriangles } from '@/domain/mesh/mesh';
import { parseStl } from '@/domain/mesh/stl/parseStl';

import { encodeBinaryStl } from '../../dev/encoders/encodeStl';

export const ignoreProgress = async () => {};

/** The origin and a point on each axis, counterclockwise from outside. */
export const TETRAHEDRON_CORNERS = [
  [0, 0, 0, 0, 20, 0, 10, 0, 0],
  [0, 0, 0, 10, 0, 0, 0, 0, 30.5],
  [0, 0, 0, 0, 0, 30.5, 0, 20, 0],
  [10, 0, 0, 0, 20, 0, 0, 0, 30.5],
].flat();

/** Triangulates `getPoint` for u and v from 0 to 1. The front face is that of u cross v. */
export function buildSurfaceCorners(
  cellCount: number,
  getPoint: (u: number, v: number) => number[],
) {
  return Array.from({ length: cellCount ** 2 }, (_, cellIndex) => {
    const [a, b, c, d] = [0, 1].flatMap((rowStep) =>
      [0, 1].map((columnStep) =>
        getPoint(
          ((cellIndex % cellCount) + columnStep) / cellCount,
          (Math.floor(cellIndex / cellCount) + rowStep) / cellCount,
        ),
      ),
    );
    return [a, b, c, c, b, d].flat();
  }).flat();
}

export function getCorners({ positions, indices }: IndexedTriangles) {
  return Array.from(indices).flatMap((vertexIndex) => getVertex(positions, vertexIndex));
}

export function createByteSource(bytes: Uint8Array) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset: number, byteLength: number) =>
      new Uint8Array(bytes.subarray(offset, offset + byteLength)),
  };
}

export function parseStlBytes(bytes: Uint8Array) {
  return parseStl(createByteSource(bytes), ignoreProgress);
}

export async function buildMeshFromCorners(corners: ArrayLike<number>) {
  return buildMesh(await parseStlBytes(encodeBinaryStl(corners)), ignoreProgress);
}
