const CRC_POLYNOMIAL = 0xedb88320;

function shiftRemainder(remainder: number, bitCount: number): number {
  let result = remainder;
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
    result = result & 1 ? CRC_POLYNOMIAL ^ (result >>> 1) : result >>> 1;
  }
  return result;
}

/** Maps the 16 bits at `bitOffset` of a word to their share of the remainder after 32 shifts. */
function createHalfWordTable(bitOffset: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let bit = 1; bit < table.length; bit *= 2) {
    // A CRC is linear, so an entry is the XOR of the entries for its bits.
    const bitRemainder = shiftRemainder(bit << bitOffset, 32);
    for (let index = 0; index < bit; index++) table[bit + index] = table[index] ^ bitRemainder;
  }
  return table;
}

/** Built on first use, to keep them out of the launch. */
let halfWordTables: Int32Array[] | undefined;

/** Extends `previousCrc32` over `bytes`. The CRC-32 of no bytes is 0. */
export function updateCrc32(previousCrc32: number, bytes: Uint8Array): number {
  halfWordTables ??= [createHalfWordTable(0), createHalfWordTable(16)];
  const [lowTable, highTable] = halfWordTables;
  // An Int32Array needs a byteOffset that is a multiple of 4, so the words are copied.
  const words = new Int32Array(bytes.length >>> 2);
  new Uint8Array(words.buffer).set(bytes.subarray(0, words.byteLength));

  let remainder = ~previousCrc32;
  for (let index = 0, wordCount = words.length; index < wordCount; index++) {
    remainder ^= words[index];
    remainder = lowTable[remainder & 0xffff] ^ highTable[remainder >>> 16];
  }
  for (let index = words.byteLength; index < bytes.length; index++) {
    remainder = shiftRemainder(remainder ^ bytes[index], 8);
  }
  return ~remainder >>> 0;
}
