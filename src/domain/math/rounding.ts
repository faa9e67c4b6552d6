/**
 * Rounds `value` half away from zero to `fractionDigitCount` decimal places. Never returns -0.
 */
export function roundDecimal(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  // toPrecision removes binary representation error: 1.005 * 100 is 100.49999999999999.
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
