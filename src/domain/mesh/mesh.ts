import type { Vector3 } from '../math/vector3';

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

export interface IndexedTriangles {
  /** x, y and z of each distinct vertex, in the file's coordinates (mm). */
  positions: Float32Array;
  /** Three vertex indices per triangle, with the file's winding. */
  indices: Uint32Array;
}

/** A model that is ready to draw and to pick. Triangles are in spatial order, not file order. */
export interface Mesh extends IndexedTriangles {
  /** One unit normal per vertex. */
  normals: Float32Array;
  bounds: Bounds;
  /** The tree of bounding boxes that pickIndex.ts describes. */
  pickIndex: Float32Array;
}

export function getVertex(positions: ArrayLike<number>, vertexIndex: number): Vector3 {
  const offset = vertexIndex * 3;
  return [positions[offset], positions[offset + 1], positions[offset + 2]];
}
