import { dirname } from 'node:path/posix';

import { openSqliteRepository } from '@/database/openSqliteRepository';
import { recoverStorage } from '@/services/files/recoverStorage';
import type { ServiceContext } from '@/services/ServiceContext';

import { createFaultyContext, type FaultKind } from './createFaultyContext';
import { sqliteDisk } from './sqliteDisk';
import { createSequentialId } from '../fakes/createFakeServiceContext';
import { FakeFileStore } from '../fakes/FakeFileStore';

export const FAULT_KINDS: FaultKind[] = ['diskFull', 'sqliteFull', 'databaseError', 'kill'];

type TestContext = ServiceContext & { fileStore: FakeFileStore };

interface FaultScenario<Input> {
  /** Seeds an empty context, without faults. */
  prepare(context: TestContext): Promise<Input>;
  /** The operation under test. It may reject only when a fault was injected. */
  run(context: ServiceContext, input: Input): Promise<unknown>;
  /** Makes further assertions after the relaunch. */
  verify?(context: TestContext, input: Input): Promise<void>;
}

async function expectConsistentStorage({ repository, fileStore }: TestContext) {
  const mediaFiles = await repository.listAllMediaFiles();
  const readyPaths = mediaFiles.filter(({ status }) => status === 'ready').map(({ path }) => path);
  const storedDirectories = [...fileStore.files.keys()].map((path) => dirname(path));

  expect(mediaFiles.filter(({ status }) => status === 'importing')).toEqual([]);
  expect(new Set(storedDirectories)).toEqual(new Set(readyPaths));
  expect(await repository.getStorageUsedBytes()).toBe(fileStore.getUsedBytes());
}

/** Returns whether the scenario reached the write at `faultIndex`. */
async function runScenario<Input>(
  { prepare, run, verify }: FaultScenario<Input>,
  faultKind: FaultKind,
  faultIndex: number,
) {
  const connection = await sqliteDisk.createConnection();
  const repository = await openSqliteRepository(connection);
  const context = { repository, fileStore: new FakeFileStore(), createId: createSequentialId };
  const input = await prepare(context);
  const { faultyContext, hasFaulted } = createFaultyContext(context, faultKind, faultIndex);
  try {
    await run(faultyContext, input);
  } catch (error) {
    if (!hasFaulted()) throw error;
  }
  const isFaultReached = hasFaulted();
  sqliteDisk.freeSpace();

  if (faultKind !== 'kill') expect(context.fileStore.openHandleCount).toBe(0);
  // The space of a partial file must be freed at once, not at the next launch.
  if (faultKind === 'diskFull') await expectConsistentStorage(context);
  await recoverStorage(context);
  await expectConsistentStorage(context);
  await verify?.(context, input);
  await connection.closeAsync();
  return isFaultReached;
}

/**
 * Runs `scenario` once for each of its writes, with a fault at that write, and once without a fault.
 * After each run it relaunches, and asserts that the records and the stored files agree.
 */
export async function injectFaultAtEachWrite<Input>(
  faultKind: FaultKind,
  scenario: FaultScenario<Input>,
) {
  let faultIndex = 0;
  while (await runScenario(scenario, faultKind, faultIndex)) faultIndex++;
  expect(faultIndex).toBeGreaterThan(0);
}
