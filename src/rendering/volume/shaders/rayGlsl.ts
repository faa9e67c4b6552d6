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
  // The width of the threshold scale: 4000 in Hounsfield units.
  uniform float valueSpan;

  // Keeps rounding error from putting either end of a ray outside the bounds.
  const float BOUNDS_INSET = 0.01;

  // Returns the first and the last t inside the volume's bounds and behind the cut.
  vec2 clipRay(vec3 origin) {
    vec3 minTs = (boundsMin - origin) / rayStep;
    vec3 maxTs = (boundsMax - origin) / rayStep;
    vec3 entryTs = min(minTs, maxTs) + BOUNDS_INSET;
    vec3 exitTs = max(minTs, maxTs) - BOUNDS_INSET;
    return vec2(
      max(max(entryTs.x, entryTs.y), max(entryTs.z, cutT)),
      min(min(exitTs.x, exitTs.y), exitTs.z)
    );
  }

  // Advances t by whole steps to a brick that reaches level, or past endT if there is none.
  // Returns the t at which the ray leaves that brick.
  float skipEmptyBricks(vec3 origin, inout float t, float endT, float level) {
    vec3 brick = floor((origin + t * rayStep - brickOrigin) / brickSize);
    brick = clamp(brick, vec3(0.0), vec3(brickCounts - 1));
    vec3 indexStrides = vec3(1, brickCounts.x, brickCounts.x * brickCounts.y);
    float brickIndex = dot(brick, indexStrides);
    // For each axis: the t of the next brick face, and what crossing a face adds to t and the index.
    vec3 faceTs = (brickOrigin + (brick + step(0.0, rayStep)) * brickSize - origin) / rayStep;
    vec3 tSteps = brickSize / abs(rayStep);
    vec3 indexSteps = indexStrides * sign(rayStep);

    float entryT = t;
    while (entryT <= endT && fetchBrickMaximum(int(brickIndex)) < level) {
      entryT = min(min(faceTs.x, faceTs.y), faceTs.z);
      vec3 crossedAxes = step(faceTs, vec3(entryT));
      faceTs += crossedAxes * tSteps;
      brickIndex += dot(crossedAxes, indexSteps);
    }
    t += ceil(max(entryT - t, 0.0));
    return min(max(min(min(faceTs.x, faceTs.y), faceTs.z), t), endT);
  }
`;
