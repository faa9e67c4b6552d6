import { WebGLRenderer } from 'three';

/** A context whose methods do nothing, except those whose results the constructor reads. */
function createFakeGlContext() {
  const members = {
    VERSION: 'VERSION',
    getParameter: (name) => (name === 'VERSION' ? 'WebGL 2.0' : 0),
    getContextAttributes: () => ({}),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
  };
  return new Proxy(members, { get: (target, name) => target[name] ?? (() => null) });
}

it('lets three construct a renderer on an engine without FinalizationRegistry', () => {
  const canvas = { addEventListener() {}, removeEventListener() {} };
  globalThis.FinalizationRegistry = undefined;

  jest.requireActual('./polyfills');

  expect(() => new WebGLRenderer({ canvas, context: createFakeGlContext() })).not.toThrow();
});
