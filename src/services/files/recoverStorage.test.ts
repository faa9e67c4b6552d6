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
    ['an import', () => importEntries([fileStore.createPickedFile('scan.stl', TRIANGLE_STL)])],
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
});
