import Contrast from 'lucide-react-native/icons/contrast';
import Crosshair from 'lucide-react-native/icons/crosshair';
import List from 'lucide-react-native/icons/list';
import Move from 'lucide-react-native/icons/move';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';

import { ActionBar, type BarAction } from '@/components/ui/ActionBar';
import { SavedMeasurementsSheet } from '@/components/viewer/SavedMeasurementsSheet';
import type { Measurement } from '@/domain/measurement/measurement';
import { isCalibrated, isRadiograph } from '@/domain/volume/seriesTraits';
import { joinDetails } from '@/helpers/joinDetails';
import type { PaneTool } from '@/hooks/dicomViewer/usePaneGestures';
import { useLocalizer } from '@/i18n/useLocalizer';
import { findSliceIndex } from '@/rendering/volume/slicePlanes';

import type { ToolProps } from './toolProps';

const TOOL_ICONS = { crosshair: Crosshair, pan: Move, window: Contrast, measure: Ruler };

interface StudyToolbarProps extends ToolProps {
  isVertical: boolean;
  onToolChange: (tool: PaneTool) => void;
}

export function StudyToolbar(props: StudyToolbarProps): ReactNode {
  const { view, measurementTool } = props;
  const { t } = useLocalizer();
  const [isListOpen, setIsListOpen] = useState(false);
  const isVolume = !isRadiograph(view.series);
  const tools: PaneTool[] = [isVolume ? 'crosshair' : 'pan', 'window', 'measure'];

  function selectTool(tool: PaneTool): void {
    measurementTool.discardSinglePoint();
    props.onToolChange(tool);
  }

  function formatDetail({ plane, pointA }: Measurement): string {
    const pane = view.panes.find(({ name }) => name === plane) ?? view.panes[0];
    const counter = { number: findSliceIndex(pane, pointA) + 1, total: pane.depthsMm.length };
    return joinDetails([
      !isCalibrated(view.series) && t('dicomViewer:uncalibrated.label'),
      isVolume && t(`dicomViewer:planes.${pane.name}`),
      counter.total > 1 && t('dicomViewer:slice.counter', counter),
    ]);
  }

  const actions: BarAction[] = [
    ...tools.map((tool) => ({
      label: t(tool === 'measure' ? 'viewer:tools.measure' : `dicomViewer:tools.${tool}`),
      icon: TOOL_ICONS[tool],
      isActive: tool === props.tool,
      onPress: () => selectTool(tool),
    })),
    { label: t('viewer:tools.saved'), icon: List, onPress: () => setIsListOpen(true) },
    { label: t('viewer:tools.reset'), icon: RotateCcw, onPress: view.resetView },
  ];

  return (
    <>
      <ActionBar actions={actions} isVertical={props.isVertical} className="min-w-20" />
      {isListOpen && (
        <SavedMeasurementsSheet
          tool={measurementTool}
          formatDetail={formatDetail}
          onShow={view.showMeasurement}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
