import { roundDecimal } from '../math/rounding';

/** Converts to integer tenths, in which sums and products have no floating-point error. */
export function toTenths(value: number): number {
  return roundDecimal(value * 10, 0);
}

/** Returns the quotient of two integers, rounded half away from zero. Never returns -0. */
export function divideAndRound(dividend: number, divisor: number): number {
  return roundDecimal(dividend / divisor, 0);
}

/** Adds lengths that have one decimal place, exactly. */
export function sumLengths(lengthsMm: number[]): number {
  return lengthsMm.reduce((sumTenths, lengthMm) => sumTenths + toTenths(lengthMm), 0) / 10;
}

export function subtractLengths(minuendMm: number, subtrahendMm: number): number {
  return sumLengths([minuendMm, -subtrahendMm]);
}
