import type { FileChooser, Page } from '@playwright/test';

import { getButton } from './app';

async function openPicker(page: Page, menuItemName: string): Promise<FileChooser> {
  await getButton(page, 'Import file').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, menuItemName).tap();
  return fileChooser;
}

/** Starts an import from Patient detail. */
export async function importFiles(page: Page, files: { name: string; bytes: Uint8Array }[]) {
  const fileChooser = await openPicker(page, 'Choose files');
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Only the row of a ready file is a button. */
export function getReadyFileRow(page: Page, name: string) {
  return page.getByRole('button').filter({ hasText: name });
}

/** Waits until the file's import has finished, and opens its viewer. */
export async function openFile(page: Page, name: string) {
  await getReadyFileRow(page, name).tap({ timeout: 120_000 });
}

/** Returns the names of all files in the preview's FileStore. */
export function listStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const entries: (FileSystemDirectoryHandle | FileSystemFileHandle)[] = [
      await root.getDirectoryHandle('documents'),
    ];
    for (const entry of entries) {
      if (entry.kind === 'directory') for await (const child of entry.values()) entries.push(child);
    }
    return entries.filter(({ kind }) => kind === 'file').map(({ name }) => name);
  });
}
