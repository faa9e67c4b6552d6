import type { HuffmanTable } from './huffmanTables';

/**
 * Fills `output` with the differences, modulo 65536, that are coded from `startOffset` on
 * (ITU-T T.81, H.1.2.2). Samples use `tables` in rotation. Returns the offset of the next marker.
 *
 * The bit reader is inline because a function call per sample doubles the time on Hermes.
 */
export function decodeDifferences(
  bytes: Uint8Array,
  startOffset: number,
  tables: HuffmanTable[],
  output: Uint16Array,
): number {
  const tableCount = tables.length;
  const sampleCount = output.length;
  let offset = startOffset;
  let bitBuffer = 0;
  let bitCount = 0;
  let paddingBitCount = 0;
  // The number of difference bits that follow the code just read, or 0 before a code.
  let category = 0;
  let table = tables[0];

  for (let index = 0; index < sampleCount;) {
    while (bitCount < 24) {
      const byte = bytes[offset];
      // FF 00 is a data byte. A marker or the end of the input is not consumed.
      if (byte < 0xff) offset++;
      else if (bytes[offset + 1] === 0) offset += 2;
      else paddingBitCount += 8;
      bitBuffer = (bitBuffer << 8) | byte;
      bitCount += 8;
    }

    if (category === 0) {
      if (tableCount > 1) table = tables[index % tableCount];
      const entry = table[(bitBuffer >> (bitCount - 16)) & 0xffff];
      if (entry === 0) throw new Error(`Invalid Huffman code before offset ${offset}`);
      bitCount -= entry >> 8;
      category = entry & 0xff;
    }

    if (category === 16) {
      output[index] = 32768;
    } else if (category > bitCount) {
      continue;
    } else if (category > 0) {
      bitCount -= category;
      const mask = (1 << category) - 1;
      const bits = (bitBuffer >> bitCount) & mask;
      // A leading 0 bit means a negative difference.
      output[index] = bits > mask >> 1 ? bits : bits - mask;
    }
    category = 0;
    index++;
  }

  if (paddingBitCount > bitCount) throw new Error(`The scan ends early, at offset ${offset}`);
  // Some encoders pad the scan with zeros.
  while (bytes[offset] === 0) offset++;
  if (bytes[offset] < 0xff)
    throw new Error(`The scan continues past its last sample, at offset ${offset}`);
  return offset;
}
