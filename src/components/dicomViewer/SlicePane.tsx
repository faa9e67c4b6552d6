import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MeasurablePane } from '@/components/viewer/MeasurablePane';
import { isRadiograph } from '@/domain/volume/seriesTraits';
import { qualifyLength } from '@/helpers/studies/studyText';
import { usePaneGestures } from '@/hooks/dicomViewer/usePaneGestures';
import { useSliceLines } from '@/hooks/dicomViewer/useSliceLines';
import type { Pane } from '@/hooks/dicomViewer/useStudyView';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Rectangle } from '@/rendering/volume/layOutPanes';

import { CrosshairOverlay } from './CrosshairOverlay';
import { OverlayLabel } from './OverlayLabel';
import { CrosshairValue, WindowValues } from './PaneReadouts';
import { PLANE_COLORS } from './planeColors';
import { ScaleBar } from './ScaleBar';
import { SeriesOrientationMarks } from './SeriesOrientationMarks';
import { SliceControls } from './SliceControls';
import type { ToolProps } from './toolProps';

/** In a narrower pane, the name and the slice counter are in a row above the slider. */
const MIN_REGULAR_WIDTH = 300;

interface SlicePaneProps extends ToolProps {
  pane: Pane;
  frame: Rectangle;
}

export function SlicePane({ view, tool, measurementTool, pane, frame }: SlicePaneProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMm } = localizer;
  const { series, sliceStore, visiblePanes } = view;
  const gestures = usePaneGestures(view, pane, tool);
  const lines = useSliceLines(sliceStore, pane, measurementTool);
  const isVolume = !isRadiograph(series);
  const isMain = pane === visiblePanes[0];
  const isEnlarged = visiblePanes.length === 1;
  const isCompact = frame.width < MIN_REGULAR_WIDTH;
  const label = t(isVolume ? `dicomViewer:planes.${pane.name}` : 'dicomViewer:image');

  return (
    <View
      className="absolute overflow-hidden"
      style={{ left: frame.x, top: frame.y, width: frame.width, height: frame.height }}
    >
      <View className="flex-1">
        <MeasurablePane
          {...gestures}
          store={pane.store}
          label={label}
          lines={lines}
          formatDistance={(distanceMm) => qualifyLength(localizer, series, formatMm(distanceMm))}
          onLineChange={measurementTool.changeLine}
          onPointPlace={
            tool === 'measure'
              ? (position) => measurementTool.placePoint(pane.name, position)
              : undefined
          }
        >
          {isVolume && <CrosshairOverlay view={view} pane={pane} isDimmed={tool === 'measure'} />}
          <SeriesOrientationMarks series={series} store={pane.store} />
          <ScaleBar series={series} store={pane.store} />
        </MeasurablePane>
        <View pointerEvents="none" className="absolute left-2 top-2 items-start gap-1">
          {isVolume && !isCompact && <OverlayLabel text={label} color={PLANE_COLORS[pane.name]} />}
          {isMain && <WindowValues store={sliceStore} />}
          {isMain && isVolume && <CrosshairValue view={view} />}
        </View>
        {isVolume && (
          <View className="absolute right-0 top-0">
            <View className="absolute inset-2 rounded-md bg-background" />
            <Button
              isIconOnly
              variant="plain"
              icon={isEnlarged ? Minimize2 : Maximize2}
              label={t(isEnlarged ? 'dicomViewer:showAllPanes' : 'dicomViewer:enlarge', {
                pane: label,
              })}
              onPress={() => view.toggleEnlargement(pane)}
            />
          </View>
        )}
      </View>
      {pane.depthsMm.length > 1 && (
        <SliceControls store={sliceStore} plane={pane} paneLabel={label} isCompact={isCompact} />
      )}
      {/* The canvas is below the pane and cannot be clipped, so a wide border covers its corners. */}
      <View
        pointerEvents="none"
        className="absolute -inset-2 rounded-[22px] border-8 border-background"
      >
        <View className="flex-1 rounded-card border border-border" />
      </View>
    </View>
  );
}
