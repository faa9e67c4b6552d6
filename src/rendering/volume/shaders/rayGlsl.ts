import { BRICK_MAP_GLSL } from './brickGlsl';
import { VIEW_PLANE_GLSL } from './commonGlsl';
import { VOLUME_GLSL } from './volumeGlsl';

/** A fragment's ray is origin + t * rayStep in grid coordinates, with t = 0 at the camera's target. */
export const RAY_GLSL = /* glsl */ `
  ${VIEW_PLANE_GLSL}
  ${VOLUME_GLSL}
  ${BRICK_MAP_GLSL}
  uniform vec3 boundsMin;
  uniform vec3 boundsMax;
  // No component is 0.
  uniform vec3 rayStep;
  uniform float cutT;
  uniform float threshold;

  // Keeps rounding error from putting the first sample outside the bounds.
  const float ENTRY_INSET = 0.01;

  // Returns the first and the last t inside the volume's bounds and behind the cut.
  vec2 clipRay(vec3 origin) {
    vec3 minTs = (boundsMin - origin) / rayStep;
    vec3 maxTs = (boundsMax - origin) / rayStep;
    vec3 entryTs = min(minTs, maxTs) + ENTRY_INSET;
    vec3 exitTs = max(minTs, maxTs);
    return vec2(
      max(max(entryTs.x, entryTs.y), max(entryTs.z, cutT)),
      min(min(exitTs.x, exitTs.y), exitTs.z)
    );
  }

  // Advances t by whole steps to a brick that reaches level, or past endT if there is none.
  // Returns the t at which the ray leaves that brick.
  float skipEmptyBricks(vec3 origin, inout float t, float endT, float level) {
    while (t <= endT) {
      vec3 brick = floor((origin + t * rayStep - brickOrigin) / brickSize);
      brick = clamp(brick, vec3(0.0), vec3(brickCounts - 1));
      vec3 exitTs = (brickOrigin + (brick + step(0.0, rayStep)) * brickSize - origin) / rayStep;
      float exitT = clamp(min(min(exitTs.x, exitTs.y), exitTs.z), t, endT);
      if (fetchBrickMaximum(ivec3(brick)) >= level) return exitT;
      t += floor(exitT - t) + 1.0;
    }
    return endT;
  }
`;
