import type { ReactNode } from 'react';

import type { Vector3 } from '@/domain/math/vector3';
import { type LineEditing, startPointDrag } from '@/hooks/viewer/drags';
import type { ScreenPoint } from '@/rendering/camera/camera';
import { pickNearestPosition } from '@/rendering/pickNearestPosition';

import { MeasurementOverlay } from './MeasurementOverlay';
import { ViewerPane, type ViewerPaneProps } from './ViewerPane';

export interface MeasurablePaneProps extends ViewerPaneProps, LineEditing {
  /** While it is set, each tap places a point, and onTap and onDoubleTap are not called. */
  onPointPlace?: (position: Vector3) => void;
  /** Distance labels go on the side of their line that faces away from this position. */
  labelOrigin?: Vector3;
  /** Replaces formatMm in the distance labels, as for an uncalibrated image. */
  formatDistance?: (distanceMm: number) => string;
}

/** A ViewerPane that shows measurement lines, and lets the user place and drag their points. */
export function MeasurablePane(props: MeasurablePaneProps): ReactNode {
  const { store, lines, pickPosition, onPointPlace, startDrag } = props;

  function placePoint(point: ScreenPoint): void {
    const position = pickNearestPosition(pickPosition, point);
    if (position) onPointPlace?.(position);
  }

  return (
    <ViewerPane
      store={store}
      label={props.label}
      startDrag={(point) => startPointDrag(store, props, point) ?? startDrag(point)}
      onTap={onPointPlace ? placePoint : props.onTap}
      onDoubleTap={onPointPlace ? undefined : props.onDoubleTap}
    >
      {props.children}
      <MeasurementOverlay
        store={store}
        lines={lines}
        labelOrigin={props.labelOrigin}
        formatDistance={props.formatDistance}
      />
    </ViewerPane>
  );
}
