import { containsHounsfieldAir, type DescribedSeries, hasHounsfieldUnits } from './seriesTraits';
import type { ValueWindow } from '../dicom/seriesManifest';
import { clampValue } from '../math/clampValue';

/** The bone window is wide enough to tell enamel from dentin. */
export const WINDOW_PRESETS = {
  bone: { center: 800, width: 2800 },
  softTissue: { center: 40, width: 400 },
} satisfies Record<string, ValueWindow>;

const MIN_WIDTH = 1;
const MAX_WIDTH = 2 ** 17;
/** The change per point of a drag, as a fraction of the window's width. */
const DRAG_SENSITIVITY = 0.004;

export function getInitialWindow(series: DescribedSeries): ValueWindow {
  return hasHounsfieldUnits(series) && containsHounsfieldAir(series)
    ? WINDOW_PRESETS.bone
    : series.defaultWindow;
}

/** A drag to the right widens the window, and a drag downward raises its level. */
export function dragWindow(
  { center, width }: ValueWindow,
  delta: { x: number; y: number },
): ValueWindow {
  return {
    center: center + delta.y * width * DRAG_SENSITIVITY,
    width: clampValue(width * Math.exp(delta.x * DRAG_SENSITIVITY), MIN_WIDTH, MAX_WIDTH),
  };
}
