import { screen, waitFor } from '@testing-library/react-native';

import { SETTINGS_STORAGE_KEY } from '@/stores/settingsStore';

import { buildMediaFile, buildPatient } from '../builders/records';
import { enterText, pressButton, pressControl, renderApp } from './support/renderApp';

async function renderSettings(settings = {}) {
  const patient = buildPatient();
  const mediaFile = buildMediaFile(patient.id, { sizeBytes: 1_500_000 });
  const records = { patients: [patient], mediaFiles: [mediaFile] };
  const dependencies = await renderApp({ records, settings, href: '/settings' });
  dependencies.fileStore.files.set(`${mediaFile.path}/original.stl`, new Uint8Array(1_500_000));
  return dependencies;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'delete ');
  await pressButton('Delete everything');
}

describe('settings', () => {
  it('12. changes labels and the decimal separator on a switch to Spanish', async () => {
    await renderSettings();
    await screen.findByLabelText('Storage used: 1.5 MB');
    await pressControl('radio', 'Español');
    expect(await screen.findByLabelText('Espacio usado: 1,5 MB')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Pacientes' })).toBeOnTheScreen();
  });

  it('applies the appearance to native dialogs', async () => {
    const { setNativeAppearance } = await renderSettings();
    await pressControl('radio', 'Dark');
    await waitFor(() => expect(setNativeAppearance).toHaveBeenLastCalledWith('dark'));
  });

  it('stores the default Moyers probability', async () => {
    const { settingsStorage } = await renderSettings();
    await pressButton('Default Moyers probability: 75 %');
    await pressControl('radio', '90 %');
    await screen.findByRole('button', { name: 'Default Moyers probability: 90 %' });
    expect(JSON.parse(settingsStorage.items.get(SETTINGS_STORAGE_KEY)).defaultProbability).toBe(90);
  });

  it('shows an error when a change cannot be stored', async () => {
    const { settingsStorage } = await renderSettings();
    jest.spyOn(settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await pressControl('radio', 'Español');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not save this change/);
  });

  it('shows the disclaimer again', async () => {
    await renderSettings();
    await pressButton('Disclaimer');
    expect(await screen.findByText('For clinical support only')).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  it('requires the word of the current language', async () => {
    await renderSettings({ language: 'pt' });
    await pressButton('Excluir todos os dados');
    await enterText('Digite EXCLUIR para confirmar', 'DELETE');
    expect(screen.getByRole('button', { name: 'Excluir tudo' })).toBeDisabled();
  });

  it('removes records, files and settings', async () => {
    const { repository, fileStore, settingsStorage } = await renderSettings();
    await deleteAllData();
    await screen.findByRole('button', { name: 'I understand' });
    expect(await repository.countPatients()).toBe(0);
    expect(fileStore.files.size).toBe(0);
    expect(settingsStorage.items.size).toBe(0);
  });

  it('removes cached copies', async () => {
    const { fileStore } = await renderSettings();
    fileStore.cacheClearCount = 0;
    await deleteAllData();
    await screen.findByRole('button', { name: 'I understand' });
    expect(fileStore.cacheClearCount).toBe(1);
  });

  it('opens Patients after the disclaimer is accepted again', async () => {
    await renderSettings();
    await deleteAllData();
    await pressButton('I understand');
    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  });

  it('keeps the files when the records cannot be deleted', async () => {
    const { repository, fileStore } = await renderSettings();
    jest.spyOn(repository, 'deleteAllRecords').mockRejectedValue(new Error('SQLITE_IOERR'));
    await deleteAllData();
    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be deleted/);
    expect(fileStore.files.size).toBe(1);
  });
});
