import {
  CONTENT_PREFIX_SIZE_BYTES,
  type ContentType,
  identifyContent,
} from '../dicom/identifyContent';
import { detectStlFormat, STL_DETECTION_BYTES } from '../mesh/stl/detectStlFormat';

export type FileType = ContentType | 'stl';

export const CLASSIFICATION_SIZE_BYTES = Math.max(CONTENT_PREFIX_SIZE_BYTES, STL_DETECTION_BYTES);

const PROPRIETARY_VOLUME_NAME_PATTERN = /\.(vol|inv|xstd|bsb)$/i;

export function hasStlExtension(name: string): boolean {
  return /\.stl$/i.test(name);
}

/** `path` is a name, or names joined by "/". */
export function isMacOsMetadata(path: string): boolean {
  return /(^|\/)(__MACOSX(\/|$)|\._)/.test(path);
}

/**
 * Classifies a file by its first CLASSIFICATION_SIZE_BYTES bytes. If they match no format, `name`
 * selects the error that the user sees.
 */
export function classifyFile(
  { name, sizeBytes }: { name: string; sizeBytes: number },
  firstBytes: Uint8Array,
): FileType {
  const contentType = identifyContent(firstBytes);
  if (contentType !== 'unknown') return contentType;
  if (detectStlFormat(firstBytes, sizeBytes) || hasStlExtension(name)) return 'stl';
  return PROPRIETARY_VOLUME_NAME_PATTERN.test(name) ? 'unsupported_volume_format' : 'unknown';
}
