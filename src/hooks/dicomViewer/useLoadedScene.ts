import { useThree } from '@react-three/fiber/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { WebGLRenderer } from 'three';
import { useStore } from 'zustand';

import type { ReportProgress } from '@/domain/task/progress';
import type { VolumeLimits } from '@/domain/volume/chooseStride';
import { useDependencies } from '@/providers/dependenciesContext';
import { getExpoContext } from '@/rendering/getExpoContext';
import { createProgressReporter } from '@/services/task/createProgressReporter';
import type { SceneLoadStore } from '@/stores/sceneLoadStore';

interface LoadableScene {
  load(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<void>;
  dispose(): void;
}

export type CreateScene<Scene> = (limits: VolumeLimits, renderer: WebGLRenderer) => Scene;

/** On iOS, a blocking GL call stalls JavaScript while the app is inactive. */
async function waitUntilAppIsActive(): Promise<void> {
  while (AppState.currentState !== 'active') {
    await new Promise<void>((resolve) => {
      const subscription = AppState.addEventListener('change', () => {
        subscription.remove();
        resolve();
      });
    });
  }
}

/**
 * Creates and loads a scene inside a GlCanvas, and returns it once it can be drawn. Unmounting, or
 * a new `createScene`, cancels the load and frees the scene's GL resources.
 */
export function useLoadedScene<Scene extends LoadableScene>(
  createScene: CreateScene<Scene>,
  loadStore: SceneLoadStore,
): Scene | null {
  const renderer = useThree((state) => state.gl);
  const { totalMemoryBytes } = useDependencies();
  const retryCount = useStore(loadStore, (state) => state.retryCount);
  const [loadedScene, setLoadedScene] = useState<Scene | null>(null);

  useEffect(() => {
    const gl = getExpoContext(renderer);
    const maxTextureSide: number = gl.getParameter(gl.MAX_3D_TEXTURE_SIZE);
    const scene = createScene({ maxTextureSide, totalMemoryBytes }, renderer);
    const controller = new AbortController();
    const { signal } = controller;
    const reportProgress = createProgressReporter(signal, (fraction) =>
      loadStore.setState({ fraction }),
    );

    async function loadScene(): Promise<void> {
      loadStore.setState({ status: 'loading', fraction: 0, maxTextureSide });
      await scene.load(renderer, (fraction) =>
        waitUntilAppIsActive().then(() => reportProgress(fraction)),
      );
      if (signal.aborted) return;
      setLoadedScene(scene);
      loadStore.setState({ status: 'ready' });
    }

    loadScene().catch(() => {
      if (!signal.aborted) loadStore.setState({ status: 'failed' });
    });
    return () => {
      controller.abort();
      setLoadedScene(null);
      scene.dispose();
    };
  }, [renderer, createScene, loadStore, totalMemoryBytes, retryCount]);

  return loadedScene;
}
