import { useEffect, useEffectEvent, useState } from 'react';

import type { Measurement } from '@/domain/measurement/measurement';
import type { Mesh } from '@/domain/mesh/mesh';
import type { Scan } from '@/domain/scan/scan';
import {
  getMeasurementCamera,
  getModelCamera,
  type ModelPose,
  type ModelView,
} from '@/rendering/model/modelViews';
import { createViewportStore, type ViewportStore } from '@/stores/viewportStore';

import { useMeshQuery } from './useMeshQuery';
import { useCameraAnimation } from '../viewer/useCameraAnimation';
import type { ProgressQuery } from '../viewer/useProgressQuery';

/** At least one scan is always shown. */
type ShownScans = 'own' | 'opposing' | 'both';

export interface ModelDisplay {
  store: ViewportStore;
  meshes: Mesh[];
  pose: ModelPose;
  /** The scan that measurements belong to: the opposing one while only it is shown. */
  fileId: string;
  shownScans: ShownScans;
  opposingLoad: ProgressQuery<Mesh>;
  showScans: (shownScans: ShownScans) => void;
  showView: (view: ModelView) => void;
  resetView: () => void;
  showMeasurement: (measurement: Measurement) => void;
}

/** The camera, and which of `scan` and its opposing scan are shown. */
export function useModelDisplay(scan: Scan, mesh: Mesh, opposingScan?: Scan): ModelDisplay {
  const moveCamera = useCameraAnimation();
  const [store] = useState(() =>
    createViewportStore(getModelCamera([mesh], scan.details, 'occlusal')),
  );
  // Null until the first choice. After that, the opposing mesh stays loaded while it is hidden.
  const [choice, setChoice] = useState<ShownScans | null>(null);
  const opposingLoad = useMeshQuery(choice ? opposingScan : undefined);
  const opposingMesh = opposingLoad.query.data;
  const shownScans = (opposingScan && choice) ?? 'own';

  const own = { mesh, pose: scan.details, fileId: scan.id };
  const opposing = opposingScan &&
    opposingMesh && { mesh: opposingMesh, pose: opposingScan.details, fileId: opposingScan.id };
  const models = opposing
    ? { own: [own], opposing: [opposing], both: [own, opposing] }[shownScans]
    : [own];
  const meshes = models.map((model) => model.mesh);
  const [{ pose, fileId }] = models;

  const [firstMesh, secondMesh] = meshes;

  function showView(view: ModelView): void {
    // In occlusion, each arch hides the occlusal surfaces of the other.
    if (view === 'occlusal' && secondMesh) setChoice('own');
    else moveCamera(store, getModelCamera(meshes, pose, view));
  }

  function resetView(): void {
    moveCamera(store, getModelCamera(meshes, pose, secondMesh ? 'front' : 'occlusal'));
  }

  function showMeasurement(measurement: Measurement): void {
    moveCamera(store, getMeasurementCamera(meshes, pose, measurement));
  }

  const handleModelsChange = useEffectEvent(resetView);
  useEffect(() => handleModelsChange(), [firstMesh, secondMesh, pose.arch]);

  return {
    store,
    meshes,
    pose,
    fileId,
    shownScans,
    opposingLoad,
    showScans: setChoice,
    showView,
    resetView,
    showMeasurement,
  };
}
