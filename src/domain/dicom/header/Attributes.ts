import type { DataSet, Element } from 'dicom-parser';

import { DICTIONARY, type Keyword } from './dictionary';

/** Longer than any text value that the importer reads. */
export const MAX_TEXT_SIZE_BYTES = 1024;

/**
 * Looks attributes up in a list of data sets, where the first one with a value wins. An absent,
 * empty or malformed value is null or an empty array, never an error.
 */
export class Attributes {
  private readonly dataSets: readonly DataSet[];

  constructor(dataSets: readonly DataSet[]) {
    this.dataSets = dataSets;
  }

  getBytes(keyword: Keyword): Uint8Array {
    const match = this.findElement(keyword);
    if (!match) return new Uint8Array(0);
    const { dataOffset, length } = match.element;
    return match.dataSet.byteArray.subarray(dataOffset, dataOffset + length);
  }

  /** For ASCII values, such as codes and UIDs. */
  getString(keyword: Keyword): string | null {
    const match = this.findElement(keyword);
    if (!match || match.element.length > MAX_TEXT_SIZE_BYTES) return null;
    return match.dataSet.string(match.element.tag) || null;
  }

  /** For decimal and integer strings. Some exporters write their locale's decimal comma. */
  getNumbers(keyword: Keyword): number[] {
    const texts =
      this.getString(keyword)
        ?.replace(/,/g, '.')
        .match(/[^\\\s]+/g) ?? [];
    const values = texts.map(Number);
    // The values reach shaders as 32-bit floats.
    return values.every((value) => Number.isFinite(Math.fround(value))) ? values : [];
  }

  getNumber(keyword: Keyword): number | null {
    return this.getNumbers(keyword)[0] ?? null;
  }

  getUint16(keyword: Keyword, index = 0): number | null {
    const match = this.findElement(keyword);
    if (!match || match.element.length < (index + 1) * 2) return null;
    return match.dataSet.uint16(match.element.tag, index) ?? null;
  }

  getFirstItem(keyword: Keyword): DataSet | null {
    return this.findElement(keyword)?.element.items?.[0]?.dataSet ?? null;
  }

  private findElement(keyword: Keyword): { dataSet: DataSet; element: Element } | null {
    const { tag } = DICTIONARY[keyword];
    const dataSet = this.dataSets.find(({ elements }) => elements[tag]?.length > 0);
    return dataSet ? { dataSet, element: dataSet.elements[tag] } : null;
  }
}
