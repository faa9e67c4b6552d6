const SPACE = 0x20;
const ZERO = 0x30;

/*
 * A symbol is a byte XOR ZERO. That maps the digits to 0-9 and all else above, so one comparison
 * recognizes a digit. Hermes interprets, and these loops read half of an ASCII file.
 */
const PLUS = 0x2b ^ ZERO;
const COMMA = 0x2c ^ ZERO;
const MINUS = 0x2d ^ ZERO;
const PERIOD = 0x2e ^ ZERO;
const UPPERCASE_E = 0x45 ^ ZERO;
const LOWERCASE_E = 0x65 ^ ZERO;

const POWERS_OF_TEN = Float64Array.from({ length: 23 }, (_, exponent) => 10 ** exponent);

/**
 * Reads three tokens from `bytes[startOffset]` into `coordinates[startIndex]`, and returns the
 * offset after them. A token that is not a decimal number, with a period or a comma, gives NaN.
 */
export function readVertex(
  bytes: Uint8Array,
  startOffset: number,
  coordinates: Float32Array,
  startIndex: number,
): number {
  let offset = startOffset;
  for (let axis = 0; axis < 3; axis++) {
    let firstByte = bytes[offset];
    while (firstByte <= SPACE) firstByte = bytes[++offset];
    let symbol = firstByte ^ ZERO;
    let sign = 1;
    if (symbol > 9 && (symbol === MINUS || symbol === PLUS)) {
      if (symbol === MINUS) sign = -1;
      symbol = bytes[++offset] ^ ZERO;
    }

    let hasDigits = symbol <= 9;
    let significand = 0;
    let decimalPlaces = 0;
    for (; symbol <= 9; symbol = bytes[++offset] ^ ZERO) significand = significand * 10 + symbol;
    if (symbol === PERIOD || symbol === COMMA) {
      const fractionOffset = offset + 1;
      while ((symbol = bytes[++offset] ^ ZERO) <= 9) significand = significand * 10 + symbol;
      decimalPlaces = offset - fractionOffset;
      hasDigits ||= decimalPlaces > 0;
    }

    if (symbol === LOWERCASE_E || symbol === UPPERCASE_E) {
      const signSymbol = bytes[offset + 1] ^ ZERO;
      if (signSymbol === PLUS || signSymbol === MINUS) offset++;
      const digitsOffset = offset + 1;
      let magnitude = 0;
      while ((symbol = bytes[++offset] ^ ZERO) <= 9) magnitude = magnitude * 10 + symbol;
      decimalPlaces += signSymbol === MINUS ? magnitude : -magnitude;
      hasDigits &&= offset > digitsOffset;
    }

    if (hasDigits && bytes[offset] <= SPACE) {
      // Dividing by an exact power of ten rounds as parseFloat does; multiplying by 1e-6 does not.
      const divisor = POWERS_OF_TEN[decimalPlaces] || 10 ** decimalPlaces;
      coordinates[startIndex + axis] = (sign * significand) / divisor;
      offset++;
    } else {
      coordinates[startIndex + axis] = NaN;
      while (bytes[offset] > SPACE) offset++;
    }
  }
  return offset;
}
