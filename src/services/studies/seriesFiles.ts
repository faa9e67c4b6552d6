export const MANIFEST_FILE_NAME = 'manifest.json';
/** The frames that cannot be read from their original files, one after another. */
export const FRAMES_FILE_NAME = 'frames.bin';

export function getOriginalFileName(fileIndex: number): string {
  return `original${fileIndex}.dcm`;
}
