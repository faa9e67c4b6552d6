import {
  Camera,
  GLSL3,
  Mesh,
  NoBlending,
  PlaneGeometry,
  RawShaderMaterial,
  type WebGLRenderer,
  type WebGLRenderTarget,
} from 'three';

export type UniformValues = Record<string, unknown>;

interface RowRange {
  firstRow: number;
  rowCount: number;
}

const VERTEX_SHADER = /* glsl */ `
  in vec3 position;
  out vec2 clipPosition;

  void main() {
    clipPosition = position.xy;
    gl_Position = vec4(position, 1.0);
  }
`;

const FRAGMENT_HEADER = /* glsl */ `
  precision highp float;
  precision highp int;
  precision highp sampler2D;
  precision highp usampler2D;
  precision highp usampler3D;
  in vec2 clipPosition;
  out vec4 fragmentColor;
`;

/** Runs a GLSL ES 3.00 fragment shader over the viewport, where clipPosition spans -1 to 1. */
export class ShaderPass {
  private readonly camera = new Camera();
  private readonly mesh: Mesh<PlaneGeometry, RawShaderMaterial>;

  constructor(fragmentShader: string, defines: Record<string, number> = {}) {
    const material = new RawShaderMaterial({
      glslVersion: GLSL3,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_HEADER + fragmentShader,
      defines,
      blending: NoBlending,
      depthTest: false,
    });
    this.mesh = new Mesh(new PlaneGeometry(2, 2), material);
    this.mesh.frustumCulled = false;
  }

  draw(renderer: WebGLRenderer, uniformValues: UniformValues): void {
    for (const [name, value] of Object.entries(uniformValues)) {
      this.mesh.material.uniforms[name] = { value };
    }
    renderer.render(this.mesh, this.camera);
  }

  /** Draws only some rows of `target`, which keeps each draw call short. */
  drawRows(
    renderer: WebGLRenderer,
    uniformValues: UniformValues,
    target: WebGLRenderTarget,
    { firstRow, rowCount }: RowRange,
  ): void {
    target.scissorTest = true;
    target.scissor.set(0, firstRow, target.width, rowCount);
    renderer.setRenderTarget(target);
    this.draw(renderer, uniformValues);
    renderer.setRenderTarget(null);
  }

  dispose(): void {
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
  }
}
