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

/** On Android, reading one file's size blocks JavaScript for two content provider queries. */
const ENTRIES_PER_YIELD = 16;

/** A content URI ends in a document id, which for a top-level entry is "<volume>:<name>". */
function getEntryName({ uri, name }: Directory | File): string {
  return uri.startsWith('content:') ? name.slice(name.indexOf(':') + 1) : name;
}

async function listEntries(directory: Directory): Promise<PickedEntry[]> {
  const entries: PickedEntry[] = [];
  for (const entry of directory.list()) {
    entries.push(toPickedEntry(entry));
    if (entries.length % ENTRIES_PER_YIELD === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return entries;
}

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    kind: 'directory',
    name: getEntryName(directory),
    listEntries: () => listEntries(directory),
  };
}

function toPickedEntry(entry: Directory | File): PickedEntry {
  if (entry instanceof Directory) return toPickedDirectory(entry);
  return { kind: 'file', name: getEntryName(entry), sizeBytes: entry.size ?? 0, uri: entry.uri };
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
