import { containsHounsfieldAir, type DescribedSeries, hasHounsfieldUnits } from './seriesTraits';
import type { SeriesManifest } from '../dicom/seriesManifest';

type ValueRange = SeriesManifest['valueRange'];

export interface ThresholdScale extends ValueRange {
  initialThreshold: number;
}

export const HOUNSFIELD_SCALE: ThresholdScale = {
  minimum: -1000,
  maximum: 3000,
  initialThreshold: 300,
};
export const THRESHOLD_PRESETS = { softTissue: -400, bone: 550, teeth: 1400 };
/** The values that a signed or an unsigned 16-bit sample can have. */
export const THRESHOLD_LIMITS: ValueRange = { minimum: -32768, maximum: 65535 };

/** Returns the range of useful thresholds, which metal does not stretch, and the first one to show. */
export function getThresholdScale(series: DescribedSeries): ThresholdScale {
  const minimum = Math.min(Math.floor(series.valueRange.minimum), 0);
  const maximum = Math.ceil(series.valueRange.maximum);
  if (!hasHounsfieldUnits(series)) {
    return { minimum, maximum, initialThreshold: Math.round(series.defaultWindow.center) };
  }
  if (containsHounsfieldAir(series)) return HOUNSFIELD_SCALE;
  const { initialThreshold } = HOUNSFIELD_SCALE;
  return { minimum, maximum: Math.max(maximum, initialThreshold), initialThreshold };
}

/** Returns null unless `text` is an integer within THRESHOLD_LIMITS. "1.200" is ambiguous. */
export function parseThreshold(text: string): number | null {
  const integerText = text.trim().replace(/^[\u2212\u2013]/, '-');
  if (!/^[-+]?\d+$/.test(integerText)) return null;
  const value = Number(integerText);
  return value >= THRESHOLD_LIMITS.minimum && value <= THRESHOLD_LIMITS.maximum ? value : null;
}
