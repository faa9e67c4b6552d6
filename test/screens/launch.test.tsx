import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/interfaces/Repository';

import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { pressButton, renderApp } from './support/renderApp';

describe('launch', () => {
  it('1. shows an empty patient list after the disclaimer', async () => {
    await renderApp({ settings: { disclaimerAccepted: false } });
    await pressButton('I understand');

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  });

  it('renders no route before the disclaimer is accepted', async () => {
    await renderApp({ settings: { disclaimerAccepted: false } });

    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  });

  it('shows an error when accepting the disclaimer cannot be stored', async () => {
    const { settingsStorage } = await renderApp({ settings: { disclaimerAccepted: false } });
    jest.spyOn(settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('I understand');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not save this change/);
  });

  it('starts in the first supported device language', async () => {
    const dependencies = createFakeDependencies();
    dependencies.getDeviceLanguageCodes.mockReturnValue(['fr', 'pt']);
    await renderApp({ dependencies });

    expect(screen.getByText('Nenhum paciente ainda')).toBeOnTheScreen();
  });

  it('opens the database on retry after a failure', async () => {
    const dependencies = createFakeDependencies();
    dependencies.openRepository.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp({ dependencies });
    await pressButton('Try again');

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  });

  it('deletes no file when the database does not open', async () => {
    const dependencies = createFakeDependencies();
    dependencies.fileStore.files.set('media/a/mesh.bin', new Uint8Array(1));
    dependencies.openRepository.mockRejectedValue(new Error('SQLITE_CORRUPT'));
    await renderApp({ dependencies });

    expect(dependencies.fileStore.files.size).toBe(1);
  });

  it('queries the patient list before storage recovery reads a record or a directory', async () => {
    const dependencies = createFakeDependencies();
    const spies = [
      jest.spyOn(dependencies.repository, 'listPatients'),
      jest.spyOn(dependencies.repository, 'listAllMediaFiles'),
      jest.spyOn(dependencies.fileStore, 'listDirectory'),
    ];
    await renderApp({ dependencies });

    const [listOrder, ...recoveryOrders] = spies.map(({ mock }) => mock.invocationCallOrder[0]);
    expect(listOrder).toBeLessThan(Math.min(...recoveryOrders));
  });

  it('asks for an update when the database is from a newer version', async () => {
    const dependencies = createFakeDependencies();
    dependencies.openRepository.mockRejectedValue(new NewerDatabaseError(2, 1));
    await renderApp({ dependencies });

    expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
  });

  it('recovers from a rendering error through the error boundary', async () => {
    const consoleError = jest.mocked(console.error).mockImplementationOnce(() => {});
    const dependencies = createFakeDependencies();
    dependencies.getDeviceLanguageCodes.mockImplementation(() => {
      throw new Error('Locale service unavailable');
    });
    await renderApp({ dependencies });
    dependencies.getDeviceLanguageCodes.mockImplementation(() => ['en']);
    await pressButton('Try again');

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
    consoleError.mockClear();
  });

  it.each(['/unknown', '/patients/unknown'])('shows "Not found" at %s', async (href) => {
    await renderApp({ href });

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
