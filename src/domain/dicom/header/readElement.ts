import {
  type ByteStream,
  type Element,
  readSequenceItemsExplicit,
  readSequenceItemsImplicit,
  readTag,
} from 'dicom-parser';

export const MAX_ELEMENT_HEADER_SIZE_BYTES = 12;

/** The group of items and delimiters, which never have a VR. */
const ITEM_GROUP = 0xfffe;
/** Two reserved bytes and a 32-bit length follow these VRs. dicom-parser lacks OV, SV and UV. */
const LONG_VRS = new Set('OB OD OF OL OV OW SQ SV UC UN UR UT UV'.split(' '));
const UNDEFINED_LENGTH = 0xffffffff;

function isUppercaseLetter(byte: number): boolean {
  return byte >= 0x41 && byte <= 0x5a;
}

/** Returns whether a VR follows the tag at the stream's position. */
export function hasExplicitVr({ byteArray, byteArrayParser, position }: ByteStream): boolean {
  return (
    isUppercaseLetter(byteArray[position + 4]) &&
    isUppercaseLetter(byteArray[position + 5]) &&
    byteArrayParser.readUint16(byteArray, position) !== ITEM_GROUP
  );
}

/** Reads the tag, VR and length, and leaves the stream at the value. */
export function readElementHeader(stream: ByteStream, isExplicit: boolean): Element {
  const tag = readTag(stream);
  const vr = isExplicit ? stream.readFixedString(2) : undefined;
  const hasShortLength = vr !== undefined && !LONG_VRS.has(vr);
  if (isExplicit && !hasShortLength) stream.seek(2);
  const length = hasShortLength ? stream.readUint16() : stream.readUint32();
  const hadUndefinedLength = length === UNDEFINED_LENGTH;
  return { tag, vr, length, dataOffset: stream.position, hadUndefinedLength };
}

/** Fills `sequence.items`. Throws if the sequence may continue past the end of the stream. */
export function readSequenceItems(stream: ByteStream, sequence: Element): void {
  if (sequence.vr === 'SQ') readSequenceItemsExplicit(stream, sequence, stream.warnings);
  else readSequenceItemsImplicit(stream, sequence);
  if (stream.position + MAX_ELEMENT_HEADER_SIZE_BYTES > stream.byteArray.length) {
    throw new RangeError(`Sequence ${sequence.tag} reaches the end of the buffer`);
  }
}
