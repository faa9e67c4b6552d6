import { normalizeVector, type Vector3 } from '@/domain/math/vector3';
import { getAreaVector, splitIntoTriangles } from '@/domain/mesh/triangle';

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
  const view = new DataView(new ArrayBuffer(HEADER_BYTES + triangleCount * RECORD_BYTES));
  view.setUint32(TRIANGLE_COUNT_OFFSET, triangleCount, true);
  for (let triangleIndex = 0; triangleIndex < triangleCount; triangleIndex++) {
    const offset = HEADER_BYTES + triangleIndex * RECORD_BYTES + NORMAL_BYTES;
    for (let index = 0; index < 9; index++) {
      view.setFloat32(offset + index * 4, corners[triangleIndex * 9 + index], true);
    }
  }
  return new Uint8Array(view.buffer);
}

/** Returns the text of an ASCII STL file, with numbers in the customary `%e` notation. */
export function formatAsciiStl(corners: ArrayLike<number>): string {
  const lines = ['solid model'];
  for (const triangle of splitIntoTriangles(corners)) {
    lines.push(
      `  facet normal ${formatVector(normalizeVector(getAreaVector(triangle)))}`,
      '    outer loop',
      ...triangle.map((vertex) => `      vertex ${formatVector(vertex)}`),
      '    endloop',
      '  endfacet',
    );
  }
  lines.push('endsolid model', '');
  return lines.join('\n');
}

export function encodeAsciiStl(corners: ArrayLike<number>): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(formatAsciiStl(corners));
}

function formatVector(vector: Vector3): string {
  return vector.map((coordinate) => coordinate.toExponential(6)).join(' ');
}
