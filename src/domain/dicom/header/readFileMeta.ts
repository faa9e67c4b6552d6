import { ByteStream, littleEndianByteArrayParser, readFixedString } from 'dicom-parser';

import { DICTIONARY } from './dictionary';
import { MAX_ELEMENT_HEADER_SIZE_BYTES, hasExplicitVr, readElementHeader } from './readElement';
import type { ByteSource } from '../../media/byteSource';
import { hasPart10Prefix, PART_10_PREFIX_SIZE_BYTES } from '../identifyContent';
import { TRANSFER_SYNTAX } from '../transferSyntax';

const MAX_FILE_META_SIZE_BYTES = 4096;
const FILE_META_GROUP = 0x0002;

export interface FileMeta {
  transferSyntaxUid: string;
  sopClassUid: string | null;
  dataSetOffset: number;
}

/** Reads the preamble and group 0002, either of which may be absent. */
export async function readFileMeta(source: ByteSource): Promise<FileMeta> {
  const bytes = await source.readBytes(0, MAX_FILE_META_SIZE_BYTES);
  const stream = new ByteStream(littleEndianByteArrayParser, bytes, 0);
  if (hasPart10Prefix(bytes)) stream.seek(PART_10_PREFIX_SIZE_BYTES);

  const values = new Map<string, string>();
  while (
    stream.position + MAX_ELEMENT_HEADER_SIZE_BYTES <= bytes.length &&
    littleEndianByteArrayParser.readUint16(bytes, stream.position) === FILE_META_GROUP
  ) {
    const { tag, dataOffset, length } = readElementHeader(stream, hasExplicitVr(stream));
    stream.seek(length);
    if (stream.position > bytes.length) break;
    values.set(tag, readFixedString(bytes, dataOffset, length).trim());
  }
  return {
    transferSyntaxUid:
      values.get(DICTIONARY.TransferSyntaxUID.tag) || TRANSFER_SYNTAX.implicitLittleEndian,
    sopClassUid: values.get(DICTIONARY.MediaStorageSOPClassUID.tag) || null,
    dataSetOffset: stream.position,
  };
}
