import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import { useTheme } from '@/components/ui/ThemeScope';
import { getDotProduct } from '@/domain/math/vector3';
import type { Pane, StudyView } from '@/hooks/dicomViewer/useStudyView';
import { projectPoint } from '@/rendering/camera/camera';
import { getCrosshairPosition } from '@/stores/sliceStore';

import { PLANE_COLORS } from './planeColors';

/** The lines stop this far from their intersection, so that it stays visible. */
const CENTER_GAP = 12;

interface CrosshairOverlayProps {
  view: StudyView;
  pane: Pane;
  isDimmed: boolean;
}

/** Draws where the slices of the other two panes cross `pane`, each in its pane's color. */
export function CrosshairOverlay({ view, pane, isDimmed }: CrosshairOverlayProps): ReactNode {
  const { colors } = useTheme();
  const sliceIndices = useStore(view.sliceStore, (state) => state.sliceIndices);
  const viewport = useStore(pane.store);
  // The lines would cross the magnifier at the wrong position.
  if (viewport.draggedPoint) return null;

  const { width, height } = viewport.size;
  const { x, y } = projectPoint(viewport, getCrosshairPosition(view.panes, sliceIndices));
  const [left, right, top, bottom] = [
    x - CENTER_GAP,
    x + CENTER_GAP,
    y - CENTER_GAP,
    y + CENTER_GAP,
  ];
  const horizontalPath = `M${left} ${y}H${Math.min(left, 0)}M${right} ${y}H${Math.max(right, width)}`;
  const verticalPath = `M${x} ${top}V${Math.min(top, 0)}M${x} ${bottom}V${Math.max(bottom, height)}`;

  return (
    <View className="absolute inset-0">
      <Svg width={width} height={height}>
        {view.panes
          .filter((otherPane) => otherPane !== pane)
          .map(({ name, normal }) => {
            const isVertical = Math.abs(getDotProduct(normal, viewport.camera.right)) > 0.5;
            return (
              <Path
                key={name}
                testID={`crosshair-${name}`}
                d={isVertical ? verticalPath : horizontalPath}
                stroke={colors[PLANE_COLORS[name]]}
                strokeWidth={1.25}
                strokeOpacity={isDimmed ? 0.3 : 0.9}
              />
            );
          })}
      </Svg>
    </View>
  );
}
