import { Color, type DepthTexture, DoubleSide, ShaderMaterial, Vector2 } from 'three';

import { PALETTES } from '@/tokens/colors';

import { LIGHTING_GLSL } from '../lightingGlsl';

const VERTEX_SHADER = /* glsl */ `
  // Without centroid, multisampling extrapolates the normals of thin triangles into speckles.
  centroid out vec3 viewNormal;
  out vec2 screenUv;

  void main() {
    viewNormal = normalMatrix * normal;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    screenUv = gl_Position.xy * 0.5 + 0.5;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 surfaceColor;
  uniform highp sampler2D depthMap;
  uniform vec2 depthMapSize;
  uniform float depthRangeMm;
  uniform float mmPerTexel;
  centroid in vec3 viewNormal;
  in vec2 screenUv;

  ${LIGHTING_GLSL}
  const vec3 CAVITY_TINT = vec3(0.3, 0.23, 0.16);
  const vec3 BACK_FACE_TINT = vec3(0.2, 0.19, 0.19);

  const int SAMPLE_PAIR_COUNT = 10;
  const float GOLDEN_ANGLE = 2.39996;
  const float MIN_RADIUS_MM = 0.3;
  const float RADIUS_GROWTH = 1.24;
  const float MAX_NEIGHBOR_DEPTH_MM = 6.0;

  float readDepthMm(ivec2 texel) {
    ivec2 lastTexel = ivec2(depthMapSize) - 1;
    return texelFetch(depthMap, clamp(texel, ivec2(0), lastTexel), 0).r * depthRangeMm;
  }

  // From 0 on a flat or convex surface to 1 in a fissure. Opposite samples cancel the slope.
  float measureConcavity() {
    ivec2 center = ivec2(screenUv * depthMapSize);
    float depthMm = readDepthMm(center);
    float radiusMm = max(MIN_RADIUS_MM, mmPerTexel);
    float sum = 0.0;
    for (int index = 0; index < SAMPLE_PAIR_COUNT; index++) {
      float angle = float(index) * GOLDEN_ANGLE;
      ivec2 offset = ivec2(round(vec2(cos(angle), sin(angle)) * radiusMm / mmPerTexel));
      vec2 risesMm = depthMm - vec2(readDepthMm(center + offset), readDepthMm(center - offset));
      float stepMm = max(abs(risesMm.x), abs(risesMm.y));
      float weight = 1.0 - smoothstep(0.3, 1.0, stepMm / MAX_NEIGHBOR_DEPTH_MM);
      sum += weight * clamp((risesMm.x + risesMm.y) / (radiusMm + 0.5 * stepMm), 0.0, 1.0);
      radiusMm *= RADIUS_GROWTH;
    }
    return min(1.8 * sum / float(SAMPLE_PAIR_COUNT), 1.0);
  }

  void main() {
    vec3 normal = normalize(gl_FrontFacing ? viewNormal : -viewNormal);
    vec3 tint = gl_FrontFacing ? mix(vec3(1.0), CAVITY_TINT, measureConcavity()) : BACK_FACE_TINT;
    gl_FragColor = vec4(lightSurface(surfaceColor, normal) * tint, 1.0);
    #include <colorspace_fragment>
  }
`;

/** A smooth ivory surface, darkened where `depthMap`, drawn from the same camera, is concave. */
export function createSurfaceMaterial(depthMap: DepthTexture): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    side: DoubleSide,
    uniforms: {
      surfaceColor: { value: new Color(PALETTES.dark.modelSurface) },
      depthMap: { value: depthMap },
      depthMapSize: { value: new Vector2() },
      depthRangeMm: { value: 1 },
      mmPerTexel: { value: 1 },
    },
  });
}
