import { strToU8 } from 'fflate';

import { DICTIONARY, type Keyword } from '@/domain/dicom/header/dictionary';
import { concatenateBytes } from '@/domain/media/concatenateBytes';

/** A Uint8Array is written unchanged. An array of attributes is a sequence. */
type DicomValue = string | number | readonly number[] | Uint8Array | DicomAttributes[];

export type DicomAttributes = { [Key in Keyword]?: DicomValue };

interface DataSetEncoding {
  isImplicit: boolean;
  isBigEndian: boolean;
}

const ITEM_TAG = 'xfffee000';
const SEQUENCE_DELIMITER_TAG = 'xfffee0dd';
const UNDEFINED_LENGTH = 0xffffffff;
const LONG_VRS = ['OB', 'OW', 'SQ'];

export const EXPLICIT_LITTLE_ENDIAN: DataSetEncoding = { isImplicit: false, isBigEndian: false };

function encodeInteger(value: number, byteLength: number, encoding: DataSetEncoding): number[] {
  const bytes = Array.from({ length: byteLength }, (_, index) => (value >>> (8 * index)) & 0xff);
  return encoding.isBigEndian ? bytes.reverse() : bytes;
}

/** Items and delimiters have no `vr`. */
export function encodeElementHeader(
  { tag, vr }: { tag: string; vr?: string },
  length: number,
  encoding: DataSetEncoding,
): number[] {
  const tagBytes = [tag.slice(1, 5), tag.slice(5)].flatMap((part) =>
    encodeInteger(parseInt(part, 16), 2, encoding),
  );
  if (!vr || encoding.isImplicit) return [...tagBytes, ...encodeInteger(length, 4, encoding)];
  const lengthBytes = LONG_VRS.includes(vr)
    ? [0, 0, ...encodeInteger(length, 4, encoding)]
    : encodeInteger(length, 2, encoding);
  return [...tagBytes, ...strToU8(vr), ...lengthBytes];
}

function encodeElement(
  definition: { tag: string; vr?: string },
  value: ArrayLike<number>,
  encoding: DataSetEncoding,
): Uint8Array {
  const isText = /^(CS|DS|IS|LO|PN)$/.test(definition.vr ?? '');
  const padding = value.length % 2 === 0 ? [] : [isText ? 0x20 : 0];
  const header = encodeElementHeader(definition, value.length + padding.length, encoding);
  return concatenateBytes([header, value, padding]);
}

/** Encodes an element of undefined length: a sequence, or PixelData with its fragments. */
export function encodeItems(
  definition: { tag: string; vr: string },
  items: Uint8Array[],
  encoding: DataSetEncoding,
): Uint8Array {
  return concatenateBytes([
    encodeElementHeader(definition, UNDEFINED_LENGTH, encoding),
    ...items.map((item) => encodeElement({ tag: ITEM_TAG }, item, encoding)),
    encodeElementHeader({ tag: SEQUENCE_DELIMITER_TAG }, 0, encoding),
  ]);
}

function encodeAttribute(
  keyword: Keyword,
  value: DicomValue,
  encoding: DataSetEncoding,
): Uint8Array {
  const definition = DICTIONARY[keyword];
  if (value instanceof Uint8Array) return encodeElement(definition, value, encoding);
  if (definition.vr === 'SQ') {
    const items = (value as DicomAttributes[]).map((item) => encodeDicomDataSet(item, encoding));
    return encodeItems(definition, items, encoding);
  }
  const values = [value].flat();
  const isBinary = definition.vr === 'US' || definition.vr === 'OW';
  const bytes = isBinary
    ? values.flatMap((word) => encodeInteger(Number(word), 2, encoding))
    : strToU8(values.join('\\'));
  return encodeElement(definition, bytes, encoding);
}

export function encodeDicomDataSet(
  attributes: DicomAttributes,
  encoding: DataSetEncoding,
): Uint8Array {
  // DICTIONARY is in tag order, which a data set requires.
  const keywords = Object.keys(DICTIONARY) as Keyword[];
  return concatenateBytes(
    keywords.map((keyword) => {
      const value = attributes[keyword];
      return value === undefined ? [] : encodeAttribute(keyword, value, encoding);
    }),
  );
}
