import {
  BufferAttribute,
  BufferGeometry,
  Color,
  DataTexture,
  DoubleSide,
  FloatType,
  Mesh as ThreeMesh,
  RGBFormat,
  ShaderMaterial,
} from 'three';

import type { Mesh } from '@/domain/mesh/mesh';
import { PALETTES } from '@/tokens/colors';

/** A square of this side holds the vertices of the largest accepted STL file. */
const TEXTURE_WIDTH = 4096;

const VERTEX_SHADER = /* glsl */ `
  uniform highp sampler2D positionMap;
  in uint vertexIndex;
  out vec3 barycentric;
  out vec3 viewPosition;

  void main() {
    ivec2 texel = ivec2(vertexIndex % ${TEXTURE_WIDTH}u, vertexIndex / ${TEXTURE_WIDTH}u);
    viewPosition = (modelViewMatrix * vec4(texelFetch(positionMap, texel, 0).xyz, 1.0)).xyz;
    barycentric = vec3(equal(ivec3(gl_VertexID % 3), ivec3(0, 1, 2)));
    gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 edgeColor;
  uniform vec3 faceColor;
  in vec3 barycentric;
  in vec3 viewPosition;

  void main() {
    vec3 edgeDistances = barycentric / fwidth(barycentric);
    float edgeDistance = min(edgeDistances.x, min(edgeDistances.y, edgeDistances.z));
    float facing = normalize(cross(dFdx(viewPosition), dFdy(viewPosition))).z;
    vec3 litEdgeColor = edgeColor * (0.08 + 0.8 * facing * facing);
    gl_FragColor = vec4(mix(litEdgeColor, faceColor, smoothstep(0.0, 0.7, edgeDistance)), 1.0);
    #include <colorspace_fragment>
  }
`;

function createPositionMap(positions: Float32Array): DataTexture {
  const rowCount = Math.ceil(positions.length / 3 / TEXTURE_WIDTH);
  const texels = new Float32Array(TEXTURE_WIDTH * rowCount * 3);
  texels.set(positions);
  const texture = new DataTexture(texels, TEXTURE_WIDTH, rowCount, RGBFormat, FloatType);
  texture.internalFormat = 'RGB32F';
  texture.needsUpdate = true;
  return texture;
}

/**
 * Draws triangle edges, with hidden ones removed. three's own wireframe builds a line index in
 * JavaScript, which takes seconds on Hermes. Here the mesh's index is a vertex attribute, and the
 * shader reads each position from a texture.
 */
export class WireframeObject extends ThreeMesh<BufferGeometry, ShaderMaterial> {
  constructor({ positions, indices }: Mesh) {
    super(
      new BufferGeometry().setAttribute('vertexIndex', new BufferAttribute(indices, 1)),
      new ShaderMaterial({
        vertexShader: VERTEX_SHADER,
        fragmentShader: FRAGMENT_SHADER,
        side: DoubleSide,
        uniforms: {
          positionMap: { value: createPositionMap(positions) },
          edgeColor: { value: new Color(PALETTES.dark.modelSurface) },
          faceColor: { value: new Color(PALETTES.dark.fill) },
        },
      }),
    );
    this.geometry.setDrawRange(0, indices.length);
    this.frustumCulled = false;
  }

  releaseResources(): void {
    this.material.uniforms.positionMap.value.dispose();
    this.material.dispose();
    this.geometry.dispose();
  }
}
