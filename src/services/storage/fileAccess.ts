import type { FileStore, StoredFileReader, StoredFileWriter } from '@/interfaces/FileStore';

/** Opens `path`, runs `read`, and closes the file whether or not `read` succeeds. */
export async function withFileReader<Result>(
  fileStore: FileStore,
  path: string,
  read: (reader: StoredFileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStore.openReader(path);
  try {
    return await read(reader);
  } finally {
    await reader.close();
  }
}

/** Creates `path`, runs `write`, and closes the file whether or not `write` succeeds. */
export async function withFileWriter<Result>(
  fileStore: FileStore,
  path: string,
  write: (writer: StoredFileWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await fileStore.openWriter(path);
  try {
    return await write(writer);
  } finally {
    await writer.close();
  }
}
