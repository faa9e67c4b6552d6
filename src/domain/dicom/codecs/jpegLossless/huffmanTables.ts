/** Indexed by the next 16 bits of a scan. An entry is `codeLength << 8 | category`, or 0. */
export type HuffmanTable = Uint16Array;

const MAX_CODE_LENGTH = 16;
const MAX_CATEGORY = 16;

/** Reads the tables of a DHT segment into `tables`, by their destination index. */
export function readHuffmanTables(payload: Uint8Array, tables: HuffmanTable[]): void {
  for (let offset = 0; offset < payload.length;) {
    const table = new Uint16Array(2 ** MAX_CODE_LENGTH);
    let symbolOffset = offset + 1 + MAX_CODE_LENGTH;
    let entryIndex = 0;
    for (let codeLength = 1; codeLength <= MAX_CODE_LENGTH; codeLength++) {
      const entriesPerCode = 2 ** (MAX_CODE_LENGTH - codeLength);
      for (let codeCount = payload[offset + codeLength]; codeCount > 0; codeCount--) {
        const category = payload[symbolOffset++];
        if (category <= MAX_CATEGORY)
          table.fill((codeLength << 8) | category, entryIndex, entryIndex + entriesPerCode);
        entryIndex += entriesPerCode;
      }
    }
    tables[payload[offset]] = table;
    offset = symbolOffset;
  }
}
