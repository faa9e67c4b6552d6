import type { DicomFrame, DicomImage } from '../header/readDicomFile';

/** An image file of the export. */
export interface SourceImage extends DicomImage {
  originalPath: string;
  /** The file that the frames' ranges refer to: the original, or its inflated data set. */
  dataPath: string;
}

export interface SourceSlice {
  image: SourceImage;
  frame: DicomFrame;
}

export function hasPixels({ frame }: SourceSlice): boolean {
  return frame.ranges.length > 0;
}
