import { useReducedMotion } from 'react-native-reanimated';

import type { Camera } from '@/rendering/camera/camera';
import { interpolateCameras } from '@/rendering/camera/cameraMotion';
import type { ViewportStore } from '@/stores/viewportStore';
import { MOTION_DURATION_MS } from '@/tokens/layout';

type MoveCamera = (store: ViewportStore, endCamera: Camera) => void;

const setCamera: MoveCamera = (store, camera) => store.setState({ camera, isMoving: false });

const animateCamera: MoveCamera = (store, endCamera) => {
  const startCamera = store.getState().camera;
  if (JSON.stringify(startCamera) === JSON.stringify(endCamera)) return setCamera(store, endCamera);
  const startTimeMs = Date.now();

  function showNextFrame(): void {
    const fraction = (Date.now() - startTimeMs) / MOTION_DURATION_MS;
    if (fraction >= 1) return setCamera(store, endCamera);
    const camera = interpolateCameras(startCamera, endCamera, fraction * (2 - fraction));
    store.setState({ camera, isMoving: true });
    requestAnimationFrame(() => {
      // A gesture or a later animation that has set the camera ends this animation.
      if (store.getState().camera === camera) showNextFrame();
    });
  }

  showNextFrame();
};

/** Returns a function that eases a store's camera to `endCamera`, or sets it under reduced motion. */
export function useCameraAnimation(): MoveCamera {
  return useReducedMotion() ? setCamera : animateCamera;
}
