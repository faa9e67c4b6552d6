import { createFormatters } from './formatters';

describe('createFormatters', () => {
  it.each([
    ['en', '1234.5'],
    ['pt', '1234,5'],
    ['es', '1234,5'],
  ])('uses the decimal separator of %s', (language, expected) => {
    expect(createFormatters(language).formatDecimal(1234.5, 1)).toBe(expected);
  });

  it.each([
    [0.8, '+0.8\u00a0mm'],
    [-0.7, '−0.7\u00a0mm'],
    [-0.04, '0.0\u00a0mm'],
  ])('formats the signed length %d', (valueMm, expected) => {
    expect(createFormatters('en').formatSignedMm(valueMm)).toBe(expected);
  });

  it.each([
    [0, '0\u00a0B'],
    [999_999, '1.0\u00a0MB'],
    [16_515_534, '16.5\u00a0MB'],
    [804_000_000, '804\u00a0MB'],
  ])('formats sizeBytes %d', (sizeBytes, expected) => {
    expect(createFormatters('en').formatFileSize(sizeBytes)).toBe(expected);
  });

  it.each([
    ['en', 'Jan 9, 2027'],
    ['pt', '9 jan 2027'],
    ['es', '9 ene 2027'],
  ])('formats a calendar date in %s', (language, expected) => {
    expect(createFormatters(language).formatDate('2027-01-09')).toBe(expected);
  });
});
