const SPACE = 0x20;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const PLUS = 0x2b;
const COMMA = 0x2c;
const MINUS = 0x2d;
const PERIOD = 0x2e;
const ZERO = 0x30;
const NINE = 0x39;
const LOWERCASE_E = 0x65;
const LOWERCASE_BIT = 0x20;

/** The character codes of a keyword, with LOWERCASE_BIT set. */
export type Keyword = readonly number[];

export function createKeyword(text: string): Keyword {
  return Array.from(text, (character) => character.charCodeAt(0) | LOWERCASE_BIT);
}

/**
 * Reads tokens directly from bytes, because decoding text and matching regular expressions are
 * slow on Hermes. Control characters count as whitespace. A read past the end gives undefined,
 * which fails every comparison, so no loop needs a bounds check.
 */
export class AsciiScanner {
  offset = 0;
  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Skips whitespace, then consumes `keyword`, in any case, if it comes next. */
  acceptKeyword(keyword: Keyword): boolean {
    const { bytes } = this;
    let { offset } = this;
    while (bytes[offset] <= SPACE) offset++;
    this.offset = offset;
    const { length } = keyword;
    for (let index = 0; index < length; index++) {
      if ((bytes[offset + index] | LOWERCASE_BIT) !== keyword[index]) return false;
    }
    this.offset = offset + length;
    return true;
  }

  skipTokens(tokenCount: number): void {
    const { bytes } = this;
    let { offset } = this;
    for (let index = 0; index < tokenCount; index++) {
      while (bytes[offset] <= SPACE) offset++;
      while (bytes[offset] > SPACE) offset++;
    }
    this.offset = offset;
  }

  skipToLineEnd(): void {
    const { bytes } = this;
    while (
      !this.isAtEnd() &&
      bytes[this.offset] !== LINE_FEED &&
      bytes[this.offset] !== CARRIAGE_RETURN
    ) {
      this.offset++;
    }
  }

  isAtEnd(): boolean {
    return this.offset >= this.bytes.length;
  }

  isBlankFrom(offset: number): boolean {
    return this.bytes.subarray(offset).every((byte) => byte <= SPACE);
  }

  /** Consumes a token. Returns NaN unless it is a decimal number, with a period or a comma. */
  readNumber(): number {
    const { bytes } = this;
    let { offset } = this;
    let byte = bytes[offset];
    while (byte <= SPACE) byte = bytes[++offset];

    let divisor = byte === MINUS ? -1 : 1;
    if (byte === MINUS || byte === PLUS) byte = bytes[++offset];
    let digitsOffset = offset;
    let digits = 0;
    while (byte >= ZERO && byte <= NINE) {
      digits = digits * 10 + (byte - ZERO);
      byte = bytes[++offset];
    }
    if (byte === PERIOD || byte === COMMA) {
      digitsOffset++;
      byte = bytes[++offset];
      while (byte >= ZERO && byte <= NINE) {
        digits = digits * 10 + (byte - ZERO);
        divisor *= 10;
        byte = bytes[++offset];
      }
    }
    let value = offset > digitsOffset ? digits / divisor : NaN;

    if ((byte | LOWERCASE_BIT) === LOWERCASE_E) {
      byte = bytes[++offset];
      const exponentSign = byte === MINUS ? -1 : 1;
      if (byte === MINUS || byte === PLUS) byte = bytes[++offset];
      let exponent = byte >= ZERO && byte <= NINE ? 0 : NaN;
      while (byte >= ZERO && byte <= NINE) {
        exponent = exponent * 10 + (byte - ZERO);
        byte = bytes[++offset];
      }
      if (exponent !== 0) value *= 10 ** (exponentSign * exponent);
    }

    this.offset = offset;
    if (byte <= SPACE) return value;
    this.skipTokens(1);
    return NaN;
  }
}
