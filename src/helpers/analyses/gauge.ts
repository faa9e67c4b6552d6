import { clampValue } from '@/domain/math/clampValue';
import type { Localizer } from '@/i18n/localizer';

/** The track spans this many standard deviations, centered on the mean. */
const TRACK_DEVIATION_COUNT = 6;

/** The distance from the track's left end. */
type TrackPosition = `${number}%`;

export interface Gauge {
  /** The norm in words, for screen readers. */
  label: string;
  band: { left: TrackPosition; width: TrackPosition };
  ticks: { left: TrackPosition; label: string }[];
  /** A value beyond the track is drawn at its end. */
  markerLeft: TrackPosition | null;
}

interface Norm {
  mean: number;
  lowerLimit: number;
  upperLimit: number;
}

export function createGauge({ t, formatDecimal }: Localizer, norm: Norm, value?: number): Gauge {
  function getPosition(trackValue: number): TrackPosition {
    const deviationCount = (trackValue - norm.mean) / (norm.upperLimit - norm.mean);
    return `${clampValue(50 + (100 * deviationCount) / TRACK_DEVIATION_COUNT, 0, 100)}%`;
  }

  const mean = formatDecimal(norm.mean, 1);
  const lowerLimit = formatDecimal(norm.lowerLimit, 2);
  const upperLimit = formatDecimal(norm.upperLimit, 2);
  return {
    label: t('analyses:result.norm', { mean, lowerLimit, upperLimit }),
    band: { left: getPosition(norm.lowerLimit), width: `${200 / TRACK_DEVIATION_COUNT}%` },
    ticks: [
      { left: getPosition(norm.lowerLimit), label: lowerLimit },
      { left: getPosition(norm.mean), label: mean },
      { left: getPosition(norm.upperLimit), label: upperLimit },
    ],
    markerLeft: value === undefined ? null : getPosition(value),
  };
}
