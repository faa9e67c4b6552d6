import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

/** How long the app may stay behind its own picker, share sheet or prompt without locking. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 5 * 60_000;

export interface LockState {
  isLocked: boolean;
  /** Whether to show the unlock prompt without a tap: once per launch or return to the app. */
  isPromptPending: boolean;
  handleAppStateChange(status: AppStateStatus, isLockEnabled: boolean): void;
  /** Android reports the app as in the background while `showDialog` shows a system dialog. */
  trackSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result>;
  /** Unlocks if `verifyOwner` resolves to true. */
  requestUnlock(verifyOwner: () => Promise<boolean>): Promise<void>;
}

export function createAppLockStore(isLockedAtLaunch: boolean): StoreApi<LockState> {
  let openDialogCount = 0;
  /** While the app is in the background, the time from which a return needs authentication. */
  let lockTimeMs = Infinity;

  return createStore<LockState>((set, get) => ({
    isLocked: isLockedAtLaunch,
    isPromptPending: isLockedAtLaunch,

    handleAppStateChange(status, isLockEnabled) {
      if (status === 'background' && isLockEnabled) {
        const timeoutMs = openDialogCount > 0 ? SYSTEM_DIALOG_TIMEOUT_MS : -Infinity;
        lockTimeMs = Math.min(lockTimeMs, Date.now() + timeoutMs);
      }
      const isLockDue = Date.now() >= lockTimeMs;
      if (isLockDue) set({ isLocked: true, isPromptPending: status === 'active' });
      if (status === 'active') lockTimeMs = Infinity;
    },

    async trackSystemDialog(showDialog) {
      openDialogCount++;
      try {
        return await showDialog();
      } finally {
        openDialogCount--;
      }
    },

    async requestUnlock(verifyOwner) {
      set({ isPromptPending: false });
      if (await get().trackSystemDialog(verifyOwner)) {
        lockTimeMs = Infinity;
        set({ isLocked: false, isPromptPending: false });
      }
    },
  }));
}
