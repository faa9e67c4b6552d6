import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MeasurementLine } from '@/domain/measurement/measurementLine';
import { findSliceIndex, type SlicePlane } from '@/rendering/volume/slicePlanes';
import type { SliceStore } from '@/stores/sliceStore';

import type { MeasurementTool } from '../measurements/useMeasurementTool';

/**
 * Returns the lines on the current slice of `plane`. A single point is discarded when its slice is
 * left, so that both points of a measurement are always on one slice.
 */
export function useSliceLines(
  sliceStore: SliceStore,
  plane: SlicePlane,
  { lines, discardDraft }: MeasurementTool,
): MeasurementLine[] {
  const planeLines = lines.filter((line) => line.plane === plane.name);
  const lineSliceIndices = planeLines.map((line) => findSliceIndex(plane, line.points[0]));
  const sliceLines = useStore(
    sliceStore,
    useShallow(({ sliceIndices }) =>
      planeLines.filter((_, index) => lineSliceIndices[index] === sliceIndices[plane.name]),
    ),
  );

  const hasHiddenPoint = planeLines.some(
    (line) => line.points.length === 1 && !sliceLines.includes(line),
  );
  useEffect(() => {
    if (hasHiddenPoint) discardDraft();
  }, [hasHiddenPoint, discardDraft]);

  return sliceLines;
}
