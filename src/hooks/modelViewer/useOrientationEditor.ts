import { useState } from 'react';

import type { Vector3 } from '@/domain/math/vector3';
import type { MeasurementLine } from '@/domain/measurement/measurementLine';
import type { Mesh } from '@/domain/mesh/mesh';
import type { ModelOrientation } from '@/domain/mesh/modelDetails';
import type { Scan } from '@/domain/scan/scan';
import { calculateOrientation } from '@/domain/scan/scanOrientation';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { getViewDirection } from '@/rendering/camera/camera';
import { getModelCamera, type ModelPose } from '@/rendering/model/modelViews';
import type { ViewportStore } from '@/stores/viewportStore';

import { useUpdateMediaFileMutation } from '../files/mediaFileQueries';
import { useCameraAnimation } from '../viewer/useCameraAnimation';

/** Indexed by the number of landmarks that are placed. */
const STEPS = ['firstMolar', 'contralateralMolar', 'incisors', 'review'] as const;

export interface OrientationEditor {
  step: (typeof STEPS)[number];
  /** They replace the props of the ModelPane while the orientation is edited. */
  paneProps: {
    pose: ModelPose;
    meshes: Mesh[];
    lines: MeasurementLine[];
    onPointPlace: (position: Vector3) => void;
  };
  isSaving: boolean;
  clearLandmarks: () => void;
  saveOrientation: (onSaved: () => void) => void;
}

/** Lets the user define the orientation of `scan` by tapping three landmarks. */
export function useOrientationEditor(
  scan: Scan,
  mesh: Mesh,
  store: ViewportStore,
): OrientationEditor {
  const { t } = useLocalizer();
  const { showErrorToast } = useDialogs();
  const moveCamera = useCameraAnimation();
  const updateMutation = useUpdateMediaFileMutation(scan.id);
  const [landmarks, setLandmarks] = useState<Vector3[]>([]);
  const [orientation, setOrientation] = useState<ModelOrientation | null>(null);
  const details = { ...scan.details, orientation };
  const step = STEPS[landmarks.length];

  function clearLandmarks(): void {
    setLandmarks([]);
    setOrientation(null);
  }

  function placeLandmark(position: Vector3): void {
    if (step === 'review') return;
    const points = [...landmarks, position];
    setLandmarks(points);
    if (step !== 'incisors') return;

    const result = calculateOrientation(points, getViewDirection(store.getState().camera));
    if (result) {
      setOrientation(result);
      moveCamera(store, getModelCamera([mesh], { ...details, orientation: result }, 'occlusal'));
    } else {
      clearLandmarks();
      showErrorToast(t('modelViewer:orientation.invalid'));
    }
  }

  const lines = landmarks.map<MeasurementLine>((position, index) => ({
    id: STEPS[index],
    plane: 'model',
    points: [position],
    isActive: true,
    isEditable: false,
  }));

  return {
    step,
    paneProps: { pose: details, meshes: [mesh], lines, onPointPlace: placeLandmark },
    isSaving: updateMutation.isPending,
    clearLandmarks,
    saveOrientation: (onSaved) =>
      updateMutation.mutate(
        { details },
        { onSuccess: onSaved, onError: () => showErrorToast(t('common:changeError')) },
      ),
  };
}
