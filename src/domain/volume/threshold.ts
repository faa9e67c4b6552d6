import { hasHounsfieldScale } from './seriesTraits';
import type { SeriesManifest } from '../dicom/seriesManifest';

type ValueRange = SeriesManifest['valueRange'];

export const DEFAULT_THRESHOLD = 300;
export const THRESHOLD_PRESETS = { softTissue: -400, bone: 550, teeth: 1400 };
/** The values that a signed or an unsigned 16-bit sample can have. */
export const THRESHOLD_LIMITS: ValueRange = { minimum: -32768, maximum: 65535 };

const HOUNSFIELD_SLIDER_RANGE: ValueRange = { minimum: -1000, maximum: 3000 };

export function getThresholdSliderRange(series: Pick<SeriesManifest, 'valueRange'>): ValueRange {
  if (hasHounsfieldScale(series)) return HOUNSFIELD_SLIDER_RANGE;
  return {
    minimum: Math.min(Math.floor(series.valueRange.minimum), 0),
    maximum: Math.max(Math.ceil(series.valueRange.maximum), DEFAULT_THRESHOLD),
  };
}

/** Returns null unless `text` is an integer within THRESHOLD_LIMITS. "1.200" is ambiguous. */
export function parseThreshold(text: string): number | null {
  const integerText = text.trim().replace(/^[\u2212\u2013]/, '-');
  if (!/^[-+]?\d+$/.test(integerText)) return null;
  const value = Number(integerText);
  return value >= THRESHOLD_LIMITS.minimum && value <= THRESHOLD_LIMITS.maximum ? value : null;
}
