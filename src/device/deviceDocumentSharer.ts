import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentSharer } from '@/interfaces/DocumentSharer';

import { getPrintCacheDirectory } from './printCache';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const deviceDocumentSharer: DocumentSharer = {
  async sharePdf({ html, fileName }) {
    // Without textZoom, Android applies the system font scale and the page overflows.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    // On Android the receiving app may read the file after shareAsync resolves. So each PDF has
    // its own directory, and stays there until FileStore.clearCache.
    const namedFile = new File(getPrintCacheDirectory(), randomUUID(), fileName);
    namedFile.parentDirectory.create({ intermediates: true });
    await new File(uri).move(namedFile);
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
  },
};
