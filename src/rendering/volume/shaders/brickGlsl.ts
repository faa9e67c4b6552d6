import { VOLUME_GLSL } from './volumeGlsl';

/** The brick map lists the bricks in rows of this many texels, with x varying fastest. */
export const BRICK_MAP_WIDTH = 1024;

const BRICK_GRID_GLSL = /* glsl */ `
  uniform vec3 brickOrigin;
  uniform vec3 brickSize;
  uniform ivec3 brickCounts;
  const int BRICK_MAP_WIDTH = ${BRICK_MAP_WIDTH};
`;

/** Writes each brick's greatest value as the four bytes of a float: only RGBA8 can be read back. */
export const BRICK_MAXIMUM_SHADER = /* glsl */ `
  ${VOLUME_GLSL}
  ${BRICK_GRID_GLSL}

  // Keeps rounding error from adding a plane of voxels to a brick.
  const float BRICK_INSET = 0.001;

  // Includes each voxel that is interpolated anywhere between the corners low and high.
  float findLayerMaximum(int layerIndex, vec2 low, vec2 high) {
    vec4 layer = fetchLayer(layerIndex);
    ivec2 first = ivec2(clamp(floor(low - layer.xy), vec2(0.0), lastTexel));
    ivec2 last = ivec2(clamp(ceil(high - layer.xy), vec2(0.0), lastTexel));
    float maximum = OUTSIDE_VOLUME;
    for (int y = first.y; y <= last.y; y++) {
      for (int x = first.x; x <= last.x; x++) {
        float storedValue = decodeSamples(fetchTexel(ivec2(x, y), layerIndex)).r;
        maximum = max(maximum, storedValue * layer.z + layer.w);
      }
    }
    return maximum;
  }

  void main() {
    int index = int(gl_FragCoord.y) * BRICK_MAP_WIDTH + int(gl_FragCoord.x);
    int rowIndex = index / brickCounts.x;
    vec3 brick = vec3(index % brickCounts.x, rowIndex % brickCounts.y, rowIndex / brickCounts.y);
    vec3 low = brickOrigin + brick * brickSize + BRICK_INSET;
    vec3 high = low + brickSize - 2.0 * BRICK_INSET;

    float maximum = OUTSIDE_VOLUME;
    int lastLayerIndex = findSlabIndex(high.z) + 1;
    for (int layerIndex = findSlabIndex(low.z); layerIndex <= lastLayerIndex; layerIndex++) {
      maximum = max(maximum, findLayerMaximum(layerIndex, low.xy, high.xy));
    }
    uvec4 bytes = (uvec4(floatBitsToUint(maximum)) >> uvec4(0, 8, 16, 24)) & 255u;
    fragmentColor = vec4(bytes) / 255.0;
  }
`;

/** Reads the uniforms of a BrickMap. */
export const BRICK_MAP_GLSL = /* glsl */ `
  ${BRICK_GRID_GLSL}
  uniform sampler2D brickMap;

  float fetchBrickMaximum(int index) {
    ivec2 texel = ivec2(index & (BRICK_MAP_WIDTH - 1), index >> ${Math.log2(BRICK_MAP_WIDTH)});
    ivec4 bytes = ivec4(texelFetch(brickMap, texel, 0) * 255.0 + 0.5);
    return intBitsToFloat(bytes.r | bytes.g << 8 | bytes.b << 16 | bytes.a << 24);
  }
`;
