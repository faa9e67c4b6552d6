import { observeCalls, restrictGlContext } from './restrictGlContext';

const RESOURCE_KINDS = ['Buffer', 'Texture', 'Framebuffer', 'Renderbuffer', 'Program'] as const;

type ResourceKind = (typeof RESOURCE_KINDS)[number];

/** The undeleted resources of each context. Destroying a context frees all of them. */
const liveContexts = new Map<WebGL2RenderingContext, Map<unknown, ResourceKind>>();

function trackResources(gl: WebGL2RenderingContext): void {
  const resources = new Map<unknown, ResourceKind>();
  liveContexts.set(gl, resources);
  gl.canvas.addEventListener('webglcontextlost', () => liveContexts.delete(gl));
  for (const kind of RESOURCE_KINDS) {
    const createResource = gl[`create${kind}`].bind(gl);
    gl[`create${kind}`] = () => {
      const resource = createResource();
      resources.set(resource, kind);
      return resource;
    };
    observeCalls(gl, `delete${kind}`, ([resource]) => resources.delete(resource));
  }
}

function countLiveGlResources(): Record<string, number> {
  const liveKinds = [...liveContexts.values()].flatMap((resources) => [...resources.values()]);
  return Object.fromEntries([
    ['Context', liveContexts.size],
    ...RESOURCE_KINDS.map((kind) => [kind, liveKinds.filter((other) => other === kind).length]),
  ]);
}

/** Leaves core GLES 3.0. GLView needs WEBGL_lose_context to destroy a context in a browser. */
function hideExtensions(gl: WebGL2RenderingContext): void {
  const loseContext = gl.getExtension('WEBGL_lose_context');
  Object.assign(gl, {
    getSupportedExtensions: () => [],
    getExtension: (name: string) => (name === 'WEBGL_lose_context' ? loseContext : null),
  });
}

/**
 * Gives each WebGL 2 context of the page the restrictions and the flushEXP method of expo-gl, and
 * defines the global countLiveGlResources for tests.
 */
export function installStrictGl(): void {
  const { prototype } = HTMLCanvasElement;
  prototype.getContext = new Proxy(prototype.getContext, {
    apply(getContext, canvas, args): unknown {
      const context: unknown = Reflect.apply(getContext, canvas, args);
      if (context instanceof WebGL2RenderingContext && !liveContexts.has(context)) {
        restrictGlContext(context);
        hideExtensions(context);
        trackResources(context);
        Object.assign(context, { flushEXP: () => context.finish() });
      }
      return context;
    },
  });
  Object.assign(globalThis, { countLiveGlResources });
}
