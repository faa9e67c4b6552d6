import { advanceProgress, estimateRemainingSeconds } from './stageProgress';

function estimateAfter(...reports) {
  const progress = reports
    .map(([stage, fraction, reportedAtMs]) => ({ stage, fraction, reportedAtMs }))
    .reduce(advanceProgress, undefined);
  return estimateRemainingSeconds(progress);
}

describe('estimateRemainingSeconds', () => {
  it('extrapolates the rate of the stage', () => {
    expect(estimateAfter(['decoding', 0, 1000], ['decoding', 0.25, 5000])).toBe(12);
  });

  it('gives no estimate at the start of the next stage', () => {
    expect(
      estimateAfter(['reading', 0, 0], ['reading', 1, 4000], ['decoding', 0.1, 4100]),
    ).toBeNull();
  });

  it('counts at most 5 seconds of the time that the app was suspended', () => {
    expect(estimateAfter(['decoding', 0, 0], ['decoding', 0.5, 3_600_000])).toBe(5);
  });
});
