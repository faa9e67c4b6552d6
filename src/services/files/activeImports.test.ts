import { cancelAllImports } from './activeImports';
import { deleteMediaFile } from './deleteMediaFile';
import {
  buildPickedDirectory,
  buildPickedSlices,
  TRIANGLE_STL,
} from '../../../test/builders/importFiles';
import { createImportFixture } from '../../../test/fakes/createImportFixture';
import { deletePatient } from '../patients/deletePatient';

describe('import cancellation', () => {
  let context, fileStore, patient, importEntries;
  beforeEach(async () => {
    ({ context, fileStore, patient, importEntries } = await createImportFixture());
  });

  const pickModel = (name = 'upper.stl') => fileStore.createPickedFile(name, TRIANGLE_STL);
  const pickDisc = () =>
    buildPickedDirectory('Disc', [pickModel(), ...buildPickedSlices(fileStore, 3)]);

  /** Resolves when the first import of `entries` reaches `expectedStage`. */
  function importUntilStage(entries, expectedStage) {
    return new Promise((resolve) => {
      const completion = importEntries(entries, {
        onProgress: (fileId, stage) => stage === expectedStage && resolve({ fileId, completion }),
      });
    });
  }

  async function expectEmptyStorage() {
    expect([...fileStore.files.keys()]).toEqual([]);
    expect(await context.repository.listAllMediaFiles()).toEqual([]);
  }

  it.each([
    ['copying', () => [pickModel()]],
    ['meshing', () => [pickModel()]],
    ['reading', () => buildPickedSlices(fileStore, 3)],
    ['storing', () => buildPickedSlices(fileStore, 3)],
  ])(
    'leaves no record and no file when the row is deleted while %s',
    async (stage, pickEntries) => {
      const { fileId } = await importUntilStage(pickEntries(), stage);
      await deleteMediaFile(context, fileId);

      await expectEmptyStorage();
    },
  );

  it('finishes the other imports of the selection', async () => {
    const entries = [pickModel('a.stl'), pickModel('b.stl')];
    const { fileId, completion } = await importUntilStage(entries, 'meshing');
    await deleteMediaFile(context, fileId);

    expect(await completion).toMatchObject([{ displayName: 'b.stl', status: 'ready' }]);
  });

  it('stops the imports of a patient who is deleted', async () => {
    const { completion } = await importUntilStage([pickDisc()], 'copying');
    await deletePatient(context, patient.id);
    await completion;

    await expectEmptyStorage();
  });

  it('stops the model imports that a directory starts during cancelAllImports', async () => {
    const { completion } = await importUntilStage([pickDisc()], 'listing');
    await cancelAllImports();
    await completion;

    await expectEmptyStorage();
  });

  it('does not wait for the answer to the identity question', async () => {
    const slices = buildPickedSlices(fileStore, 2, { PatientName: 'Lima^Rui' });
    await new Promise((resolve) =>
      importEntries(slices, { confirmIdentity: () => new Promise(() => resolve()) }),
    );
    await cancelAllImports();

    await expectEmptyStorage();
  });
});
