import type { PickedDirectory, PickedEntry } from '@/interfaces/FilePicker';

import { encodeDicomSeries } from '../../dev/encoders/encodeDicomSeries';
import { encodeBinaryStl } from '../../dev/encoders/encodeStl';
import type { FakeFileStore } from '../fakes/FakeFileStore';

export const TRIANGLE_STL = encodeBinaryStl([0, 0, 0, 10, 0, 0, 0, 10, 0]);
export const TEXT_FILE = new TextEncoder().encode('Call the laboratory on Monday.\n'.repeat(10));

/** Returns the slices of one small CT series. */
export function buildPickedSlices(fileStore: FakeFileStore, sliceCount: number, attributes = {}) {
  return encodeDicomSeries({
    columnCount: 4,
    rowCount: 4,
    sliceCount,
    spacingMm: [1, 1, 1],
    getPixels: (sliceIndex) => new Int16Array(16).fill(sliceIndex),
    getAttributes: () => attributes,
  }).map((bytes, sliceIndex) => fileStore.createPickedFile(`IM${sliceIndex}`, bytes));
}

export function buildPickedDirectory(name: string, entries: PickedEntry[]): PickedDirectory {
  return { kind: 'directory', name, listEntries: async () => entries };
}
