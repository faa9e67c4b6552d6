import type { ScreenPoint } from '@/rendering/camera/camera';

import type { Drag } from './drags';

/** Tracks the fingers on a pane, from the first one's contact to the last one's release. */
export class TouchSequence {
  /** It stays true after the second finger lifts, so the end of a pinch is not a drag or a tap. */
  isMultiTouch = false;
  /** The mean position of the fingers, relative to the pane. */
  center: ScreenPoint = { x: 0, y: 0 };
  private lastPoint: ScreenPoint = { x: 0, y: 0 };
  private drag: Drag | null = null;

  addTouch(point: ScreenPoint, touchCount: number): void {
    this.endDrag(false);
    this.isMultiTouch = touchCount > 1;
    this.center = point;
    this.lastPoint = point;
  }

  updateCenter(points: ScreenPoint[]): void {
    this.center = {
      x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
      y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    };
  }

  moveDrag(point: ScreenPoint, startDrag: (startPoint: ScreenPoint) => Drag): void {
    this.drag ??= startDrag(this.lastPoint);
    this.drag.onMove(point, { x: point.x - this.lastPoint.x, y: point.y - this.lastPoint.y });
    this.lastPoint = point;
  }

  endDrag(isCompleted: boolean): void {
    this.drag?.onEnd?.(isCompleted);
    this.drag = null;
  }
}
