import { useFrame, useThree } from '@react-three/fiber/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Vector4, type WebGLRenderer } from 'three';

import { getExpoContext } from '@/rendering/getExpoContext';

interface Subscribable {
  subscribe(listener: () => void): () => void;
}

/** A positive priority turns off fiber's own render call. */
const RENDER_PRIORITY = 1;

/**
 * After a resize, expo-gl on iOS binds the framebuffer that it has just deleted and sets a full-size
 * viewport. three caches both states, so it would not set them again.
 */
function restoreGlState(renderer: WebGLRenderer): void {
  const gl = getExpoContext(renderer);
  const { x, y, width, height } = renderer.getCurrentViewport(new Vector4());
  gl.bindFramebuffer(gl.FRAMEBUFFER, null);
  gl.viewport(x, y, width, height);
}

/**
 * Clears the canvas, calls `drawFrame` and presents the result: after each render of the caller
 * and each change of one of `stores`. Call it once inside a GlCanvas.
 */
export function useDrawFrame(
  drawFrame: (renderer: WebGLRenderer) => void,
  stores: Subscribable[],
): void {
  const invalidate = useThree((state) => state.invalidate);

  useEffect(() => {
    invalidate();
    const unsubscribes = stores.map((store) => store.subscribe(() => invalidate()));
    const appStateSubscription = AppState.addEventListener('change', () => invalidate());
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      appStateSubscription.remove();
    };
  });

  useFrame(({ gl: renderer }) => {
    // On iOS, a blocking GL call stalls JavaScript until the app is active again.
    if (AppState.currentState !== 'active') return;
    restoreGlState(renderer);
    renderer.setClearAlpha(0);
    renderer.clear();
    drawFrame(renderer);
    getExpoContext(renderer).endFrameEXP();
  }, RENDER_PRIORITY);
}
