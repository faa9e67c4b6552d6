/** Defines lightSurface, which lights scans and CT surfaces alike. Colors are linear. */
export const LIGHTING_GLSL = /* glsl */ `
  // In view space, so that the lights follow the camera.
  const vec3 KEY_LIGHT = normalize(vec3(-0.5, 0.62, 0.6));
  const vec3 FILL_LIGHT = normalize(vec3(0.7, -0.3, 0.65));
  const vec3 HIGHLIGHT_NORMAL = normalize(KEY_LIGHT + vec3(0.0, 0.0, 1.0));

  vec3 lightSurface(vec3 color, vec3 normal) {
    float diffuse = 0.08
      + 0.72 * max(dot(normal, KEY_LIGHT), 0.0)
      + 0.12 * max(dot(normal, FILL_LIGHT), 0.0)
      + 0.28 * max(normal.z, 0.0);
    float highlight = 0.13 * pow(max(dot(normal, HIGHLIGHT_NORMAL), 0.0), 60.0);
    return color * diffuse + highlight;
  }
`;
