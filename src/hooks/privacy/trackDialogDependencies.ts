import type { AppDependencies } from '@/interfaces/AppDependencies';
import type { LockState } from '@/stores/appLockStore';

/** Returns `dependencies` with each method that shows a system dialog reported to the app lock. */
export function trackDialogDependencies(
  dependencies: AppDependencies,
  trackSystemDialog: LockState['trackSystemDialog'],
): AppDependencies {
  const { filePicker, documentSharer, ownerAuthenticator } = dependencies;
  return {
    ...dependencies,
    filePicker: {
      pickFiles: () => trackSystemDialog(() => filePicker.pickFiles()),
      pickDirectory: () => trackSystemDialog(() => filePicker.pickDirectory()),
      pickWritableDirectory: () => trackSystemDialog(() => filePicker.pickWritableDirectory()),
    },
    documentSharer: {
      sharePdf: (pdfDocument) => trackSystemDialog(() => documentSharer.sharePdf(pdfDocument)),
      shareZip: (file) => trackSystemDialog(() => documentSharer.shareZip(file)),
    },
    ownerAuthenticator: {
      requestAuthentication: (promptMessage) =>
        trackSystemDialog(() => ownerAuthenticator.requestAuthentication(promptMessage)),
    },
  };
}
