import type { GeneratedArch } from './generateArch';
import { encodeBinaryStl } from '../../encoders/encodeStl';

export function encodeArchStl({ positions, indices }: GeneratedArch): Uint8Array {
  const corners = new Float32Array(indices.length * 3);
  indices.forEach((vertexIndex, corner) => {
    for (let axis = 0; axis < 3; axis++)
      corners[corner * 3 + axis] = positions[vertexIndex * 3 + axis];
  });
  return encodeBinaryStl(corners);
}
