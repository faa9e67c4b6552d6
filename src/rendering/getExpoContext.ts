import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type { WebGLRenderer } from 'three';

/** Returns the renderer's context with the types of expo-gl's endFrameEXP and flushEXP. */
export function getExpoContext(renderer: WebGLRenderer): ExpoWebGLRenderingContext {
  return renderer.getContext() as ExpoWebGLRenderingContext;
}
