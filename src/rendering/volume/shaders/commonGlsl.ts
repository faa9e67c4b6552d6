export const VIEW_PLANE_GLSL = /* glsl */ `
  uniform vec3 viewCenter;
  uniform vec3 viewRight;
  uniform vec3 viewUp;

  // The grid position of this fragment, in the plane through the camera's target.
  vec3 getViewPosition() {
    return viewCenter + clipPosition.x * viewRight + clipPosition.y * viewUp;
  }
`;

export const VALUE_WINDOW_GLSL = /* glsl */ `
  uniform float windowCenter;
  uniform float windowWidth;

  // With one channel, only values.r is set.
  vec4 applyWindow(vec3 values) {
    vec3 levels = clamp((values - windowCenter) / windowWidth + 0.5, 0.0, 1.0);
    return vec4(CHANNEL_COUNT == 1 ? levels.rrr : levels, 1.0);
  }
`;

/** The including shader first defines `uvec4 fetchTexel(ivec2 texel, int layerIndex)`. */
export const STORED_VALUE_GLSL = /* glsl */ `
  uniform vec2 lastTexel;

  // Keeps the stored bits of each sample, and extends their sign.
  vec4 decodeSamples(uvec4 rawSamples) {
    return vec4(((ivec4(rawSamples) & VALUE_MASK) ^ SIGN_BIT) - SIGN_BIT);
  }

  // Bilinear interpolation, which GL does not do for integer textures.
  float interpolateStoredValue(vec2 texel, int layerIndex, int channel) {
    vec2 clampedTexel = clamp(texel, vec2(0.0), lastTexel);
    ivec2 low = ivec2(clampedTexel);
    ivec2 high = min(low + 1, ivec2(lastTexel));
    vec4 corners = decodeSamples(uvec4(
      fetchTexel(low, layerIndex)[channel],
      fetchTexel(ivec2(high.x, low.y), layerIndex)[channel],
      fetchTexel(ivec2(low.x, high.y), layerIndex)[channel],
      fetchTexel(high, layerIndex)[channel]
    ));
    vec2 weights = clampedTexel - vec2(low);
    vec2 rows = mix(corners.xz, corners.yw, weights.x);
    return mix(rows.x, rows.y, weights.y);
  }
`;
