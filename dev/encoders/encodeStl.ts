import { normalizeVector, type Vector3 } from '@/domain/math/vector3';
import { getAreaVector, splitIntoTriangles, type Triangle } from '@/domain/mesh/triangle';

const HEADER_BYTES = 84;
const TRIANGLE_COUNT_OFFSET = 80;
const RECORD_BYTES = 50;
const NORMAL_BYTES = 12;

/**
 * `corners` holds nine coordinates per triangle, counterclockwise from outside. Normals are left
 * at zero, as many scanners leave them.
 */
export function encodeBinaryStl(corners: ArrayLike<number>): Uint8Array<ArrayBuffer> {
  const triangleCount = corners.length / 9;
  const bytes = new Uint8Array(HEADER_BYTES + triangleCount * RECORD_BYTES);
  bytes.set(encodeBinaryHeader(triangleCount));
  const view = new DataView(bytes.buffer);
  for (let triangleIndex = 0; triangleIndex < triangleCount; triangleIndex++) {
    const offset = HEADER_BYTES + triangleIndex * RECORD_BYTES + NORMAL_BYTES;
    for (let index = 0; index < 9; index++) {
      view.setFloat32(offset + index * 4, corners[triangleIndex * 9 + index], true);
    }
  }
  return bytes;
}

export function encodeBinaryHeader(triangleCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  new DataView(header.buffer).setUint32(TRIANGLE_COUNT_OFFSET, triangleCount, true);
  return header;
}

export function encodeAsciiStl(corners: ArrayLike<number>): Uint8Array<ArrayBuffer> {
  const facets = splitIntoTriangles(corners).map(formatFacet).join('');
  return new TextEncoder().encode(`solid model\n${facets}endsolid model\n`);
}

/** Numbers are in the customary `%e` notation. */
export function formatFacet(triangle: Triangle): string {
  return [
    `  facet normal ${formatVector(normalizeVector(getAreaVector(triangle)))}`,
    '    outer loop',
    ...triangle.map((vertex) => `      vertex ${formatVector(vertex)}`),
    '    endloop',
    '  endfacet\n',
  ].join('\n');
}

function formatVector(vector: Vector3): string {
  return vector.map((coordinate) => coordinate.toExponential(6)).join(' ');
}
