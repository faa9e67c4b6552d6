import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runWithScreenAwake } from './runWithScreenAwake';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** Both native modules keep the screen on while this set is not empty. */
const activeTags = new Set();
const isScreenAwake = () => activeTags.size > 0;

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

it('keeps the screen awake for a task that outlasts another', async () => {
  const isAwakeAfterOtherTask = await runWithScreenAwake(async () => {
    await runWithScreenAwake(async () => {});
    return isScreenAwake();
  });

  expect(isAwakeAfterOtherTask).toBe(true);
});

it.each(['resolve', 'reject'])('releases the screen after the task calls %s', async (method) => {
  await Promise.allSettled([runWithScreenAwake(() => Promise[method]())]);

  expect(isScreenAwake()).toBe(false);
});

it('returns the result of the task when both native calls reject', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('No current activity'));
  deactivateKeepAwake.mockRejectedValue(new Error('No current activity'));

  expect(await runWithScreenAwake(async () => 'result')).toBe('result');
});
