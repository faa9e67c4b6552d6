import { createStore, type StoreApi } from 'zustand';

interface SceneLoadState {
  status: 'loading' | 'ready' | 'failed';
  /** From 0 to 1. */
  fraction: number;
  /** Incrementing it loads the scene again. */
  retryCount: number;
  /** MAX_3D_TEXTURE_SIZE. It is Infinity until there is a GL context. */
  maxTextureSide: number;
}

/** The canvas reports its upload here, and the progress card and the notices read it. */
export type SceneLoadStore = StoreApi<SceneLoadState>;

export function createSceneLoadStore(): SceneLoadStore {
  return createStore<SceneLoadState>(() => ({
    status: 'loading',
    fraction: 0,
    retryCount: 0,
    maxTextureSide: Infinity,
  }));
}
