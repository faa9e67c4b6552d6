import type { AppDependencies } from '@/interfaces/AppDependencies';
import type { AppLockState } from '@/stores/appLockStore';

/** Returns `dependencies` with each method that shows a system dialog reported to the app lock. */
export function trackDialogDependencies(
  dependencies: AppDependencies,
  trackSystemDialog: AppLockState['trackSystemDialog'],
): AppDependencies {
  const { filePicker, ownerAuthenticator } = dependencies;
  return {
    ...dependencies,
    filePicker: {
      pickFiles: () => trackSystemDialog(() => filePicker.pickFiles()),
      pickDirectory: () => trackSystemDialog(() => filePicker.pickDirectory()),
    },
    ownerAuthenticator: {
      requestAuthentication: (promptMessage) =>
        trackSystemDialog(() => ownerAuthenticator.requestAuthentication(promptMessage)),
    },
  };
}
