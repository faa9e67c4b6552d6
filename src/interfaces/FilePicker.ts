import type { OutgoingFile } from './OutgoingFile';

/** A file outside the app's storage. It is readable only after FileStore.copyPickedFile. */
export interface PickedFile {
  kind: 'file';
  name: string;
  /** As reported by the file's provider; 0 when it reports none. */
  sizeBytes: number;
  uri: string;
}

export interface PickedDirectory {
  kind: 'directory';
  name: string;
  listEntries(): Promise<PickedEntry[]>;
}

export type PickedEntry = PickedFile | PickedDirectory;

/** A directory outside the app's storage. No method replaces an existing entry. */
export interface WritableDirectory {
  createDirectory(name: string): Promise<WritableDirectory>;
  addFile(file: OutgoingFile): Promise<void>;
  /** Deletes the directory with its content. */
  delete(): Promise<void>;
}

export interface FilePicker {
  /** Returns no files when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Returns null when the user cancels. */
  pickWritableDirectory(): Promise<WritableDirectory | null>;
}
