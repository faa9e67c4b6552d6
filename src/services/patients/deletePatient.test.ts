import { deletePatient } from './deletePatient';
import { createImportFixture } from '../../../test/fakes/createImportFixture';

describe('deletePatient', () => {
  it('deletes the cached copies of shared PDFs', async () => {
    const { context, fileStore, patient } = await createImportFixture();
    jest.spyOn(fileStore, 'deleteCachedPdfs');
    await deletePatient(context, patient.id);

    expect(fileStore.deleteCachedPdfs).toHaveBeenCalled();
  });

  it('resolves when the cached PDFs cannot be deleted', async () => {
    const { context, fileStore, patient } = await createImportFixture();
    jest.spyOn(fileStore, 'deleteCachedPdfs').mockRejectedValue(new Error('EACCES'));

    await expect(deletePatient(context, patient.id)).resolves.toBeUndefined();
  });
});
