import { createAppLockStore, SYSTEM_DIALOG_TIMEOUT_MS } from './appLockStore';

function emitAppStates(store, statuses, isLockEnabled = true) {
  for (const status of statuses) store.getState().handleAppStateChange(status, isLockEnabled);
}

/** Follows Android's order: the dialog's result arrives before the app is active again. */
async function showSystemDialog(store, durationMs) {
  await store.getState().trackSystemDialog(async () => {
    emitAppStates(store, ['background']);
    jest.advanceTimersByTime(durationMs);
  });
  emitAppStates(store, ['active']);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('appLockStore', () => {
  it('locks without a prompt on entering the background', () => {
    const store = createAppLockStore(false);
    emitAppStates(store, ['inactive', 'background']);
    expect(store.getState()).toMatchObject({ isLocked: true, isPromptPending: false });
  });

  it('prompts on return from the background', () => {
    const store = createAppLockStore(false);
    emitAppStates(store, ['background', 'active']);
    expect(store.getState()).toMatchObject({ isLocked: true, isPromptPending: true });
  });

  it('stays unlocked when the lock is disabled', () => {
    const store = createAppLockStore(false);
    emitAppStates(store, ['background', 'active'], false);
    expect(store.getState().isLocked).toBe(false);
  });

  it('stays unlocked when the app is only inactive', () => {
    const store = createAppLockStore(false);
    emitAppStates(store, ['inactive', 'active']);
    expect(store.getState().isLocked).toBe(false);
  });

  it('stays unlocked behind a system dialog', async () => {
    const store = createAppLockStore(false);
    await showSystemDialog(store, SYSTEM_DIALOG_TIMEOUT_MS - 1);
    expect(store.getState().isLocked).toBe(false);
  });

  it('locks when a system dialog stays open until the timeout', async () => {
    const store = createAppLockStore(false);
    await showSystemDialog(store, SYSTEM_DIALOG_TIMEOUT_MS);
    expect(store.getState().isLocked).toBe(true);
  });

  it.each([true, false])('does not prompt again after a prompt resolves to %s', async (isOwner) => {
    const store = createAppLockStore(true);
    await store.getState().requestUnlock(async () => {
      emitAppStates(store, ['background']);
      return isOwner;
    });
    emitAppStates(store, ['active']);
    expect(store.getState()).toMatchObject({ isLocked: !isOwner, isPromptPending: false });
  });
});
