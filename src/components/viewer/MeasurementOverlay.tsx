import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { ClipPath, Defs, G, Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import type { Vector3 } from '@/domain/math/vector3';
import { calculateDistanceMm } from '@/domain/measurement/measurement';
import { type MeasurementLine, replaceLinePoint } from '@/domain/measurement/measurementLine';
import { useLocalizer } from '@/i18n/useLocalizer';
import { projectPoint, type Size } from '@/rendering/camera/camera';
import { getMagnifier, type Magnifier } from '@/rendering/camera/magnifier';
import { layOutLabels } from '@/rendering/layOutLabels';
import type { DraggedPoint, ViewportStore } from '@/stores/viewportStore';

import { DistanceLabel, LeaderLine, LineMark, MagnifierFrame } from './MeasurementMarks';

interface MeasurementOverlayProps {
  store: ViewportStore;
  lines: MeasurementLine[];
  labelOrigin?: Vector3;
  formatDistance?: (distanceMm: number) => string;
}

function applyDrag(line: MeasurementLine, draggedPoint: DraggedPoint | null): MeasurementLine {
  if (!draggedPoint) return line;
  if (draggedPoint.lineId !== line.id) return { ...line, isActive: false };
  const points = replaceLinePoint(line.points, draggedPoint.pointIndex, draggedPoint.position);
  return { ...line, points, isActive: true };
}

/** The second subpath winds counterclockwise, which cuts the magnifier out of the pane. */
function getPathAroundMagnifier(paneSize: Size, { origin, size }: Magnifier): string {
  const panePath = `M0 0H${paneSize.width}V${paneSize.height}H0Z`;
  return `${panePath} M${origin.x} ${origin.y}v${size.height}h${size.width}v${-size.height}Z`;
}

export function MeasurementOverlay({
  store,
  lines,
  labelOrigin,
  formatDistance,
}: MeasurementOverlayProps): ReactNode {
  const { formatMm } = useLocalizer();
  const clipId = useId();
  const viewport = useStore(store, (state) => (lines.length > 0 ? state : null));
  if (!viewport) return null;

  const formatLabel = formatDistance ?? formatMm;
  const { size, draggedPoint } = viewport;
  const segments = lines
    .map((line) => applyDrag(line, draggedPoint))
    .map(({ id, isActive, points }) => ({
      id,
      isActive,
      ends: points.map((position) => projectPoint(viewport, position)),
      text: points.length === 2 ? formatLabel(calculateDistanceMm(points[0], points[1])) : '',
    }))
    .sort((a, b) => Number(a.isActive) - Number(b.isActive));
  const magnifier = draggedPoint && getMagnifier(viewport, draggedPoint);
  // The magnifier shows the distance of the dragged line.
  const labels = layOutLabels(
    segments.filter(({ id }) => id !== draggedPoint?.lineId),
    size,
    labelOrigin && projectPoint(viewport, labelOrigin),
  );
  const marks = (
    <>
      {labels.map(({ segment, center }) => (
        <LeaderLine key={segment.id} ends={segment.ends} labelCenter={center} />
      ))}
      {segments.map(({ id, ends, isActive }) => (
        <LineMark key={id} ends={ends} isActive={isActive} />
      ))}
      {labels.map(({ segment, center }) => (
        <DistanceLabel
          key={segment.id}
          text={segment.text}
          center={center}
          isActive={segment.isActive}
        />
      ))}
    </>
  );

  return (
    <View className="absolute inset-0">
      <Svg width={size.width} height={size.height}>
        {magnifier ? (
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Path d={getPathAroundMagnifier(size, magnifier)} />
              </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`}>{marks}</G>
            <MagnifierFrame magnifier={magnifier} text={segments[segments.length - 1].text} />
          </>
        ) : (
          marks
        )}
      </Svg>
    </View>
  );
}
