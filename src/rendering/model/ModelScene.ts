import {
  DepthTexture,
  DoubleSide,
  type Material,
  MeshBasicMaterial,
  OrthographicCamera,
  Raycaster,
  Vector2,
  Vector3 as ThreeVector3,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three';

import type { Vector3 } from '@/domain/math/vector3';
import type { Mesh } from '@/domain/mesh/mesh';

import { createSurfaceMaterial } from './surfaceMaterial';
import { getBoundingSphere, SurfaceObject } from './SurfaceObject';
import { WireframeObject } from './WireframeObject';
import { getMmPerPoint, getViewDirection, type ScreenPoint, type Viewport } from '../camera/camera';

const DEPTH_MARGIN_MM = 1;
const MAX_DEPTH_MAP_PIXEL_RATIO = 2;

/** Draws and picks meshes in their files' coordinates. Each is uploaded when it is first drawn. */
export class ModelScene {
  private readonly camera = new OrthographicCamera();
  private readonly depthMap = new DepthTexture(1, 1);
  private readonly depthTarget = new WebGLRenderTarget(1, 1, { depthTexture: this.depthMap });
  private readonly depthMaterial = new MeshBasicMaterial({ colorWrite: false, side: DoubleSide });
  private readonly surfaceMaterial = createSurfaceMaterial(this.depthMap);
  private readonly surfaces = new Map<Mesh, SurfaceObject>();
  private readonly wireframes = new Map<Mesh, WireframeObject>();

  drawSurfaces(renderer: WebGLRenderer, meshes: Mesh[], viewport: Viewport): void {
    const { camera, depthTarget } = this;
    this.updateCamera(meshes, viewport);

    // The target keeps the canvas's size, so that a magnifier pass does not reallocate it.
    const pixelRatio = Math.min(renderer.getPixelRatio(), MAX_DEPTH_MAP_PIXEL_RATIO);
    const targetSize = renderer.getSize(new Vector2()).multiplyScalar(pixelRatio).ceil();
    const { width, height } = viewport.size;
    const mapSize = new Vector2(width, height).multiplyScalar(pixelRatio).ceil();
    depthTarget.setSize(targetSize.width, targetSize.height);
    depthTarget.viewport.set(0, 0, mapSize.width, mapSize.height);
    renderer.setRenderTarget(depthTarget);
    renderer.clear();
    this.renderSurfaces(renderer, meshes, this.depthMaterial);
    renderer.setRenderTarget(null);

    const { uniforms } = this.surfaceMaterial;
    uniforms.depthMapSize.value = mapSize;
    uniforms.depthRangeMm.value = camera.far;
    uniforms.mmPerTexel.value = getMmPerPoint(viewport) / pixelRatio;
    this.renderSurfaces(renderer, meshes, this.surfaceMaterial);
  }

  drawWireframes(renderer: WebGLRenderer, meshes: Mesh[], viewport: Viewport): void {
    this.updateCamera(meshes, viewport);
    for (const mesh of meshes) {
      const wireframe = this.wireframes.get(mesh) ?? new WireframeObject(mesh);
      this.wireframes.set(mesh, wireframe);
      renderer.render(wireframe, this.camera);
    }
  }

  /** Returns the nearest position on `meshes` under `point`. */
  pickPosition(meshes: Mesh[], viewport: Viewport, { x, y }: ScreenPoint): Vector3 | null {
    const { width, height } = viewport.size;
    this.updateCamera(meshes, viewport);
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2((2 * x) / width - 1, 1 - (2 * y) / height), this.camera);
    const [hit] = raycaster.intersectObjects(meshes.map((mesh) => this.getSurface(mesh)));
    return hit ? hit.point.toArray() : null;
  }

  releaseResources(): void {
    this.surfaces.forEach((surface) => surface.geometry.dispose());
    this.wireframes.forEach((wireframe) => wireframe.releaseResources());
    this.depthTarget.dispose();
    this.depthMaterial.dispose();
    this.surfaceMaterial.dispose();
  }

  private getSurface(mesh: Mesh): SurfaceObject {
    const surface = this.surfaces.get(mesh) ?? new SurfaceObject(mesh);
    this.surfaces.set(mesh, surface);
    return surface;
  }

  private renderSurfaces(renderer: WebGLRenderer, meshes: Mesh[], material: Material): void {
    for (const mesh of meshes) {
      const surface = this.getSurface(mesh);
      surface.material = material;
      renderer.render(surface, this.camera);
    }
  }

  /** The depth range just encloses `meshes`, because Android may have only 16 depth bits. */
  private updateCamera(meshes: Mesh[], viewport: Viewport): void {
    const { camera } = this;
    const { center, radius } = getBoundingSphere(meshes);
    const halfDepthMm = radius + DEPTH_MARGIN_MM;
    const direction = new ThreeVector3(...getViewDirection(viewport.camera));
    camera.position.set(...viewport.camera.target);
    const centerDepthMm = center.sub(camera.position).dot(direction);
    camera.position.addScaledVector(direction, centerDepthMm - halfDepthMm);
    camera.up.set(...viewport.camera.up);
    camera.lookAt(direction.add(camera.position));
    camera.updateMatrixWorld();

    camera.right = (viewport.size.width * getMmPerPoint(viewport)) / 2;
    camera.top = (viewport.size.height * getMmPerPoint(viewport)) / 2;
    camera.left = -camera.right;
    camera.bottom = -camera.top;
    camera.near = 0;
    camera.far = 2 * halfDepthMm;
    camera.updateProjectionMatrix();
  }
}
