import type { Vector3 } from '../math/vector3';
import { getVertex, type Mesh } from '../mesh/mesh';

/** On a full arch, these are about 1 mm apart. */
const MAX_SAMPLE_COUNT = 4000;

export function sampleVertices({ positions }: Pick<Mesh, 'positions'>): Vector3[] {
  const vertexCount = positions.length / 3;
  const sampleCount = Math.min(vertexCount, MAX_SAMPLE_COUNT);
  return Array.from({ length: sampleCount }, (_, sampleIndex) =>
    getVertex(positions, Math.floor((sampleIndex * vertexCount) / sampleCount)),
  );
}
