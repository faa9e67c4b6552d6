import { RAY_GLSL } from './rayGlsl';

/** Shows the greatest value along each ray. Values up to the threshold are transparent. */
export const MAXIMUM_INTENSITY_SHADER = /* glsl */ `
  ${RAY_GLSL}

  // Brightness is linear for about this fraction of valueSpan, and then saturates for metal.
  const float LINEAR_SPAN_FRACTION = 0.65;
  // A brick that could raise the maximum by less than about one gray level is skipped.
  const float MIN_GAIN_FRACTION = 0.0025;

  void main() {
    vec3 origin = getViewPosition();
    vec2 span = clipRay(origin);
    float maximum = threshold;
    float t = span.x;
    while (t <= span.y) {
      float exitT = skipEmptyBricks(origin, t, span.y, maximum + MIN_GAIN_FRACTION * valueSpan);
      for (; t <= exitT; t += 1.0) maximum = max(maximum, sampleVolume(origin + t * rayStep, 0));
    }
    float level = (maximum - threshold) / (LINEAR_SPAN_FRACTION * valueSpan);
    fragmentColor = vec4(level / pow(1.0 + level * level * level * level, 0.25));
  }
`;
