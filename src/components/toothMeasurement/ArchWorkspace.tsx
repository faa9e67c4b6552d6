import Compass from 'lucide-react-native/icons/compass';
import Maximize from 'lucide-react-native/icons/maximize';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { ModelPane } from '@/components/modelViewer/ModelPane';
import { OrientationPrompt } from '@/components/modelViewer/OrientationPrompt';
import { WorkspaceLayout } from '@/components/modelViewer/WorkspaceLayout';
import type { BarAction } from '@/components/ui/ActionBar';
import type { MeasurementLine } from '@/domain/measurement/measurementLine';
import type { Mesh } from '@/domain/mesh/mesh';
import { createArchGuide } from '@/domain/scan/archGuide';
import { getFieldArch } from '@/domain/scan/fieldGeometry';
import type { Scan } from '@/domain/scan/scan';
import { snapToCrown } from '@/domain/scan/snapToCrown';
import { useOrientationEditor } from '@/hooks/modelViewer/useOrientationEditor';
import { useFieldPlacement } from '@/hooks/toothMeasurement/useFieldPlacement';
import { useFollowingCamera } from '@/hooks/toothMeasurement/useFollowingCamera';
import { useLocalizer } from '@/i18n/useLocalizer';
import { getViewDirection } from '@/rendering/camera/camera';
import type { MeasuringRun, MeasuringRunStore } from '@/stores/measuringRunStore';

/** Spaces run along the teeth, so only the fields of the active field's kind are drawn. */
function listRunLines(run: MeasuringRun): MeasurementLine[] {
  const { activeField, firstPoint } = run;
  return run.fields
    .filter((field) => getFieldArch(field) === getFieldArch(activeField))
    .filter(({ kind }) => kind === activeField.kind)
    .flatMap<MeasurementLine>(({ id }) => {
      const isActive = !run.isFinished && id === activeField.id;
      const points = isActive && firstPoint ? [firstPoint] : run.fieldPoints[id];
      return points ? { id, plane: 'model', points, isActive, isEditable: true } : [];
    });
}

interface ArchWorkspaceProps {
  scan: Scan;
  mesh: Mesh;
  runStore: MeasuringRunStore;
  /** Floats at the bottom of the pane. */
  notice: ReactNode;
  /** Shown between the pane and the tools. */
  summary: ReactNode;
}

/** The scan of the active field's arch, with the tools of the run. */
export function ArchWorkspace({
  scan,
  mesh,
  runStore,
  notice,
  summary,
}: ArchWorkspaceProps): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const run = useStore(runStore);
  const { orientation } = scan.details;
  const arch = getFieldArch(run.activeField);
  const pose = useMemo(() => ({ arch, orientation }), [arch, orientation]);
  const guide = useMemo(
    () => orientation && createArchGuide(mesh, orientation, arch),
    [mesh, orientation, arch],
  );
  const { store, isWholeArchShown, toggleWholeArch } = useFollowingCamera(mesh, pose, guide, run);
  const { placePoint, changeLine } = useFieldPlacement(runStore, guide, (points) => {
    const viewDirection = getViewDirection(store.getState().camera);
    return orientation ? snapToCrown(mesh, orientation, viewDirection, points) : points;
  });
  const orientationEditor = useOrientationEditor(scan, mesh, store);
  const [isOrienting, setIsOrienting] = useState(!orientation);

  function startOrienting(): void {
    if (!isWholeArchShown) toggleWholeArch();
    setIsOrienting(true);
  }

  const actions: BarAction[] = [
    {
      label: t('toothMeasurement:tools.undo'),
      icon: Undo2,
      isDisabled: !run.firstPoint && run.changes.length === 0,
      onPress: run.actions.undoChange,
    },
    {
      label: t('toothMeasurement:tools.skip'),
      icon: SkipForward,
      isDisabled: run.isFinished,
      onPress: run.actions.skipField,
    },
    {
      label: t('toothMeasurement:tools.wholeArch'),
      icon: Maximize,
      isActive: isWholeArchShown,
      onPress: toggleWholeArch,
    },
    { label: t('modelViewer:orientation.label'), icon: Compass, onPress: startOrienting },
  ];

  return (
    <WorkspaceLayout
      actions={actions}
      floatingContent={notice}
      summary={summary}
      prompt={
        isOrienting && (
          <OrientationPrompt editor={orientationEditor} onClose={() => setIsOrienting(false)} />
        )
      }
    >
      <ModelPane
        store={store}
        meshes={[mesh]}
        pose={pose}
        lines={listRunLines(run)}
        labelOrigin={guide?.center}
        formatDistance={(distanceMm) => formatDecimal(distanceMm, 1)}
        onLineChange={changeLine}
        onPointPlace={run.isFinished ? undefined : placePoint}
        onDoubleTap={isWholeArchShown ? undefined : toggleWholeArch}
        {...(isOrienting && orientationEditor.paneProps)}
      />
    </WorkspaceLayout>
  );
}
