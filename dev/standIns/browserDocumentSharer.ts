import type { DocumentSharer } from '@/interfaces/DocumentSharer';

import { downloadFile } from './browserDownloads';

const PRINT_FRAME_ID = 'printFrame';

export const browserDocumentSharer: DocumentSharer = {
  /** Opens the browser's print dialog, which can save the markup as a PDF. */
  async sharePdf({ html, fileName }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  shareZip: downloadFile,
};
