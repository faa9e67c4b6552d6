import { type ByteStream, DataSet, type Element } from 'dicom-parser';

import { DICTIONARY } from './dictionary';
import { hasExplicitVr, readElementHeader, readSequenceItems } from './readElement';

const ITEM_TAG = 'xfffee000';
const SEQUENCE_DELIMITER_TAG = 'xfffee0dd';
const DICTIONARY_VRS = new Map<string, string>(
  Object.values(DICTIONARY).map(({ tag, vr }) => [tag, vr]),
);

/**
 * Collects the DICTIONARY attributes of a data set, one buffer at a time, up to PixelData. Other
 * elements are skipped by length, so their size and content do not matter. The two functional
 * group sequences can take megabytes, so their items are scanned like top-level elements.
 */
export class DataSetScanner {
  /** The top-level attributes: one data set per scanned buffer. */
  readonly dataSets: DataSet[] = [];
  /** For the one item of the shared sequence, the item of each of its functional groups. */
  readonly sharedGroups: DataSet[][] = [];
  /** For each frame, the item of each of its functional groups. */
  readonly frameGroups: DataSet[][] = [];
  /** Its dataOffset is relative to the file. */
  pixelData: Element | null = null;
  /** The file offset of the next element. */
  offset: number;

  /** Exporters mislabel the VR encoding, so the first element decides it. */
  private isExplicit: boolean | null = null;
  private skippedSequenceDepth = 0;
  /** The functional group sequence that was entered last. */
  private groupSequence = { items: this.frameGroups, endOffset: 0 };

  constructor(dataSetOffset: number) {
    this.offset = dataSetOffset;
  }

  /** Scans the whole elements of `stream`, which holds the file's bytes from `offset` on. */
  scanBuffer(stream: ByteStream): void {
    const bufferOffset = this.offset;
    const elements: DataSet['elements'] = {};
    this.isExplicit ??= hasExplicitVr(stream);
    try {
      while (!this.pixelData && stream.position < stream.byteArray.length) {
        const element = this.scanElement(stream, bufferOffset);
        if (element) {
          if (stream.position > stream.byteArray.length) break;
          const isInGroupSequence = this.offset < this.groupSequence.endOffset;
          if (isInGroupSequence) this.collectGroupElement(stream, element);
          else elements[element.tag] = element;
        }
        this.offset = bufferOffset + stream.position;
      }
    } catch {
      // dicom-parser throws when an element is cut off. `offset` still points to that element.
    }
    if (Object.keys(elements).length > 0) {
      this.dataSets.push(new DataSet(stream.byteArrayParser, stream.byteArray, elements));
    }
  }

  /** Advances past one element, or into it. Returns the element if it is to be collected. */
  private scanElement(stream: ByteStream, bufferOffset: number): Element | null {
    // The content of a private sequence can be implicit in an explicit file.
    const isExplicit = this.isExplicit === true && hasExplicitVr(stream);
    const header = readElementHeader(stream, isExplicit);
    const { tag, length, hadUndefinedLength } = header;
    const valueOffset = bufferOffset + header.dataOffset;
    const endOffset = hadUndefinedLength ? Infinity : valueOffset + length;

    if (this.skippedSequenceDepth > 0) {
      this.skipElement(stream, header);
    } else if (tag === DICTIONARY.PixelData.tag) {
      this.pixelData = { ...header, dataOffset: valueOffset };
    } else if (tag === DICTIONARY.SharedFunctionalGroupsSequence.tag) {
      this.groupSequence = { items: this.sharedGroups, endOffset };
    } else if (tag === DICTIONARY.PerFrameFunctionalGroupsSequence.tag) {
      this.groupSequence = { items: this.frameGroups, endOffset };
    } else if (tag === ITEM_TAG) {
      this.groupSequence.items.push([]);
    } else if (tag === SEQUENCE_DELIMITER_TAG) {
      this.groupSequence.endOffset = 0;
    } else if (DICTIONARY_VRS.get(tag) === 'SQ') {
      readSequenceItems(stream, header);
      return header;
    } else {
      this.skipElement(stream, header);
      if (DICTIONARY_VRS.has(tag) && !hadUndefinedLength) return header;
    }
    return null;
  }

  private skipElement(stream: ByteStream, { tag, length, hadUndefinedLength }: Element): void {
    if (tag === SEQUENCE_DELIMITER_TAG) this.skippedSequenceDepth--;
    else if (!hadUndefinedLength) stream.seek(length);
    else if (tag !== ITEM_TAG) this.skippedSequenceDepth++;
  }

  /** Some exporters put an attribute directly in the sequence's item, outside any functional group. */
  private collectGroupElement({ byteArrayParser, byteArray }: ByteStream, element: Element): void {
    const group =
      element.items?.[0]?.dataSet ??
      new DataSet(byteArrayParser, byteArray, { [element.tag]: element });
    const { items } = this.groupSequence;
    items[items.length - 1]?.push(group);
  }
}
