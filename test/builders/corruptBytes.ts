import fc from 'fast-check';

/** Generates copies of `original` with a few bytes replaced, the end cut off, or both. */
export function corruptBytes(original: Uint8Array) {
  const replacement = fc.tuple(
    fc.nat(original.length - 1),
    fc.oneof(fc.nat(255), fc.constantFrom(0, 255)),
  );
  const length = fc.oneof(fc.constant(original.length), fc.nat(original.length));
  return fc
    .noBias(fc.tuple(fc.array(replacement, { maxLength: 4 }), length))
    .map(([replacements, byteLength]) => {
      const bytes = original.slice();
      for (const [index, byte] of replacements) bytes[index] = byte;
      return bytes.slice(0, byteLength);
    });
}
