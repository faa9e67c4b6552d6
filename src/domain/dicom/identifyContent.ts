import { strFromU8 } from 'fflate';

export type ContentType =
  'dicom' | 'zip' | 'unsupported_archive' | 'unsupported_volume_format' | 'unknown';

/** The NIfTI signature ends at this offset. */
export const CONTENT_PREFIX_SIZE_BYTES = 348;

/** A 128-byte preamble and "DICM". */
export const PART_10_PREFIX_SIZE_BYTES = 132;

/** Patterns over the first bytes, one character per byte. */
const SIGNATURES: [ContentType, RegExp][] = [
  // With no preamble, a file starts with the meta group, which names a standard UID,
  ['dicom', /^\x02\0[\0-\x10]\0[^]*1\.2\.840\.10008\./],
  // or with an element of group 0008, followed by a VR or a short length.
  ['dicom', /^\x08\0[\0-\x70]\0(?:UL|UI|CS|DA|[^]\0\0\0)/],
  // Java programs and office documents are zips too. Their first entry's name tells them apart.
  ['unknown', /^PK\x03\x04[^]{26}(?:META-INF\/|\[Content_Types]|_rels\/|docProps\/|mimetype)/],
  ['zip', /^PK(?:\x03\x04|\x05\x06|\x07\x08)/],
  // RAR, 7z and gzip.
  ['unsupported_archive', /^(?:Rar!\x1a\x07|7z\xbc\xaf\x27\x1c|\x1f\x8b\x08)/],
  // NRRD, MetaImage and NIfTI.
  ['unsupported_volume_format', /^(?:NRRD000|ObjectType = Image|[^]{344}n[+i]1\0)/],
];

export function hasPart10Prefix(firstBytes: Uint8Array): boolean {
  return strFromU8(firstBytes.subarray(128, PART_10_PREFIX_SIZE_BYTES), true) === 'DICM';
}

/** Identifies a file from its first CONTENT_PREFIX_SIZE_BYTES bytes. */
export function identifyContent(firstBytes: Uint8Array): ContentType {
  if (hasPart10Prefix(firstBytes)) return 'dicom';
  const text = strFromU8(firstBytes.subarray(0, CONTENT_PREFIX_SIZE_BYTES), true);
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';
}
