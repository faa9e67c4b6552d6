import { deflateSync, strToU8 } from 'fflate';

import { DICTIONARY } from '@/domain/dicom/header/dictionary';
import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import { concatenateBytes } from '@/domain/media/concatenateBytes';

import {
  type DicomAttributes,
  encodeDicomDataSet,
  encodeItems,
  EXPLICIT_LITTLE_ENDIAN,
} from './encodeDicomDataSet';

export type Pixels = Int16Array | Uint16Array | Uint8Array;

export interface DicomImageOptions {
  columnCount: number;
  rowCount: number;
  /** The samples of all frames. The array's type sets BitsAllocated and PixelRepresentation. */
  pixels: Pixels;
  /** Added to the defaults. An undefined value removes a default. */
  attributes?: DicomAttributes;
  transferSyntaxUid?: string;
  /** Compressed data, written instead of `pixels`. */
  fragments?: Uint8Array[];
}

const CT_IMAGE_STORAGE_UID = '1.2.840.10008.5.1.4.1.1.2';
const PREAMBLE = new Uint8Array(128);
const EMPTY_OFFSET_TABLE = new Uint8Array(0);

function encodePixels(pixels: Pixels, isBigEndian: boolean): Uint8Array {
  const bytes = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  return isBigEndian ? bytes.map((_, index) => bytes[index ^ 1]) : bytes;
}

function getDefaultAttributes({
  columnCount,
  rowCount,
  pixels,
  attributes,
}: DicomImageOptions): DicomAttributes {
  const samplesPerPixel = Number(attributes?.SamplesPerPixel ?? 1);
  const frameCount = pixels.length / (columnCount * rowCount * samplesPerPixel);
  const bitsAllocated = pixels.BYTES_PER_ELEMENT * 8;
  return {
    SpecificCharacterSet: 'ISO_IR 192',
    SOPClassUID: CT_IMAGE_STORAGE_UID,
    SOPInstanceUID: '2.25.1.1',
    Modality: 'CT',
    SeriesInstanceUID: '2.25.1',
    SamplesPerPixel: 1,
    PhotometricInterpretation: 'MONOCHROME2',
    NumberOfFrames: frameCount > 1 ? frameCount : undefined,
    Rows: rowCount,
    Columns: columnCount,
    BitsAllocated: bitsAllocated,
    BitsStored: bitsAllocated,
    HighBit: Number(attributes?.BitsStored ?? bitsAllocated) - 1,
    PixelRepresentation: pixels instanceof Int16Array ? 1 : 0,
  };
}

/** Encodes one DICOM file, by default an uncompressed CT image with no geometry and no patient. */
export function encodeDicomImage(options: DicomImageOptions): Uint8Array {
  const { fragments, transferSyntaxUid = TRANSFER_SYNTAX.explicitLittleEndian } = options;
  const encoding = {
    isImplicit: transferSyntaxUid === TRANSFER_SYNTAX.implicitLittleEndian,
    isBigEndian: transferSyntaxUid === TRANSFER_SYNTAX.explicitBigEndian,
  };
  const attributes: DicomAttributes = {
    ...getDefaultAttributes(options),
    PixelData: fragments ? undefined : encodePixels(options.pixels, encoding.isBigEndian),
    ...options.attributes,
  };
  const meta = {
    MediaStorageSOPClassUID: attributes.SOPClassUID,
    TransferSyntaxUID: transferSyntaxUid,
  };
  const dataSet = encodeDicomDataSet(attributes, encoding);
  const fragmentDefinition = { tag: DICTIONARY.PixelData.tag, vr: 'OB' };
  return concatenateBytes([
    PREAMBLE,
    strToU8('DICM'),
    encodeDicomDataSet(meta, EXPLICIT_LITTLE_ENDIAN),
    transferSyntaxUid === TRANSFER_SYNTAX.deflated ? deflateSync(dataSet) : dataSet,
    fragments ? encodeItems(fragmentDefinition, [EMPTY_OFFSET_TABLE, ...fragments], encoding) : [],
  ]);
}
