import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  type Intersection,
  Mesh as ThreeMesh,
  type Raycaster,
  Sphere,
  Vector3,
} from 'three';

import { intersectMesh } from '@/domain/mesh/intersectMesh';
import type { Mesh } from '@/domain/mesh/mesh';

export function getBoundingSphere(meshes: Mesh[]): Sphere {
  const corners = meshes.flatMap(({ bounds }) => [...bounds.min, ...bounds.max]);
  return new Box3().setFromArray(corners).getBoundingSphere(new Sphere());
}

/** Shares the arrays of `mesh`, and uses its bounds and pick index so that three never scans them. */
export class SurfaceObject extends ThreeMesh {
  private readonly mesh: Mesh;

  constructor(mesh: Mesh) {
    super(
      new BufferGeometry()
        .setAttribute('position', new BufferAttribute(mesh.positions, 3))
        .setAttribute('normal', new BufferAttribute(mesh.normals, 3))
        .setIndex(new BufferAttribute(mesh.indices, 1)),
    );
    this.geometry.boundingSphere = getBoundingSphere([mesh]);
    this.mesh = mesh;
  }

  override raycast({ ray }: Raycaster, intersections: Intersection[]): void {
    const hit = intersectMesh(this.mesh, ray.origin.toArray(), ray.direction.toArray());
    if (!hit) return;
    intersections.push({
      object: this,
      distance: hit.distanceMm,
      point: new Vector3(...hit.point),
    });
  }
}
