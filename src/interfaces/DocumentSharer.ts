import type { OutgoingFile } from './OutgoingFile';

export interface PdfDocument {
  /** A complete page that refers to no other resource. */
  html: string;
  /** The name that the recipient sees, from createFileName. */
  fileName: string;
}

/** Opens the system share sheet. Each method also resolves when the user cancels. */
export interface DocumentSharer {
  /** Renders `html` on A4 paper. */
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
  shareZip(file: OutgoingFile): Promise<void>;
}
