import type { LookupTable, PixelEncoding, Samples } from './pixelEncoding';
import { getStoredValue } from './storedFormat';
import { clampValue } from '../../math/clampValue';

/** Writes the pixels from `startIndex` up to `endIndex` in the stored format. */
type ConvertPixels = (startIndex: number, endIndex: number) => void;

/** Palettes that declare 8 bits per entry use either byte of a word, so the values decide. */
function reducePaletteTo8Bits(
  { firstInputWord, entries }: LookupTable,
  hasWideEntries: boolean,
): LookupTable {
  return { firstInputWord, entries: hasWideEntries ? entries.map((entry) => entry >> 8) : entries };
}

function getOutputTables({ colorModel, lookupTables }: PixelEncoding): LookupTable[] {
  if (colorModel !== 'palette') return lookupTables;
  const hasWideEntries = lookupTables.some(({ entries }) => entries.some((entry) => entry > 0xff));
  return lookupTables.map((table) => reducePaletteTo8Bits(table, hasWideEntries));
}

function createLookupConverter(
  input: Samples,
  output: Samples,
  encoding: PixelEncoding,
): ConvertPixels {
  const { bitsStored, highBit, isSigned } = encoding;
  const lowBit = highBit + 1 - bitsStored;
  const tables = getOutputTables(encoding);
  const channelCount = tables.length;
  return (startIndex, endIndex) =>
    tables.forEach(({ firstInputWord, entries }, channel) => {
      const firstInput = getStoredValue(firstInputWord, 16, isSigned);
      const lastEntryIndex = entries.length - 1;
      for (let index = startIndex; index < endIndex; index++) {
        const entryIndex =
          getStoredValue(input[index] >> lowBit, bitsStored, isSigned) - firstInput;
        output[index * channelCount + channel] =
          entries[entryIndex] ?? entries[clampValue(entryIndex, 0, lastEntryIndex)];
      }
    });
}

function createShiftConverter(
  input: Samples,
  output: Samples,
  encoding: PixelEncoding,
): ConvertPixels {
  const lowBit = encoding.highBit + 1 - encoding.bitsStored;
  return (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) output[index] = input[index] >> lowBit;
  };
}

function createSampleLocator(
  encoding: PixelEncoding,
): (pixelIndex: number, channel: number) => number {
  const pixelCount = encoding.columnCount * encoding.rowCount;
  if (encoding.colorModel === 'ybr422') {
    return (pixelIndex, channel) =>
      (pixelIndex >> 1) * 4 + (channel === 0 ? pixelIndex & 1 : channel + 1);
  }
  if (encoding.isPlanar) return (pixelIndex, channel) => channel * pixelCount + pixelIndex;
  return (pixelIndex, channel) => pixelIndex * 3 + channel;
}

function createColorConverter(
  input: Samples,
  output: Samples,
  encoding: PixelEncoding,
): ConvertPixels {
  const locateSample = createSampleLocator(encoding);
  const shift = Math.max(encoding.highBit - 7, 0);
  const isRgb = encoding.colorModel === 'rgb';
  const rgb = new Uint8ClampedArray(output.buffer);
  return (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const first = input[locateSample(index, 0)] >> shift;
      const second = input[locateSample(index, 1)] >> shift;
      const third = input[locateSample(index, 2)] >> shift;
      // The inverse of the YBR_FULL equations in DICOM PS3.3 C.7.6.3.1.2.
      rgb[index * 3] = isRgb ? first : first + 1.402 * (third - 128);
      rgb[index * 3 + 1] = isRgb
        ? second
        : first - 0.344136 * (second - 128) - 0.714136 * (third - 128);
      rgb[index * 3 + 2] = isRgb ? third : first + 1.772 * (second - 128);
    }
  };
}

export function createPixelConverter(
  input: Samples,
  output: Samples,
  encoding: PixelEncoding,
): ConvertPixels {
  if (encoding.lookupTables.length > 0) return createLookupConverter(input, output, encoding);
  if (encoding.colorModel === 'gray') return createShiftConverter(input, output, encoding);
  return createColorConverter(input, output, encoding);
}
