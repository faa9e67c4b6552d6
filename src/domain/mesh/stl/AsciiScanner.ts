import { readVertex } from './readVertex';

const SPACE = 0x20;
const LINE_ENDINGS = [0x0a, 0x0d];
const LOWERCASE_BIT = 0x20;

export interface Keyword {
  /** The character codes, without spaces and with LOWERCASE_BIT set. */
  letters: number[];
  firstLetter: number;
  lastLetter: number;
  length: number;
}

/** `text` has the usual spacing, as in "outer loop" and "endloop". Any other also matches. */
export function createKeyword(text: string): Keyword {
  const letters = Array.from(
    text.replace(' ', ''),
    (letter) => letter.charCodeAt(0) | LOWERCASE_BIT,
  );
  return {
    letters,
    firstLetter: letters[0],
    lastLetter: letters[letters.length - 1],
    length: text.length,
  };
}

/**
 * Reads tokens directly from bytes, because decoding text and matching regular expressions are
 * slow on Hermes. Control characters count as whitespace. A read past the end gives undefined,
 * which fails every comparison, so the loops need no bounds check.
 */
export class AsciiScanner {
  offset = 0;
  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Consumes `keyword`, in any case, if it follows the next whitespace. */
  acceptKeyword(keyword: Keyword): boolean {
    const { bytes } = this;
    let offset = this.offset - 1;
    let byte: number;
    do byte = bytes[++offset];
    while (byte <= SPACE);
    if ((byte | LOWERCASE_BIT) !== keyword.firstLetter) return false;

    // With the usual spacing, the first and last letters identify a keyword.
    offset += keyword.length;
    if ((bytes[offset - 1] | LOWERCASE_BIT) !== keyword.lastLetter) {
      return this.acceptLetters(keyword.letters);
    }
    this.offset = offset;
    return true;
  }

  /** Consumes three tokens, and stores their values from `coordinates[startIndex]`. */
  readVertex(coordinates: Float32Array, startIndex: number): void {
    this.offset = readVertex(this.bytes, this.offset, coordinates, startIndex);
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
    while (!this.isAtEnd() && !LINE_ENDINGS.includes(this.bytes[this.offset])) this.offset++;
  }

  isAtEnd(): boolean {
    return this.offset >= this.bytes.length;
  }

  isBlankFrom(offset: number): boolean {
    return this.bytes.subarray(offset).every((byte) => byte <= SPACE);
  }

  private acceptLetters(letters: number[]): boolean {
    const { bytes } = this;
    let { offset } = this;
    for (const letter of letters) {
      while (bytes[offset] <= SPACE) offset++;
      if ((bytes[offset++] | LOWERCASE_BIT) !== letter) return false;
    }
    this.offset = offset;
    return true;
  }
}
