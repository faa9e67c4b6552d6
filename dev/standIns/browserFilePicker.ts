import type { FilePicker, PickedDirectory, PickedEntry } from '@/interfaces/FilePicker';

import { downloadDirectory } from './browserDownloads';
import { createPickedFile } from './pickedBlobs';

function showFileInput(attributes: {
  multiple?: boolean;
  webkitdirectory?: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Rebuilds the directory at `depth` from the relative paths of the `files` below it. */
function toPickedDirectory(files: File[], depth: number): PickedDirectory {
  const getSegments = (file: File): string[] => file.webkitRelativePath.split('/');

  async function listEntries(): Promise<PickedEntry[]> {
    const filesByChildName = new Map<string, File[]>();
    for (const file of files) {
      const childName = getSegments(file)[depth + 1];
      const childFiles = filesByChildName.get(childName) ?? [];
      childFiles.push(file);
      filesByChildName.set(childName, childFiles);
    }
    return [...filesByChildName].map(([name, childFiles]) => {
      const isFile = getSegments(childFiles[0]).length === depth + 2;
      return isFile
        ? createPickedFile(name, childFiles[0])
        : toPickedDirectory(childFiles, depth + 1);
    });
  }

  return { kind: 'directory', name: getSegments(files[0])[depth], listEntries };
}

export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const files = await showFileInput({ multiple: true });
    return files.map((file) => createPickedFile(file.name, file));
  },

  async pickDirectory() {
    const files = await showFileInput({ webkitdirectory: true });
    return files.length === 0 ? null : toPickedDirectory(files, 0);
  },

  pickWritableDirectory: async () => downloadDirectory,
};
