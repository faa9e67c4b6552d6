const CRC_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = remainder & 1 ? CRC_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** Extends `previousCrc32` over `bytes`. The CRC-32 of no bytes is 0. */
export function updateCrc32(previousCrc32: number, bytes: Uint8Array): number {
  let remainder = ~previousCrc32;
  for (let index = 0, length = bytes.length; index < length; index++) {
    remainder = CRC_TABLE[(remainder ^ bytes[index]) & 0xff] ^ (remainder >>> 8);
  }
  return ~remainder >>> 0;
}
