import type { RecordBatch } from '@/interfaces/Repository';

import { recoverStorage } from './recoverStorage';
import { buildArchive, restoreArchiveBytes } from '../../../test/builders/archives';
import { TRIANGLE_STL } from '../../../test/builders/importFiles';
import { buildMediaFile } from '../../../test/builders/records';
import { createImportFixture } from '../../../test/fakes/createImportFixture';

let context, repository, fileStore, importEntries, readyFile, importingFile;

beforeEach(async () => {
  const fixture = await createImportFixture();
  ({ context, importEntries } = fixture);
  ({ repository, fileStore } = context);
  readyFile = buildMediaFile(fixture.patient.id);
  importingFile = buildMediaFile(fixture.patient.id, { status: 'importing' });
  await repository.saveRecords({ mediaFiles: [readyFile, importingFile] });
  [readyFile.path, importingFile.path, 'media/orphan', 'staging/a'].forEach(addStoredFile);
});

function addStoredFile(directory) {
  fileStore.files.set(`${directory}/mesh.bin`, new Uint8Array(1));
}

function importModel() {
  return importEntries([fileStore.createPickedFile('scan.stl', TRIANGLE_STL)]);
}

describe('recoverStorage', () => {
  it('marks an importing record as failed', async () => {
    await recoverStorage(context);

    expect(await repository.listAllMediaFiles()).toEqual([
      readyFile,
      { ...importingFile, status: 'failed', error: 'interrupted' },
    ]);
  });

  it.each([0, 1200])(
    'keeps only the files of ready records among %d more orphans',
    async (count) => {
      for (let index = 0; index < count; index++) addStoredFile(`media/${index}`);
      await recoverStorage(context);

      expect([...fileStore.files.keys()]).toEqual([`${readyFile.path}/mesh.bin`]);
    },
  );

  it('clears the cache', async () => {
    await recoverStorage(context);

    expect(fileStore.cacheClearCount).toBe(1);
  });

  it('deletes no media file when the records cannot be read', async () => {
    jest.spyOn(repository, 'excludeReadyFileIds').mockRejectedValue(new Error('SQLITE_IOERR'));
    await recoverStorage(context);

    expect(await fileStore.listDirectory('media')).toHaveLength(3);
  });

  it('resolves when every step fails', async () => {
    jest.spyOn(repository, 'saveRecords').mockRejectedValue(new Error('SQLITE_FULL'));
    jest.spyOn(fileStore, 'deletePath').mockRejectedValue(new Error('EACCES'));
    jest.spyOn(fileStore, 'clearCache').mockRejectedValue(new Error('EACCES'));

    await expect(recoverStorage(context)).resolves.toBeUndefined();
  });

  it.each([
    ['an import', importModel],
    ['a restore', (archiveBytes) => restoreArchiveBytes(context, archiveBytes)],
  ])('delays the first write of %s until it ends', async (_description, startTask) => {
    const { archiveBytes } = await buildArchive();
    const copyPickedFile = jest.spyOn(fileStore, 'copyPickedFile');
    let task, earlyCopyCount;
    jest.spyOn(fileStore, 'listDirectory').mockImplementationOnce(async () => {
      task = startTask(archiveBytes);
      await new Promise(setImmediate);
      earlyCopyCount = copyPickedFile.mock.calls.length;
      return [];
    });

    await recoverStorage(context);
    await task;

    expect(earlyCopyCount).toBe(0);
    expect(copyPickedFile).toHaveBeenCalledTimes(1);
  });

  it('keeps a model whose import finishes as recovery starts', async () => {
    const saveRecords = repository.saveRecords.bind(repository);
    let recovery;
    jest.spyOn(repository, 'saveRecords').mockImplementation(async (batch: RecordBatch) => {
      if (batch.mediaFiles[0]?.status === 'ready') {
        recovery = recoverStorage(context);
        await new Promise(setImmediate);
      }
      return saveRecords(batch);
    });

    await importModel();
    await recovery;

    expect(await repository.listAllMediaFiles('ready')).toHaveLength(2);
  });

  it('does not cancel an import that starts after it', async () => {
    let completion;
    jest.spyOn(repository, 'listAllMediaFiles').mockImplementationOnce(async () => {
      completion = importModel();
      return [importingFile];
    });

    await recoverStorage(context);
    await completion;

    expect(await repository.listAllMediaFiles('ready')).toHaveLength(2);
  });
});
