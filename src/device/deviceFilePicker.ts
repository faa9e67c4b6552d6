import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type {
  FilePicker,
  PickedDirectory,
  PickedEntry,
  WritableDirectory,
} from '@/interfaces/FilePicker';

/** The codes of PickerCancelledException (Android) and FilePickingCancelledException (iOS). */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    kind: 'directory',
    name: directory.name,
    listEntries: async () => directory.list().map(toPickedEntry),
  };
}

function toPickedEntry(entry: Directory | File): PickedEntry {
  if (entry instanceof Directory) return toPickedDirectory(entry);
  return { kind: 'file', name: entry.name, sizeBytes: entry.size ?? 0, uri: entry.uri };
}

function toWritableDirectory(directory: Directory): WritableDirectory {
  return {
    createDirectory: async (name) => toWritableDirectory(directory.createDirectory(name)),
    async addFile({ path, fileName }) {
      // A content:// directory has no child paths, so a copy can only take the name of its source.
      const file = new File(Paths.document, path);
      file.rename(fileName);
      await file.copy(directory);
    },
    delete: async () => directory.delete(),
  };
}

async function showDirectoryPicker(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
      return null;
    throw error;
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ name, size, uri }) => ({
      kind: 'file',
      name,
      sizeBytes: size ?? 0,
      uri,
    }));
  },

  async pickDirectory() {
    const directory = await showDirectoryPicker();
    return directory && toPickedDirectory(directory);
  },

  async pickWritableDirectory() {
    const directory = await showDirectoryPicker();
    return directory && toWritableDirectory(directory);
  },
};
