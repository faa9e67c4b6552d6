import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MeasurablePane } from '@/components/viewer/MeasurablePane';
import { PaneFrame } from '@/components/viewer/PaneFrame';
import { isCalibrated, isRadiograph } from '@/domain/volume/seriesTraits';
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
  // A compact pane has no room for the label of an uncalibrated scale.
  const hasScaleBar = !isCompact || isCalibrated(series);
  const label = t(isVolume ? `dicomViewer:planes.${pane.name}` : 'dicomViewer:image');

  return (
    <View
      className="absolute"
      style={{ left: frame.x, top: frame.y, width: frame.width, height: frame.height }}
    >
      <View className="flex-1">
        <View pointerEvents="none" className="absolute left-2 top-2 max-w-[38%] items-start gap-1">
          {isVolume && !isCompact && <OverlayLabel text={label} color={PLANE_COLORS[pane.name]} />}
          {isMain && isVolume && <CrosshairValue view={view} />}
        </View>
        <View pointerEvents="none" className="absolute bottom-2 right-2 max-w-[42%]">
          {isMain && <WindowValues store={sliceStore} />}
        </View>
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
          {hasScaleBar && <ScaleBar series={series} store={pane.store} />}
        </MeasurablePane>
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
      <PaneFrame />
    </View>
  );
}
