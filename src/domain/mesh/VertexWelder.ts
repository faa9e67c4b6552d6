import type { IndexedTriangles } from './mesh';
import { ModelError } from './modelError';
import { isValidVertex, MAX_VERTEX_DISTANCE_MM } from './modelLimits';
import { runInBatches } from './runInBatches';
import type { ReportProgress } from '../task/progress';

/** A connected surface has about half as many vertices as triangles. */
const EXPECTED_VERTICES_PER_TRIANGLE = 0.55;

/** Keeps the time linear when hashes collide. A missed match only leaves a duplicate vertex. */
const MAX_CHAIN_LENGTH = 32;

/**
 * Merges triangle corners that have equal coordinates, with a chained hash table in typed arrays.
 * A link is a vertex index plus 1, so that 0, the initial value, ends a chain.
 */
export class VertexWelder {
  private readonly indices: Uint32Array;
  private readonly firstLinks: Uint32Array;
  private nextLinks: Uint32Array;
  private positions: Float32Array;
  private cornerCount = 0;
  private vertexCount = 0;

  constructor(maxTriangleCount: number) {
    this.indices = new Uint32Array(maxTriangleCount * 3);
    this.firstLinks = new Uint32Array(2 ** Math.ceil(Math.log2(maxTriangleCount + 1)));
    const expectedVertexCount = Math.ceil(maxTriangleCount * EXPECTED_VERTICES_PER_TRIANGLE);
    this.nextLinks = new Uint32Array(expectedVertexCount);
    this.positions = new Float32Array(expectedVertexCount * 3);
  }

  /** `corners` holds nine coordinates per triangle. */
  async addTriangles(corners: Float32Array, reportProgress: ReportProgress): Promise<void> {
    // The arrays grow once, to one vertex per corner. Unwritten pages take no memory.
    if (this.vertexCount * 3 + corners.length > this.positions.length) {
      const maxVertexCount = this.indices.length;
      this.nextLinks = await copyArray(
        this.nextLinks,
        new Uint32Array(maxVertexCount),
        reportProgress,
      );
      this.positions = await copyArray(
        this.positions,
        new Float32Array(maxVertexCount * 3),
        reportProgress,
      );
    }
    this.weldCorners(corners);
  }

  getTriangles(): IndexedTriangles {
    return {
      positions: this.positions.subarray(0, this.vertexCount * 3),
      indices: this.indices.subarray(0, this.cornerCount),
    };
  }

  private weldCorners(corners: Float32Array): void {
    const coordinateCount = corners.length;
    const { indices, firstLinks, nextLinks, positions } = this;
    const bucketMask = firstLinks.length - 1;
    let { cornerCount, vertexCount } = this;

    for (let offset = 0; offset < coordinateCount; offset += 3) {
      const x = corners[offset];
      const y = corners[offset + 1];
      const z = corners[offset + 2];
      // Hashing values instead of bits gives -0 and 0 the same bucket.
      const bucketIndex = (x * 73856093.31 + y * 19349663.77 + z * 83492791.53) & bucketMask;

      let link = firstLinks[bucketIndex];
      for (let chainLength = 1; link > 0; chainLength++) {
        const end = link * 3;
        if (positions[end - 3] === x && positions[end - 2] === y && positions[end - 1] === z) break;
        link = chainLength < MAX_CHAIN_LENGTH ? nextLinks[link - 1] : 0;
      }

      if (link === 0) {
        if (!isValidVertex(x, y, z)) throw createCoordinateError(Math.floor(cornerCount / 3));
        const start = vertexCount * 3;
        positions[start] = x;
        positions[start + 1] = y;
        positions[start + 2] = z;
        nextLinks[vertexCount] = firstLinks[bucketIndex];
        link = ++vertexCount;
        firstLinks[bucketIndex] = link;
      }
      indices[cornerCount++] = link - 1;
    }

    this.cornerCount = cornerCount;
    this.vertexCount = vertexCount;
  }
}

async function copyArray<Values extends Uint32Array | Float32Array>(
  source: Values,
  target: Values,
  reportProgress: ReportProgress,
): Promise<Values> {
  await runInBatches(source.length, reportProgress, (startIndex, endIndex) =>
    target.set(source.subarray(startIndex, endIndex), startIndex),
  );
  return target;
}

function createCoordinateError(triangleIndex: number): ModelError {
  return new ModelError(
    'model_invalid_coordinate',
    `A vertex of triangleIndex ${triangleIndex} is not within ${MAX_VERTEX_DISTANCE_MM} mm of the origin`,
  );
}
