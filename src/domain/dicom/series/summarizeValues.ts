import type { SeriesManifest } from '../seriesManifest';

/** The fraction of the values that the derived window excludes at each end, such as metal. */
const OUTLIER_FRACTION = 0.005;
const BIN_COUNT = 4096;

/** Returns the range of a sample of values, and a window that spans all but its outliers. */
export function summarizeValues(
  values: number[],
): Pick<SeriesManifest, 'valueRange' | 'defaultWindow'> {
  let minimum = Infinity;
  let maximum = -Infinity;
  values.forEach((value) => {
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  });

  // A histogram, because sorting this many values blocks Hermes for over 50 ms.
  const binWidth = (maximum - minimum) / (BIN_COUNT - 1) || 1;
  const counts = new Uint32Array(BIN_COUNT);
  values.forEach((value) => counts[Math.round((value - minimum) / binWidth)]++);
  const getQuantile = (fraction: number): number => {
    let binIndex = 0;
    let cumulativeCount = counts[0];
    while (cumulativeCount < fraction * values.length) cumulativeCount += counts[++binIndex];
    return minimum + binWidth * binIndex;
  };

  const low = getQuantile(OUTLIER_FRACTION);
  const high = getQuantile(1 - OUTLIER_FRACTION);
  const [start, end] = high > low ? [low, high] : [minimum, maximum];
  return {
    valueRange: { minimum, maximum },
    defaultWindow: { center: (start + end) / 2, width: end - start || 1 },
  };
}
