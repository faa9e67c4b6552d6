import { getThresholdScale, parseThreshold } from './threshold';
import { buildSeries } from '../../../test/builders/series';

describe('parseThreshold', () => {
  it.each([
    ['200', 200],
    [' +850 ', 850],
    ['-400', -400],
    ['\u2212400', -400],
  ])('reads %j', (text, expected) => {
    expect(parseThreshold(text)).toBe(expected);
  });

  it.each(['', '-', '1.200', '1,200', '1e3', '65536', '-32769'])('rejects %j', (text) => {
    expect(parseThreshold(text)).toBeNull();
  });
});

describe('getThresholdScale', () => {
  it('is not stretched by metal', () => {
    const series = buildSeries({ modality: 'CT', minimum: -1024, maximum: 20000 });
    expect(getThresholdScale(series)).toEqual({
      minimum: -1000,
      maximum: 3000,
      initialThreshold: 300,
    });
  });

  it('spans the values of a CT in which air is 0', () => {
    const series = buildSeries({ modality: 'CT', minimum: 0, maximum: 16383 });
    expect(getThresholdScale(series)).toEqual({
      minimum: 0,
      maximum: 16383,
      initialThreshold: 300,
    });
  });

  it("starts at the center of an MR's window", () => {
    const series = buildSeries({ modality: 'MR', minimum: 0, maximum: 240 });
    expect(getThresholdScale(series)).toEqual({ minimum: 0, maximum: 240, initialThreshold: 120 });
  });
});
