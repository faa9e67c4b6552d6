type Predict = (left: number, above: number, aboveLeft: number) => number;

/** ITU-T T.81, table H.1. Selection value 1, the left sample, has its own loop. */
const PREDICTORS: Record<number, Predict> = {
  2: (_left, above) => above,
  3: (_left, _above, aboveLeft) => aboveLeft,
  4: (left, above, aboveLeft) => left + above - aboveLeft,
  5: (left, above, aboveLeft) => left + ((above - aboveLeft) >> 1),
  6: (left, above, aboveLeft) => above + ((left - aboveLeft) >> 1),
  7: (left, above) => (left + above) >> 1,
};

interface PredictionOptions {
  selectionValue: number;
  columnCount: number;
  /** The number of interleaved components. */
  stride: number;
  firstPrediction: number;
}

function addLeftPredictions(
  samples: Uint16Array,
  firstIndex: number,
  endIndex: number,
  stride: number,
): void {
  let sum = samples[firstIndex];
  for (let index = firstIndex + stride; index < endIndex; index += stride) {
    sum += samples[index];
    samples[index] = sum;
  }
}

/** Turns the differences of one restart interval into samples, in place and modulo 65536. */
export function addPredictions(
  samples: Uint16Array,
  { selectionValue, columnCount, stride, firstPrediction }: PredictionOptions,
): void {
  const rowLength = columnCount * stride;
  const predict = PREDICTORS[selectionValue];
  if (!predict && selectionValue !== 1) throw new Error(`Invalid selectionValue ${selectionValue}`);

  for (let rowStart = 0; rowStart < samples.length; rowStart += rowLength) {
    const rowEnd = rowStart + rowLength;
    for (let firstIndex = rowStart; firstIndex < rowStart + stride; firstIndex++) {
      samples[firstIndex] += rowStart === 0 ? firstPrediction : samples[firstIndex - rowLength];
      if (rowStart === 0 || selectionValue === 1) {
        addLeftPredictions(samples, firstIndex, rowEnd, stride);
        continue;
      }
      for (let index = firstIndex + stride; index < rowEnd; index += stride) {
        const aboveIndex = index - rowLength;
        samples[index] += predict(
          samples[index - stride],
          samples[aboveIndex],
          samples[aboveIndex - stride],
        );
      }
    }
  }
}
