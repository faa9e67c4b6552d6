import { openServiceContext } from './openServiceContext';
import { buildMediaFile, buildPatient } from '../../test/builders/records';
import { createFakeServiceContext } from '../../test/fakes/createFakeServiceContext';

const patient = buildPatient();
const readyFile = buildMediaFile(patient.id);
const importingFile = buildMediaFile(patient.id, { status: 'importing' });
const READY_PATH = `${readyFile.path}/original.stl`;
const PATHS = [
  READY_PATH,
  `${importingFile.path}/mesh.bin`,
  'media/orphan/mesh.bin',
  'staging/a/b',
];

describe('openServiceContext', () => {
  let repository, fileStore, dependencies;
  beforeEach(async () => {
    dependencies = { ...createFakeServiceContext(), openRepository: async () => repository };
    ({ repository, fileStore } = dependencies);
    await repository.saveRecords({ patients: [patient], mediaFiles: [readyFile, importingFile] });
    for (const path of PATHS) fileStore.files.set(path, new Uint8Array(1));
  });

  it('marks an importing record as failed', async () => {
    await openServiceContext(dependencies);

    expect(await repository.listAllMediaFiles()).toEqual([
      readyFile,
      { ...importingFile, status: 'failed', error: 'interrupted' },
    ]);
  });

  it('keeps only the files of ready records', async () => {
    await openServiceContext(dependencies);

    expect([...fileStore.files.keys()]).toEqual([READY_PATH]);
  });

  it('clears the cache', async () => {
    await openServiceContext(dependencies);

    expect(fileStore.cacheClearCount).toBe(1);
  });

  it('deletes no file when the database does not open', async () => {
    jest.spyOn(dependencies, 'openRepository').mockRejectedValue(new Error('SQLITE_CORRUPT'));

    await expect(openServiceContext(dependencies)).rejects.toThrow('SQLITE_CORRUPT');
    expect([...fileStore.files.keys()]).toEqual(PATHS);
  });

  it('deletes no media file when the records cannot be read', async () => {
    jest.spyOn(repository, 'listReadyMediaPaths').mockRejectedValue(new Error('SQLITE_IOERR'));
    await openServiceContext(dependencies);

    expect(await fileStore.listDirectory('media')).toHaveLength(3);
  });

  it('resolves when every clean-up step fails', async () => {
    jest.spyOn(repository, 'saveRecords').mockRejectedValue(new Error('SQLITE_FULL'));
    jest.spyOn(fileStore, 'deletePath').mockRejectedValue(new Error('EACCES'));
    jest.spyOn(fileStore, 'clearCache').mockRejectedValue(new Error('EACCES'));

    expect((await openServiceContext(dependencies)).repository).toBe(repository);
  });
});
