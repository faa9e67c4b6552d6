import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { ScreenPoint } from '@/rendering/camera/camera';
import { panCamera, zoomCamera } from '@/rendering/camera/cameraMotion';
import type { ViewportStore } from '@/stores/viewportStore';

import type { Drag } from './drags';
import { TouchSequence } from './TouchSequence';

const MIN_DRAG_DISTANCE = 8;
const MAX_DOUBLE_TAP_DISTANCE = 32;
/** Longer than the default, because a point is placed with a slow, careful touch. */
const MAX_TAP_DURATION_MS = 2000;

export interface ViewerGestureHandlers {
  startDrag: (startPoint: ScreenPoint) => Drag;
  /** It is called at once for each tap, including both taps of a double tap. */
  onTap?: (point: ScreenPoint) => void;
  onDoubleTap?: () => void;
}

/**
 * Two fingers zoom and pan the camera of `store`; one finger does what the handlers define.
 * Callbacks run on the JavaScript thread, which owns the store, the meshes and the GL context.
 */
export function useViewerGesture(
  store: ViewportStore,
  { startDrag, onTap, onDoubleTap }: ViewerGestureHandlers,
): ComposedGesture {
  const [touches] = useState(() => new TouchSequence());

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onTouchesDown((event) => touches.addTouch(event.changedTouches[0], event.numberOfTouches))
    .onStart(() => store.setState({ isMoving: true }))
    .onChange(({ x, y, changeX, changeY }) => {
      if (!touches.isMultiTouch) touches.moveDrag({ x, y }, startDrag);
      else store.setState((state) => ({ camera: panCamera(state, { x: changeX, y: changeY }) }));
    })
    .onFinalize((_event, isCompleted) => {
      touches.endDrag(isCompleted);
      if (store.getState().isMoving) store.setState({ isMoving: false });
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => touches.updateCenter(allTouches))
    .onChange(({ scaleChange }) => {
      // The event's focalX and focalY are not relative to the pane on every platform.
      const camera = zoomCamera(store.getState(), scaleChange, touches.center);
      store.setState({ camera, isMoving: true });
    });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      if (!touches.isMultiTouch) onTap?.({ x, y });
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(() => {
      // iOS counts the contact of a second finger as the second tap.
      if (!touches.isMultiTouch) onDoubleTap?.();
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Simultaneous(tap, doubleTap));
}
