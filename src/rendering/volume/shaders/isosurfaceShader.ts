import { RAY_GLSL } from './rayGlsl';
import { LIGHTING_GLSL } from '../../lightingGlsl';

export const ISOSURFACE_SHADER = /* glsl */ `
  ${RAY_GLSL}
  ${LIGHTING_GLSL}
  uniform float airValue;
  uniform mat3 viewToGrid;
  // The t of the nearest and the farthest anatomy.
  uniform vec2 depthRange;
  uniform vec3 surfaceColor;

  const int REFINEMENT_COUNT = 3;
  const float DISPLAY_GAMMA = 2.2;
  // A cut face is brightest this fraction of valueSpan above the threshold.
  const float CUT_FACE_SPAN_FRACTION = 0.6;
  // The value this far below the surface tints it, so that teeth are whiter than bone.
  const float TINT_DEPTH_MM = 0.8;
  const float BONE_VALUE = 1400.0;
  const float ENAMEL_VALUE = 2800.0;
  const vec3 BONE_TINT = vec3(0.98, 0.95, 0.9);
  const vec3 ENAMEL_TINT = vec3(1.12, 1.23, 1.4);

  // Space without data counts as air, which closes the surface at gaps and at the volume's edges.
  float sampleDensity(vec3 position) {
    return max(sampleVolume(position, 0), airValue);
  }

  // Returns the t and the value of the first sample that reaches the threshold, or a t past endT.
  vec2 marchToSurface(vec3 origin, float t, float endT) {
    while (t <= endT) {
      float exitT = skipEmptyBricks(origin, t, endT, threshold);
      for (; t <= exitT; t += 1.0) {
        float value = sampleDensity(origin + t * rayStep);
        if (value >= threshold) return vec2(t, value);
      }
    }
    return vec2(t, airValue);
  }

  // Regula falsi between the hit and the step before it. x is t, and y is the value there.
  float refineHit(vec3 origin, vec2 inside) {
    vec2 outside = vec2(inside.x - 1.0, airValue);
    float t = outside.x;
    for (int index = 0; index < REFINEMENT_COUNT; index++) {
      vec2 estimate = vec2(t, sampleDensity(origin + t * rayStep));
      if (estimate.y >= threshold) inside = estimate;
      else outside = estimate;
      t = mix(outside.x, inside.x, (threshold - outside.y) / (inside.y - outside.y));
    }
    return t;
  }

  // Central differences of interpolated values are continuous, so the shading has no facets.
  vec3 getViewNormal(vec3 position) {
    vec3 gradient = vec3(0.0);
    vec3 offset = vec3(1.0, 0.0, 0.0);
    for (int axis = 0; axis < 3; axis++) {
      gradient += offset * (sampleDensity(position + offset) - sampleDensity(position - offset));
      offset = offset.zxy;
    }
    // A gradient transforms by the transpose. The small term keeps zero from normalizing to NaN.
    vec3 normal = normalize(vec3(0.0, 0.0, 0.001) - transpose(viewToGrid) * gradient);
    return vec3(normal.xy, abs(normal.z));
  }

  vec3 shadeSurface(vec3 position, float t) {
    vec3 normal = getViewNormal(position);
    float innerValue = sampleDensity(position - viewToGrid * normal * TINT_DEPTH_MM);
    vec3 tint = mix(BONE_TINT, ENAMEL_TINT, smoothstep(BONE_VALUE, ENAMEL_VALUE, innerValue));
    vec3 color = lightSurface(pow(surfaceColor, vec3(DISPLAY_GAMMA)) * tint, normal);
    // Darkening distant and steep surfaces separates structures that overlap.
    float depthCue = mix(1.0, 0.25, smoothstep(depthRange.x, depthRange.y, t));
    return pow(color * depthCue * mix(0.4, 1.0, normal.z), vec3(1.0 / DISPLAY_GAMMA));
  }

  void main() {
    vec3 origin = getViewPosition();
    vec2 span = clipRay(origin);
    vec2 hit = marchToSurface(origin, span.x, span.y);
    if (hit.x > span.y) {
      fragmentColor = vec4(0.0);
    } else if (hit.x == cutT) {
      // The cut face shows the values, so that roots stand out from the bone around them.
      float level = min((hit.y - threshold) / (CUT_FACE_SPAN_FRACTION * valueSpan), 1.0);
      fragmentColor = vec4(vec3(mix(0.3, 1.0, level)), 1.0);
    } else {
      float t = refineHit(origin, hit);
      fragmentColor = vec4(shadeSurface(origin + t * rayStep, t), 1.0);
    }
  }
`;
