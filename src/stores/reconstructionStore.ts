import { createStore, type StoreApi } from 'zustand';

import type { SeriesManifest } from '@/domain/dicom/seriesManifest';
import type { VolumeSummary } from '@/domain/volume/brickGrid';
import type { ReconstructionSettings } from '@/rendering/volume/reconstructionView';

interface ReconstructionState extends ReconstructionSettings {
  /** A finger is on a slider. */
  isSliding: boolean;
  /** Null until the volume is loaded. */
  summary: VolumeSummary | null;
  /** The part of the image that has full quality, from 0 to 1. */
  refinedFraction: number;
}

export type ReconstructionStore = StoreApi<ReconstructionState>;

export function createReconstructionStore(threshold: number): ReconstructionStore {
  return createStore<ReconstructionState>(() => ({
    mode: 'isosurface',
    threshold,
    cutFraction: 0,
    isSliding: false,
    summary: null,
    refinedFraction: 0,
  }));
}

export type ThresholdError = 'tooHigh' | 'tooLow';

/** Returns why the threshold leaves nothing to show in `series`, or null. */
export function findThresholdError(
  { mode, threshold, summary }: ReconstructionState,
  series: Pick<SeriesManifest, 'valueRange'>,
): ThresholdError | null {
  if (!summary) return null;
  if (threshold > summary.maximumValue) return 'tooHigh';
  return mode === 'isosurface' && threshold <= series.valueRange.minimum ? 'tooLow' : null;
}
