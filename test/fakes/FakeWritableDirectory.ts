import type { PickedDirectory, WritableDirectory } from '@/interfaces/FilePicker';
import type { OutgoingFile } from '@/interfaces/OutgoingFile';

import type { FakeFileStore } from './FakeFileStore';

export class FakeWritableDirectory implements WritableDirectory {
  readonly files = new Map<string, Uint8Array>();
  readonly directories = new Map<string, FakeWritableDirectory>();

  constructor(
    private readonly sourceStore: FakeFileStore,
    private readonly removeFromParent = () => {},
  ) {}

  async createDirectory(name: string) {
    if (this.directories.has(name)) throw new Error(`Directory name ${name} already exists`);
    const directory = new FakeWritableDirectory(this.sourceStore, () =>
      this.directories.delete(name),
    );
    this.directories.set(name, directory);
    return directory;
  }

  async addFile({ path, fileName }: OutgoingFile) {
    if (this.files.has(fileName)) throw new Error(`fileName ${fileName} already exists`);
    this.files.set(fileName, this.sourceStore.files.get(path));
  }

  async delete() {
    this.removeFromParent();
  }

  /** Returns this directory as the picker on the device of `fileStore` would. */
  toPickedDirectory(fileStore: FakeFileStore, name = 'Backups'): PickedDirectory {
    return {
      kind: 'directory',
      name,
      listEntries: async () => [
        ...[...this.directories].map(([key, child]) => child.toPickedDirectory(fileStore, key)),
        ...[...this.files].map(([key, bytes]) => fileStore.createPickedFile(key, bytes)),
      ],
    };
  }
}
