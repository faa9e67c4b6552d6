import { RAY_GLSL } from './rayGlsl';

export const ISOSURFACE_SHADER = /* glsl */ `
  ${RAY_GLSL}
  uniform float airValue;
  uniform mat3 gradientToView;
  // The t of the nearest and the farthest anatomy.
  uniform vec2 depthRange;
  uniform vec3 surfaceColor;

  const int BISECTION_COUNT = 3;
  const float DISPLAY_GAMMA = 2.2;
  // A cut face is brightest this far above the threshold.
  const float CUT_FACE_VALUE_SPAN = 2000.0;

  // In view space, so that the lights follow the camera.
  const vec3 KEY_LIGHT = normalize(vec3(-0.45, 0.6, 0.66));
  const vec3 FILL_LIGHT = normalize(vec3(0.7, -0.3, 0.65));
  const vec3 HIGHLIGHT_NORMAL = normalize(KEY_LIGHT + vec3(0.0, 0.0, 1.0));

  vec3 lightSurface(vec3 color, vec3 normal) {
    float diffuse = 0.11
      + 0.62 * max(dot(normal, KEY_LIGHT), 0.0)
      + 0.14 * max(dot(normal, FILL_LIGHT), 0.0)
      + 0.3 * max(normal.z, 0.0);
    return color * diffuse + 0.13 * pow(max(dot(normal, HIGHLIGHT_NORMAL), 0.0), 60.0);
  }

  // Space without data counts as air, which closes the surface at gaps and at the volume's edges.
  float sampleDensity(vec3 position) {
    return max(sampleVolume(position, 0), airValue);
  }

  // Returns the first t whose sample reaches the threshold, or one past endT.
  float marchToSurface(vec3 origin, float t, float endT) {
    while (t <= endT) {
      float exitT = skipEmptyBricks(origin, t, endT, threshold);
      for (; t <= exitT; t += 1.0) {
        if (sampleDensity(origin + t * rayStep) >= threshold) return t;
      }
    }
    return t;
  }

  float refineHit(vec3 origin, float hitT) {
    float t = hitT - 0.5;
    float correction = 0.25;
    for (int index = 0; index < BISECTION_COUNT; index++) {
      t += sampleDensity(origin + t * rayStep) >= threshold ? -correction : correction;
      correction *= 0.5;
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
    // The small term keeps a zero gradient from normalizing to NaN.
    vec3 normal = normalize(vec3(0.0, 0.0, 0.001) - gradientToView * gradient);
    return vec3(normal.xy, abs(normal.z));
  }

  void main() {
    vec3 origin = getViewPosition();
    vec2 span = clipRay(origin);
    float hitT = marchToSurface(origin, span.x, span.y);
    if (hitT > span.y) {
      fragmentColor = vec4(0.0);
    } else if (hitT == cutT) {
      // The cut face shows the values, so that roots stand out from the bone around them.
      float level = (sampleDensity(origin + hitT * rayStep) - threshold) / CUT_FACE_VALUE_SPAN;
      fragmentColor = vec4(vec3(mix(0.3, 1.0, min(level, 1.0))), 1.0);
    } else {
      float t = refineHit(origin, hitT);
      vec3 normal = getViewNormal(origin + t * rayStep);
      vec3 color = lightSurface(pow(surfaceColor, vec3(DISPLAY_GAMMA)), normal);
      float depthCue = mix(0.95, 0.3, smoothstep(depthRange.x, depthRange.y, t));
      fragmentColor = vec4(pow(color * depthCue, vec3(1.0 / DISPLAY_GAMMA)), 1.0);
    }
  }
`;
