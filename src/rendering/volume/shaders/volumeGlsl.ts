import { STORED_VALUE_GLSL } from './commonGlsl';

/** Defines sampleVolume over the uniforms of a VolumeTexture. Slab i lies between layers i and i + 1. */
export const VOLUME_GLSL = /* glsl */ `
  uniform usampler3D samples;
  uniform sampler2D layerTable;
  uniform int lastSlabIndex;
  uniform float binDepth;
  uniform float halfThickness;

  // Both are below any rescaled value.
  const float IN_GAP = -1e9;
  const float OUTSIDE_VOLUME = -2e9;

  uvec4 fetchTexel(ivec2 texel, int layerIndex) {
    return texelFetch(samples, ivec3(texel, layerIndex), 0);
  }

  ${STORED_VALUE_GLSL}

  // xy: the grid position of the layer's first voxel. z: rescale slope. w: rescale intercept.
  vec4 fetchLayer(int layerIndex) {
    return texelFetch(layerTable, ivec2(layerIndex, 0), 0);
  }

  // x, y: the slab's start and end depth. z: 1 for a gap. w: the slab at depth index * binDepth.
  vec4 fetchSlab(int index) {
    return texelFetch(layerTable, ivec2(index, 1), 0);
  }

  int findSlabIndex(float depth) {
    int index = int(fetchSlab(clamp(int(depth / binDepth), 0, lastSlabIndex)).w);
    while (index < lastSlabIndex && depth > fetchSlab(index).y) index++;
    return index;
  }

  // The slab of the previous sample, because the next one is often in it too.
  int slabIndex = 0;
  vec4 slab = vec4(1.0, 0.0, 0.0, 0.0);
  vec4 lowerLayer = vec4(0.0);
  vec4 upperLayer = vec4(0.0);

  // Returns the rescaled value at a grid position, IN_GAP or OUTSIDE_VOLUME.
  float sampleVolume(vec3 position, int channel) {
    float depth = position.z;
    if (depth < slab.x || depth > slab.y) {
      slabIndex = findSlabIndex(depth);
      slab = fetchSlab(slabIndex);
      lowerLayer = fetchLayer(slabIndex);
      upperLayer = fetchLayer(slabIndex + 1);
    }

    bool isGap = slab.z > 0.0;
    float fraction = clamp((depth - slab.x) / (slab.y - slab.x), 0.0, 1.0);
    float weight = isGap ? step(0.5, fraction) : fraction;
    vec2 lowerTexel = position.xy - lowerLayer.xy;
    vec2 upperTexel = position.xy - upperLayer.xy;
    vec2 texel = mix(lowerTexel, upperTexel, fraction);
    vec2 edgeDistances = max(-texel, texel - lastTexel);
    // Negative past the first or the last layer.
    float layerDistance = min(depth - slab.x, slab.y - depth);
    if (max(edgeDistances.x, edgeDistances.y) > 0.5 || layerDistance < -halfThickness) {
      return OUTSIDE_VOLUME;
    }
    if (isGap && layerDistance > halfThickness) return IN_GAP;

    return mix(
      interpolateStoredValue(lowerTexel, slabIndex, channel) * lowerLayer.z + lowerLayer.w,
      interpolateStoredValue(upperTexel, slabIndex + 1, channel) * upperLayer.z + upperLayer.w,
      weight
    );
  }
`;
