import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentSharer } from '@/interfaces/DocumentSharer';

import { getPrintCacheDirectory } from './printCache';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function shareFile(file: File, fileName: string, mimeType: string): Promise<void> {
  // On Android the receiving app may read the file after shareAsync resolves. So each file has
  // its own directory, and stays there until FileStore.clearCache.
  const namedFile = new File(getPrintCacheDirectory(), randomUUID(), fileName);
  namedFile.parentDirectory.create({ intermediates: true });
  await file.move(namedFile);
  await shareAsync(namedFile.uri, { mimeType });
}

export const deviceDocumentSharer: DocumentSharer = {
  async sharePdf({ html, fileName }) {
    // Without textZoom, Android applies the system font scale and the page overflows.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    await shareFile(new File(uri), fileName, 'application/pdf');
  },

  shareZip: ({ path, fileName }) =>
    shareFile(new File(Paths.document, path), fileName, 'application/zip'),
};
