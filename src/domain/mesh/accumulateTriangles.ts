import type { IndexedTriangles } from './mesh';

/**
 * Adds the area-weighted normal of triangles `startIndex` to `endIndex` to the `normals` of their
 * vertices, and returns their bounding box: minimum x, y, z, then maximum x, y, z. The two share one
 * loop without calls, because array reads and calls take most of the time on Hermes.
 */
export function accumulateTriangles(
  { positions, indices }: IndexedTriangles,
  normals: Float32Array,
  startIndex: number,
  endIndex: number,
): number[] {
  let [minX, minY, minZ] = [Infinity, Infinity, Infinity];
  let [maxX, maxY, maxZ] = [-Infinity, -Infinity, -Infinity];
  const endOffset = endIndex * 3;
  for (let offset = startIndex * 3; offset < endOffset; offset += 3) {
    const a = indices[offset] * 3;
    const b = indices[offset + 1] * 3;
    const c = indices[offset + 2] * 3;
    const aX = positions[a];
    const aY = positions[a + 1];
    const aZ = positions[a + 2];
    const bX = positions[b];
    const bY = positions[b + 1];
    const bZ = positions[b + 2];
    const cX = positions[c];
    const cY = positions[c + 1];
    const cZ = positions[c + 2];

    const x = (bY - aY) * (cZ - aZ) - (bZ - aZ) * (cY - aY);
    const y = (bZ - aZ) * (cX - aX) - (bX - aX) * (cZ - aZ);
    const z = (bX - aX) * (cY - aY) - (bY - aY) * (cX - aX);
    normals[a] += x;
    normals[a + 1] += y;
    normals[a + 2] += z;
    normals[b] += x;
    normals[b + 1] += y;
    normals[b + 2] += z;
    normals[c] += x;
    normals[c + 1] += y;
    normals[c + 2] += z;

    if (aX < minX) minX = aX;
    if (aX > maxX) maxX = aX;
    if (bX < minX) minX = bX;
    if (bX > maxX) maxX = bX;
    if (cX < minX) minX = cX;
    if (cX > maxX) maxX = cX;
    if (aY < minY) minY = aY;
    if (aY > maxY) maxY = aY;
    if (bY < minY) minY = bY;
    if (bY > maxY) maxY = bY;
    if (cY < minY) minY = cY;
    if (cY > maxY) maxY = cY;
    if (aZ < minZ) minZ = aZ;
    if (aZ > maxZ) maxZ = aZ;
    if (bZ < minZ) minZ = bZ;
    if (bZ > maxZ) maxZ = bZ;
    if (cZ < minZ) minZ = cZ;
    if (cZ > maxZ) maxZ = cZ;
  }
  return [minX, minY, minZ, maxX, maxY, maxZ];
}
