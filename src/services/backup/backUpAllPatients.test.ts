import { strToU8 } from 'fflate';

import { TaskCancelledError } from '@/domain/task/progress';

import { backUpAllPatients } from './backUpAllPatients';
import { restoreArchives } from './restoreArchives';
import { readAllData, RESTORE_CALLBACKS, seedPatient } from '../../../test/builders/archives';
import { buildPatient } from '../../../test/builders/records';
import { createFakeServiceContext } from '../../../test/fakes/createFakeServiceContext';
import { FakeWritableDirectory } from '../../../test/fakes/FakeWritableDirectory';

/** Backs up two patients who have the same 100-character name, and advances the clock by a minute. */
async function createBackup() {
  const source = createFakeServiceContext();
  await seedPatient(source, { name: 'A'.repeat(100) });
  await seedPatient(source, { name: 'A'.repeat(100) });
  const directory = new FakeWritableDirectory(source.fileStore);
  await backUpAllPatients(source, directory, async () => {});
  jest.advanceTimersByTime(60_000);
  return { source, directory };
}

async function restoreDirectory(directory) {
  const target = createFakeServiceContext();
  const entries = [directory.toPickedDirectory(target.fileStore)];
  return { target, results: await restoreArchives(target, entries, RESTORE_CALLBACKS) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 2, 9, 30, 5) }));
afterEach(() => jest.useRealTimers());

describe('backUpAllPatients', () => {
  it('writes one archive per patient to a dated subdirectory', async () => {
    const { directory } = await createBackup();
    expect(directory.directories.get('Arcada-2026-03-02-093005').files.size).toBe(2);
  });

  it('writes more than 100 archives to subdirectories of 100', async () => {
    const source = createFakeServiceContext();
    await source.repository.saveRecords({
      patients: Array.from({ length: 201 }, () => buildPatient()),
    });
    const directory = new FakeWritableDirectory(source.fileStore);
    await backUpAllPatients(source, directory, async () => {});
    const { directories } = directory.directories.get('Arcada-2026-03-02-093005');
    expect([...directories].map(([name, { files }]) => [name, files.size])).toEqual([
      ['1-100', 100],
      ['101-200', 100],
      ['201-201', 1],
    ]);
  });

  it('continues with the other patients after one fails', async () => {
    const { source, directory } = await createBackup();
    jest.spyOn(source.fileStore, 'openReader').mockRejectedValueOnce(new Error('EIO'));
    const results = await backUpAllPatients(source, directory, async () => {});
    expect(results.map(({ outcome }) => outcome)).toEqual(['unexpected', 'saved']);
  });

  it('leaves the previous backup restorable when it fails midway', async () => {
    const { source, directory } = await createBackup();
    await backUpAllPatients(source, directory, async (fraction) => {
      if (fraction > 0.25) throw new Error('EIO');
    });
    const { target } = await restoreDirectory(directory);
    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it('removes only its own subdirectory when it is cancelled', async () => {
    const { source, directory } = await createBackup();
    await backUpAllPatients(source, directory, async (fraction) => {
      if (fraction > 0.5) throw new TaskCancelledError();
    });
    expect([...directory.directories.keys()]).toEqual(['Arcada-2026-03-02-093005']);
  });
});

describe('restoring a directory', () => {
  it('reports each patient once when it holds several backups', async () => {
    const { source, directory } = await createBackup();
    await backUpAllPatients(source, directory, async () => {});
    const { results } = await restoreDirectory(directory);
    expect(results.map(({ outcome }) => outcome)).toEqual(['restored', 'restored']);
  });

  it('ignores a file that is not an archive', async () => {
    const { directory } = await createBackup();
    directory.files.set('notes.txt', strToU8('Backups'));
    expect((await restoreDirectory(directory)).results).toHaveLength(2);
  });

  it('names the empty file that an interrupted copy leaves', async () => {
    const { directory } = await createBackup();
    directory.files.set('Partial.zip', new Uint8Array(0));
    expect((await restoreDirectory(directory)).results).toContainEqual({
      name: 'Partial.zip',
      outcome: 'damaged',
    });
  });
});
