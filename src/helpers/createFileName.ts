/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_STEM_LENGTH = 60;

/** Joins the letters and digits of `parts` with hyphens. A long name is truncated at its end. */
export function createFileName(parts: string[], extension: string): string {
  const words =
    parts
      .join(' ')
      .normalize('NFC')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('');
  return `${stem}.${extension}`;
}
