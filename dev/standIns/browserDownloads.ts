import type { WritableDirectory } from '@/interfaces/FilePicker';
import type { OutgoingFile } from '@/interfaces/OutgoingFile';
import { withFileReader } from '@/services/storage/fileAccess';

import { browserFileStore } from './browserFileStore';

/** Downloads a copy held in memory, because the caller deletes `path` before the download ends. */
export async function downloadFile({ path, fileName }: OutgoingFile): Promise<void> {
  const bytes = await withFileReader(browserFileStore, path, (reader) =>
    reader.readBytes(0, reader.sizeBytes),
  );
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** The browser's download directory. It has no subdirectories, and nothing can be deleted from it. */
export const downloadDirectory: WritableDirectory = {
  createDirectory: async () => downloadDirectory,
  addFile: downloadFile,
  delete: async () => {},
};
