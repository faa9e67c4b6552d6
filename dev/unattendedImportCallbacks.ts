import type { ImportCallbacks } from '@/services/files/importTask';

/** For imports without a UI: ignores progress and confirms every question. */
export const UNATTENDED_IMPORT_CALLBACKS: ImportCallbacks = {
  onRecordsChange: () => {},
  onProgress: () => {},
  confirmLargeModel: async () => true,
  confirmIdentity: async () => true,
};
