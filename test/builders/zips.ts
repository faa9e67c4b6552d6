import { crc32, deflateRawSync } from 'node:zlib';

import { zipSync } from 'fflate';

/** The offset and size of fields in a central directory header. */
export const CENTRAL_FIELD = {
  flags: [8, 2],
  compressionMethod: [10, 2],
  crc32: [16, 4],
  sizeBytes: [24, 4],
} as const;

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const END_RECORD_SIZE_BYTES = 22;

/** Returns a copy of `zip` with one field of its first entry replaced. */
export function setCentralField(
  zip: Uint8Array,
  [offset, byteLength]: readonly number[],
  value: number,
) {
  const copy = Buffer.from(zip);
  copy.writeUIntLE(value, copy.indexOf(CENTRAL_HEADER_SIGNATURE) + offset, byteLength);
  return new Uint8Array(copy);
}

/** One deflated entry in stored blocks, as zlib writes at level 0 or for incompressible content. */
export function zipInStoredBlocks(content: Uint8Array) {
  let zip = zipSync({ a: new Uint8Array(deflateRawSync(content, { level: 0 })) }, { level: 0 });
  zip = setCentralField(zip, CENTRAL_FIELD.compressionMethod, 8);
  zip = setCentralField(zip, CENTRAL_FIELD.crc32, crc32(content));
  return setCentralField(zip, CENTRAL_FIELD.sizeBytes, content.length);
}

function encodeUint64s(...values: number[]) {
  return new Uint8Array(BigUint64Array.from(values, BigInt).buffer);
}

/** Moves the sizes, offsets and counts of a zip with one entry to zip64 records. */
export function convertToZip64(zip: Uint8Array) {
  const copy = Buffer.from(zip);
  const directoryOffset = copy.indexOf(CENTRAL_HEADER_SIGNATURE);
  const endOffset = copy.length - END_RECORD_SIZE_BYTES;
  const header = copy.subarray(directoryOffset, endOffset);
  const extraField = Buffer.concat([
    Uint8Array.of(1, 0, 24, 0),
    encodeUint64s(header.readUInt32LE(24), header.readUInt32LE(20), 0),
  ]);
  header.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(extraField.length, 30);

  const zip64EndRecord = [
    Buffer.from('PK\x06\x06'),
    encodeUint64s(44),
    new Uint8Array(12),
    encodeUint64s(1, 1, header.length + extraField.length, directoryOffset),
  ];
  const locator = [
    Buffer.from('PK\x06\x07\0\0\0\0'),
    encodeUint64s(endOffset + extraField.length),
    Uint8Array.of(1, 0, 0, 0),
  ];
  const endRecord = copy.subarray(endOffset).fill(0xff, 8, 20);
  return new Uint8Array(
    Buffer.concat([
      copy.subarray(0, endOffset),
      extraField,
      ...zip64EndRecord,
      ...locator,
      endRecord,
    ]),
  );
}
