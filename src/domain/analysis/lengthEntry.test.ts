import { appendKey, parseLength } from './lengthEntry';

describe('parseLength', () => {
  it.each(['8.5', '8,5', '8,53', '8.45', ' 8.53 mm', '8,5\u00a0MM', '+008.530\r\n', '+  8.53'])(
    'reads %j as 8.5',
    (text) => {
      expect(parseLength(text)).toBe(8.5);
    },
  );

  it.each(['', ',', 'abc', '8.5.1', '7.58,53', '8 5', '1e1', '0x8', '0.335 in', '8.5\n7.2'])(
    'rejects %j',
    (text) => {
      expect(parseLength(text)).toBeNull();
    },
  );

  it('keeps the sign of a negative caliper reading', () => {
    expect(parseLength('-8.53')).toBe(-8.5);
  });

  it('rounds every three-decimal reading once, half away from zero', () => {
    const readings = Array.from({ length: 50_000 }, (_, micrometers) => micrometers);
    const misreadings = readings.filter(
      (micrometers) =>
        parseLength((micrometers / 1000).toFixed(3)) !== Math.floor((micrometers + 50) / 100) / 10,
    );
    expect(misreadings).toEqual([]);
  });
});

describe('appendKey', () => {
  it.each([
    ['tooth', '85', '8.5'],
    ['tooth', '104', '10.4'],
    ['tooth', '8.5', '8.5'],
    ['tooth', '10.4', '10.4'],
    ['tooth', '.8..5', '8.5'],
    ['space', '234', '23.4'],
    ['space', '23.4', '23.4'],
    ['space', '8.5', '8.5'],
  ])('turns the %s keys %s into %s', (fieldKind, keys, expected) => {
    expect([...keys].reduce((text, key) => appendKey(text, key, fieldKind), '')).toBe(expected);
  });
});
