import fc from 'fast-check';

import { modelDetailsSchema } from '@/domain/mesh/modelDetails';
import { ModelError } from '@/domain/mesh/modelError';
import { TaskCancelledError } from '@/domain/task/progress';
import { DiskFullError, FileNotFoundError } from '@/interfaces/FileStore';

import { loadModel } from './loadModel';
import { storeModel } from './storeModel';
import { encodeAsciiStl, encodeBinaryStl } from '../../../dev/encoders/encodeStl';
import {
  buildMeshFromCorners,
  buildSurfaceCorners,
  ignoreProgress,
} from '../../../test/builders/meshes';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';

const CORNERS = buildSurfaceCorners(4, (u, v) => [40 * u, 30 * v, 8 * u * v]);
const BINARY_STL = encodeBinaryStl(CORNERS);
const REQUEST = { sourcePath: 'staged', outputDirectory: 'model', fileName: 'LowerJawScan.stl' };

function stageFile(bytes = BINARY_STL) {
  const fileStore = new FakeFileStore();
  fileStore.files.set('staged', bytes);
  return fileStore;
}

async function importModel(bytes = BINARY_STL) {
  const fileStore = stageFile(bytes);
  return { fileStore, details: await storeModel(fileStore, REQUEST, ignoreProgress) };
}

const openModel = (fileStore) => loadModel(fileStore, { path: 'model' }, ignoreProgress);

describe('storeModel', () => {
  it('returns the details of the model', async () => {
    const { details } = await importModel();
    expect(details).toEqual({ version: 1, triangleCount: 32, arch: 'lower', orientation: null });
  });

  it('moves the unchanged original beside the mesh file', async () => {
    const { fileStore } = await importModel();
    expect([...fileStore.files.keys()].sort()).toEqual(['model/mesh.bin', 'model/original.stl']);
    expect(fileStore.files.get('model/original.stl')).toEqual(encodeBinaryStl(CORNERS));
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];
    await storeModel(stageFile(), REQUEST, async (fraction) => void fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([0, 0.9])('closes its files when cancelled after fraction %d', async (cancelFraction) => {
    const fileStore = stageFile();
    const reportProgress = async (fraction) => {
      if (fraction > cancelFraction) throw new TaskCancelledError();
    };
    await expect(storeModel(fileStore, REQUEST, reportProgress)).rejects.toThrow(
      TaskCancelledError,
    );
    expect(fileStore.openHandleCount).toBe(0);
  });

  it('rejects when the mesh file does not fit on the disk', async () => {
    const fileStore = stageFile();
    fileStore.capacityBytes = BINARY_STL.length + 100;
    await expect(storeModel(fileStore, REQUEST, ignoreProgress)).rejects.toThrow(DiskFullError);
  });
});

describe('loadModel', () => {
  it('reads the mesh without the original', async () => {
    const { fileStore } = await importModel();
    fileStore.files.delete('model/original.stl');
    expect(await openModel(fileStore)).toEqual(await buildMeshFromCorners(CORNERS));
  });

  it.each([
    ['empty', (bytes) => bytes.slice(0, 0)],
    ['truncated', (bytes) => bytes.slice(0, -4)],
    ['changed in one bit', (bytes) => bytes.map((byte, offset) => byte ^ Number(offset === 30))],
  ])('rebuilds a mesh file that is %s', async (_, damageBytes) => {
    const { fileStore } = await importModel();
    const meshBytes = fileStore.files.get('model/mesh.bin');
    fileStore.files.set('model/mesh.bin', damageBytes(meshBytes));
    expect(await openModel(fileStore)).toEqual(await buildMeshFromCorners(CORNERS));
    expect(fileStore.files.get('model/mesh.bin')).toEqual(meshBytes);
  });

  it('opens a model whose missing mesh file does not fit on the disk', async () => {
    const { fileStore } = await importModel();
    fileStore.files.delete('model/mesh.bin');
    fileStore.capacityBytes = BINARY_STL.length;
    expect(await openModel(fileStore)).toEqual(await buildMeshFromCorners(CORNERS));
  });

  it('rejects when both files are missing', async () => {
    await expect(openModel(new FakeFileStore())).rejects.toThrow(FileNotFoundError);
  });
});

describe.each([
  ['binary', BINARY_STL],
  ['ASCII', encodeAsciiStl(CORNERS)],
])('a damaged %s STL', (_, stlBytes) => {
  const fileOffset = fc.oneof(fc.nat(stlBytes.length - 1), fc.integer({ min: 80, max: 83 }));

  /** Each input must give a ModelError, or a valid model with all 32 triangles. */
  function assertWholeModelOrError(inputs) {
    const property = fc.asyncProperty(inputs, async (bytes) => {
      const outcome = await importModel(bytes).catch((error) => ({ error }));
      if (outcome.error) return expect(outcome.error).toBeInstanceOf(ModelError);
      const { positions, normals } = await openModel(outcome.fileStore);
      expect(modelDetailsSchema.parse(outcome.details).triangleCount).toBe(32);
      expect([...positions, ...normals].every(Number.isFinite)).toBe(true);
    });
    return fc.assert(property, { seed: 1, numRuns: 300 });
  }

  it('gives the whole model or a ModelError when truncated', () =>
    assertWholeModelOrError(fileOffset.map((byteLength) => stlBytes.slice(0, byteLength))));

  it('gives the whole model or a ModelError when bytes are replaced', () =>
    assertWholeModelOrError(
      fc.array(fc.tuple(fileOffset, fc.nat(255)), { minLength: 1, maxLength: 4 }).map((edits) => {
        const replacements = new Map(edits);
        return stlBytes.map((byte, offset) => replacements.get(offset) ?? byte);
      }),
    ));

  it('gives the whole model or a ModelError when bytes are inserted or removed', () =>
    assertWholeModelOrError(
      fc
        .tuple(fileOffset, fc.nat(20), fc.uint8Array({ maxLength: 20 }))
        .map(([offset, removedCount, inserted]) =>
          Buffer.concat([
            stlBytes.slice(0, offset),
            inserted,
            stlBytes.slice(offset + removedCount),
          ]),
        ),
    ));
});
