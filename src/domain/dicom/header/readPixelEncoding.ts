import { Attributes } from './Attributes';
import type { Keyword } from './dictionary';
import { clampValue } from '../../math/clampValue';
import type { ColorModel, LookupTable, PixelEncoding } from '../pixels/pixelEncoding';
import { swapBytePairs } from '../pixels/swapBytePairs';
import { StudyError } from '../studyError';
import { assertFrameSide } from '../studyLimits';
import { TRANSFER_SYNTAX } from '../transferSyntax';

/** For three samples per pixel. A JPEG 2000 decoder converts YBR_RCT and YBR_ICT to RGB. */
const COLOR_MODELS = new Map<string, ColorModel>([
  ['RGB', 'rgb'],
  ['YBR_RCT', 'rgb'],
  ['YBR_ICT', 'rgb'],
  ['YBR_FULL', 'ybr'],
  ['YBR_FULL_422', 'ybr422'],
]);

const JPEG_2000_UIDS: string[] = [TRANSFER_SYNTAX.jpeg2000Lossless, TRANSFER_SYNTAX.jpeg2000];

const PALETTE_KEYWORDS: Keyword[] = [
  'RedPaletteColorLookupTableData',
  'GreenPaletteColorLookupTableData',
  'BluePaletteColorLookupTableData',
];

function readColorModel(attributes: Attributes): ColorModel {
  const interpretation = attributes.getString('PhotometricInterpretation');
  const samplesPerPixel = attributes.getUint16('SamplesPerPixel') || 1;
  if (samplesPerPixel === 1) return interpretation === 'PALETTE COLOR' ? 'palette' : 'gray';
  const colorModel = COLOR_MODELS.get(interpretation ?? 'RGB');
  if (samplesPerPixel === 3 && colorModel) return colorModel;
  throw new StudyError(
    'unsupported_pixel_format',
    `Unsupported PhotometricInterpretation ${interpretation} with SamplesPerPixel ${samplesPerPixel}`,
  );
}

function readLookupTable(
  attributes: Attributes,
  [descriptorKeyword, dataKeyword]: [Keyword, Keyword],
  isBigEndian: boolean,
): LookupTable {
  // A descriptor writes 65536 entries as 0.
  const entryCount = attributes.getUint16(descriptorKeyword, 0) || 0x10000;
  const bytes = new Uint8Array(attributes.getBytes(dataKeyword));
  if (bytes.length < entryCount) {
    throw new StudyError(
      'unsupported_pixel_format',
      `${dataKeyword} byteLength ${bytes.length} is less than entryCount ${entryCount}`,
    );
  }
  if (isBigEndian) swapBytePairs(bytes);
  const hasWordEntries = bytes.length >= entryCount * 2;
  return {
    firstInputWord: attributes.getUint16(descriptorKeyword, 1) ?? 0,
    entries: hasWordEntries
      ? new Uint16Array(bytes.buffer, 0, entryCount)
      : bytes.subarray(0, entryCount),
  };
}

function readLookupTables(
  attributes: Attributes,
  colorModel: ColorModel,
  isBigEndian: boolean,
): LookupTable[] {
  if (colorModel === 'palette') {
    return PALETTE_KEYWORDS.map((keyword) =>
      readLookupTable(attributes, ['RedPaletteColorLookupTableDescriptor', keyword], isBigEndian),
    );
  }
  const item = attributes.getFirstItem('ModalityLUTSequence');
  if (!item || colorModel !== 'gray') return [];
  return [readLookupTable(new Attributes([item]), ['LUTDescriptor', 'LUTData'], isBigEndian)];
}

export function readPixelEncoding(
  attributes: Attributes,
  transferSyntaxUid: string,
  pixelDataVr: string | undefined,
): PixelEncoding {
  const columnCount = attributes.getUint16('Columns');
  const rowCount = attributes.getUint16('Rows');
  const bitsAllocated = attributes.getUint16('BitsAllocated');
  if (!columnCount || !rowCount || !bitsAllocated) {
    throw new StudyError(
      'damaged_images',
      `Invalid Columns ${columnCount}, Rows ${rowCount} or BitsAllocated ${bitsAllocated}`,
    );
  }
  assertFrameSide(Math.max(columnCount, rowCount));
  if (bitsAllocated !== 8 && bitsAllocated !== 16) {
    throw new StudyError('unsupported_pixel_format', `Unsupported BitsAllocated ${bitsAllocated}`);
  }

  const isBigEndian = transferSyntaxUid === TRANSFER_SYNTAX.explicitBigEndian;
  const bitsStored = Math.min(attributes.getUint16('BitsStored') || bitsAllocated, bitsAllocated);
  const colorModel = readColorModel(attributes);
  const isSigned = attributes.getUint16('PixelRepresentation') === 1;
  // The JPEG 2000 codec clamps negative samples of up to 8 bits to 0.
  if (isSigned && bitsStored <= 8 && JPEG_2000_UIDS.includes(transferSyntaxUid)) {
    throw new StudyError(
      'unsupported_compression',
      `Signed JPEG 2000 with BitsStored ${bitsStored}`,
    );
  }
  return {
    transferSyntaxUid,
    columnCount,
    rowCount,
    colorModel,
    bitsAllocated,
    bitsStored,
    highBit: clampValue(attributes.getUint16('HighBit') ?? 0, bitsStored - 1, bitsAllocated - 1),
    isSigned,
    isInverted: attributes.getString('PhotometricInterpretation') === 'MONOCHROME1',
    isPlanar: attributes.getUint16('PlanarConfiguration') === 1,
    hasSwappedBytes: isBigEndian && (bitsAllocated === 16 || pixelDataVr === 'OW'),
    lookupTables: readLookupTables(attributes, colorModel, isBigEndian),
  };
}
