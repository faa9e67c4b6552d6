import Box from 'lucide-react-native/icons/box';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';

import type { BarAction } from '@/components/ui/ActionBar';
import { MeasurementBar } from '@/components/viewer/MeasurementBar';
import { SavedMeasurementsSheet } from '@/components/viewer/SavedMeasurementsSheet';
import { getMidpoint } from '@/domain/math/vector3';
import type { Mesh } from '@/domain/mesh/mesh';
import type { Scan } from '@/domain/scan/scan';
import { useMeasurementTool } from '@/hooks/measurements/useMeasurementTool';
import { useModelDisplay } from '@/hooks/modelViewer/useModelDisplay';
import { useOrientationEditor } from '@/hooks/modelViewer/useOrientationEditor';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ArchSwitches } from './ArchSwitches';
import { ModelPane } from './ModelPane';
import { OrientationPrompt } from './OrientationPrompt';
import { ViewPicker } from './ViewPicker';
import { WorkspaceLayout } from './WorkspaceLayout';

interface ModelWorkspaceProps {
  scan: Scan;
  mesh: Mesh;
  opposingScan?: Scan;
  /** Shown above the tools while none of them is in use. */
  idleAction: ReactNode;
  isOrienting: boolean;
  onOrientingEnd: () => void;
}

export function ModelWorkspace(props: ModelWorkspaceProps): ReactNode {
  const { scan, mesh, opposingScan, isOrienting } = props;
  const { t } = useLocalizer();
  const display = useModelDisplay(scan, mesh, opposingScan);
  const tool = useMeasurementTool(display.fileId);
  const orientationEditor = useOrientationEditor(scan, mesh, display.store);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [isWireframe, setIsWireframe] = useState(false);
  const [isViewPickerOpen, setIsViewPickerOpen] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);
  const hasMeasurementBar = isMeasuring || tool.draft !== null;

  const actions: BarAction[] = [
    {
      label: t('viewer:tools.measure'),
      icon: Ruler,
      isActive: isMeasuring,
      onPress() {
        tool.discardSinglePoint();
        setIsMeasuring(!isMeasuring);
        setIsViewPickerOpen(false);
      },
    },
    {
      label: t('viewer:tools.views'),
      icon: Box,
      isActive: isViewPickerOpen,
      onPress: () => setIsViewPickerOpen(!isViewPickerOpen),
    },
    {
      label: t('modelViewer:wireframe'),
      icon: Grid3x3,
      isActive: isWireframe,
      onPress: () => setIsWireframe(!isWireframe),
    },
    { label: t('viewer:tools.saved'), icon: List, onPress: () => setIsListOpen(true) },
    { label: t('viewer:tools.reset'), icon: RotateCcw, onPress: display.resetView },
  ];

  return (
    <WorkspaceLayout
      actions={actions}
      floatingContent={
        <>
          {!hasMeasurementBar && !isViewPickerOpen && props.idleAction}
          {hasMeasurementBar && <MeasurementBar tool={tool} />}
          {isViewPickerOpen && <ViewPicker display={display} />}
        </>
      }
      prompt={
        isOrienting && (
          <OrientationPrompt editor={orientationEditor} onClose={props.onOrientingEnd} />
        )
      }
    >
      <ModelPane
        store={display.store}
        meshes={display.meshes}
        pose={display.pose}
        isWireframe={isWireframe}
        lines={tool.lines}
        labelOrigin={getMidpoint(mesh.bounds.min, mesh.bounds.max)}
        onLineChange={tool.changeLine}
        onPointPlace={isMeasuring ? (position) => tool.placePoint('model', position) : undefined}
        onDoubleTap={display.resetView}
        {...(isOrienting && orientationEditor.paneProps)}
      />
      {!isOrienting && opposingScan && scan.details.arch && (
        <ArchSwitches ownArch={scan.details.arch} display={display} />
      )}
      {isListOpen && (
        <SavedMeasurementsSheet
          tool={tool}
          onShow={display.showMeasurement}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </WorkspaceLayout>
  );
}
