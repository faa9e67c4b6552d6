/** Converts 16-bit words between big and little endian, in place. */
export function swapBytePairs(bytes: Uint8Array): void {
  for (let index = 1, length = bytes.length; index < length; index += 2) {
    const byte = bytes[index];
    bytes[index] = bytes[index - 1];
    bytes[index - 1] = byte;
  }
}
