import { Canvas, type RootState, useThree } from '@react-three/fiber/native';
import { type ReactNode, useEffect } from 'react';
import { WebGLRenderer, type WebGLRendererParameters } from 'three';

/** expo-gl resizes, and so clears, its buffer some time after layout, and sends no event. */
const RESIZE_REDRAW_DELAYS_MS = [50, 250, 1000];

class MultipassRenderer extends WebGLRenderer {
  readonly renderWithoutPresenting = this.render.bind(this);
  override autoClear = false;
}

function createRenderer(parameters: WebGLRendererParameters): WebGLRenderer {
  return new MultipassRenderer(parameters);
}

/**
 * Fiber makes each render call present the frame, and Android discards the buffer on presenting.
 * A frame here has several passes, so useDrawFrame presents it once, after the last one.
 */
function restoreRenderMethod({ gl: renderer }: RootState): void {
  if (renderer instanceof MultipassRenderer) renderer.render = renderer.renderWithoutPresenting;
}

function RedrawAfterResize(): ReactNode {
  const invalidate = useThree((state) => state.invalidate);
  const { width, height } = useThree((state) => state.size);
  useEffect(() => {
    const timeoutIds = RESIZE_REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => invalidate(), delayMs),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [invalidate, width, height]);
  return null;
}

interface GlCanvasProps {
  /** Multisampling, on iOS only. It smooths triangle edges and quadruples the buffer's memory. */
  isAntialiased?: boolean;
  /** They mount once per GL context: again when Android recreates it, but not on a resize. */
  children: ReactNode;
}

/** A transparent canvas that draws on demand. It imports three, so load its importer lazily. */
export function GlCanvas({ isAntialiased = false, children }: GlCanvasProps): ReactNode {
  return (
    <Canvas
      flat
      frameloop="demand"
      gl={(parameters) => createRenderer({ ...parameters, antialias: isAntialiased })}
      onCreated={restoreRenderMethod}
    >
      <RedrawAfterResize />
      {children}
    </Canvas>
  );
}
