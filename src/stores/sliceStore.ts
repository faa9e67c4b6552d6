import { createStore, type StoreApi } from 'zustand';

import type { ValueWindow } from '@/domain/dicom/seriesManifest';
import type { Vector3 } from '@/domain/math/vector3';
import {
  findSliceIndex,
  type PlaneName,
  projectOntoSlice,
  type SlicePlane,
} from '@/rendering/volume/slicePlanes';

export type SliceIndices = Record<PlaneName, number>;

interface SliceState {
  sliceIndices: SliceIndices;
  valueWindow: ValueWindow;
}

/** What the panes of a study share. It changes on each frame of a drag; the screen does not subscribe. */
export type SliceStore = StoreApi<SliceState>;

function mapSliceIndices(
  planes: SlicePlane[],
  getIndex: (plane: SlicePlane) => number,
): SliceIndices {
  const sliceIndices = { axial: 0, coronal: 0, sagittal: 0 };
  for (const plane of planes) sliceIndices[plane.name] = getIndex(plane);
  return sliceIndices;
}

/** A volume starts at its center, and a set of radiographs at its first image. */
export function createSliceStore(planes: SlicePlane[], valueWindow: ValueWindow): SliceStore {
  const sliceIndices = mapSliceIndices(planes, ({ depthsMm }) =>
    planes.length === 1 ? 0 : depthsMm.length >> 1,
  );
  return createStore<SliceState>(() => ({ sliceIndices, valueWindow }));
}

export function setSliceIndex(store: SliceStore, planeName: PlaneName, sliceIndex: number): void {
  store.setState(({ sliceIndices }) => ({
    sliceIndices: { ...sliceIndices, [planeName]: sliceIndex },
  }));
}

/** Shows the slice of each plane that is nearest to `positionMm`. */
export function moveCrosshair(store: SliceStore, planes: SlicePlane[], positionMm: Vector3): void {
  store.setState({
    sliceIndices: mapSliceIndices(planes, (plane) => findSliceIndex(plane, positionMm)),
  });
}

/** Returns the intersection of the slices of three perpendicular planes. */
export function getCrosshairPosition(planes: SlicePlane[], sliceIndices: SliceIndices): Vector3 {
  return planes.reduce<Vector3>(
    (positionMm, plane) => projectOntoSlice(plane, sliceIndices[plane.name], positionMm),
    [0, 0, 0],
  );
}
