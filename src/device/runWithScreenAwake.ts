import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export async function runWithScreenAwake<Result>(task: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // Both calls reject on Android when there is no current activity; `task` must not fail for that.
  await Promise.allSettled([activateKeepAwakeAsync(tag)]);
  try {
    return await task();
  } finally {
    await Promise.allSettled([deactivateKeepAwake(tag)]);
  }
}
