import {
  type ByteStream,
  type Element,
  readDicomElementExplicit,
  readDicomElementImplicit,
  readSequenceItemsExplicit,
  readSequenceItemsImplicit,
  readTag,
} from 'dicom-parser';

export const MAX_ELEMENT_HEADER_SIZE_BYTES = 12;

/** The group of items and delimiters, which never have a VR. */
const ITEM_GROUP = 0xfffe;
/** These VRs have a 32-bit length, and are newer than dicom-parser, which reads 16 bits. */
const VERY_LONG_VRS = new Set(['OV', 'SV', 'UV']);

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
  const untilTag = readTag(stream);
  stream.seek(-4);
  if (!isExplicit) return readDicomElementImplicit(stream, untilTag);
  const element = readDicomElementExplicit(stream, stream.warnings, untilTag);
  if (!VERY_LONG_VRS.has(element.vr ?? '')) return element;
  return { ...element, length: stream.readUint32(), dataOffset: stream.position };
}

/** Fills `sequence.items`. Throws if the sequence may continue past the end of the stream. */
export function readSequenceItems(stream: ByteStream, sequence: Element): void {
  if (sequence.vr === 'SQ') readSequenceItemsExplicit(stream, sequence, stream.warnings);
  else readSequenceItemsImplicit(stream, sequence);
  if (stream.position + MAX_ELEMENT_HEADER_SIZE_BYTES > stream.byteArray.length) {
    throw new RangeError(`Sequence ${sequence.tag} reaches the end of the buffer`);
  }
}
