import { roundDecimal } from './rounding';

describe('roundDecimal', () => {
  it.each([
    [0.25, 0.3],
    [-0.25, -0.3],
  ])('rounds the tie %d away from zero', (value, expected) => {
    expect(roundDecimal(value, 1)).toBe(expected);
  });

  it('rounds a decimal tie that binary floating point stores below the tie', () => {
    expect(roundDecimal(1.005, 2)).toBe(1.01);
  });

  it('returns positive zero for a small negative value', () => {
    expect(roundDecimal(-0.04, 1)).toBe(0);
  });
});
