import { getThresholdSliderRange, parseThreshold } from './threshold';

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

describe('getThresholdSliderRange', () => {
  it('is not stretched by metal', () => {
    const valueRange = { minimum: -1024, maximum: 20000 };
    expect(getThresholdSliderRange({ valueRange })).toEqual({ minimum: -1000, maximum: 3000 });
  });

  it('spans the values of a series that is not in Hounsfield units', () => {
    const valueRange = { minimum: 0, maximum: 16383 };
    expect(getThresholdSliderRange({ valueRange })).toEqual(valueRange);
  });
});
