import { roundDecimal } from '@/domain/math/rounding';
import { intersectMesh } from '@/domain/mesh/intersectMesh';
import { getVertex } from '@/domain/mesh/mesh';
import { ModelError } from '@/domain/mesh/modelError';
import { loadModel } from '@/services/models/loadModel';
import { storeModel } from '@/services/models/storeModel';

import { ignoreProgress } from '../builders/meshes';
import { FakeFileStore } from '../fakes/FakeFileStore';

export async function importAndPick(stlBytes: Uint8Array, fileName: string) {
  const fileStore = new FakeFileStore();
  fileStore.files.set('staged', stlBytes);
  const request = { sourcePath: 'staged', outputDirectory: 'model', fileName };
  const { arch, orientation } = await storeModel(fileStore, request, ignoreProgress);
  fileStore.files.delete('model/original.stl');
  const mesh = await loadModel(fileStore, { path: 'model' }, ignoreProgress);
  const [x, y] = getVertex(mesh.positions, 100);
  return {
    arch,
    directions:
      orientation &&
      [...orientation.occlusalDirection, ...orientation.anteriorDirection].map((value) =>
        roundDecimal(value, 6),
      ),
    arrays: [mesh.positions, mesh.normals, mesh.indices, mesh.pickIndex].map((values) =>
      values.join(),
    ),
    bounds: mesh.bounds,
    hit: intersectMesh(mesh, [x, y, 100], [0, 0, -1]),
  };
}

export function getErrorCode(stlBytes: Uint8Array) {
  return importAndPick(stlBytes, 'scan.stl').catch(
    (error) => error instanceof ModelError && error.code,
  );
}
