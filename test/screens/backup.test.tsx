import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { buildArchive, seedPatient } from '../builders/archives';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { FakeWritableDirectory } from '../fakes/FakeWritableDirectory';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from './support/renderApp';

let dependencies;
let patient;

beforeEach(async () => {
  dependencies = createFakeDependencies();
  ({ patient } = await seedPatient(dependencies, { chartNumber: '7' }));
});

describe('export patient', () => {
  beforeEach(async () => {
    await renderApp({ dependencies, href: `/patients/${patient.id}` });
    await pressButton('More actions');
    await pressButton('Export patient');
  });

  it('says first that the archive is not encrypted', async () => {
    expect(await screen.findByText(/not encrypted/)).toBeOnTheScreen();
    expect(dependencies.documentSharer.shareZip).not.toHaveBeenCalled();
  });

  it('shares an archive without files when they are switched off', async () => {
    let entryNames;
    dependencies.documentSharer.shareZip.mockImplementation(async ({ path }) => {
      entryNames = Object.keys(unzipSync(dependencies.fileStore.files.get(path)));
    });
    await pressControl('switch', 'Include files');
    await pressButton('Export');
    await waitFor(() => expect(entryNames).toEqual(['arcada.json']));
  });

  it('shows the cause of a failure', async () => {
    dependencies.fileStore.capacityBytes = 400;
    await pressButton('Export');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Not enough free space/);
  });
});

describe('back up all', () => {
  async function startBackup(pressStartButton = pressButton) {
    const directory = new FakeWritableDirectory(dependencies.fileStore);
    dependencies.filePicker.pickWritableDirectory.mockResolvedValue(directory);
    await renderApp({ dependencies, href: '/settings' });
    await pressStartButton('Back up all');
    await pressButton('Choose a folder');
  }

  it('shows the date of a complete backup', async () => {
    await startBackup();
    await pressButton('Done');
    expect(await screen.findByText(/^Last backup: /)).toBeOnTheScreen();
  });

  it('shows the summary of a backup that a double tap started', async () => {
    await startBackup(doubleTapButton);
    expect(await screen.findByText('1 patient backed up')).toBeOnTheScreen();
  });

  it('records no date when a patient fails', async () => {
    dependencies.fileStore.capacityBytes = 400;
    await startBackup();
    await pressButton('Done');
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function startRestore(archiveBytes) {
    const file = dependencies.fileStore.createPickedFile('Bruno.zip', archiveBytes);
    dependencies.filePicker.pickFiles.mockResolvedValue([file]);
    await renderApp({ dependencies, href: '/settings' });
    await pressButton('Restore');
    await pressButton('Choose archives');
  }

  it('asks for another chart number when it is in use', async () => {
    await startRestore((await buildArchive({ name: 'Bruno', chartNumber: '7' })).archiveBytes);
    await enterText('New chart number', ' 8 ');
    await pressButton('Restore patient');
    await screen.findByText('1 patient restored');
    expect(await dependencies.repository.findPatientByChartNumber('8')).toMatchObject({
      name: 'Bruno',
      chartNumber: '8',
    });
  });

  it('names a damaged archive', async () => {
    await startRestore((await buildArchive()).archiveBytes.subarray(0, 500));
    expect(await screen.findByRole('alert')).toHaveTextContent(/Damaged or incomplete/);
    expect(screen.getByText('Bruno.zip')).toBeOnTheScreen();
  });

  it('stops on Cancel', async () => {
    let resolveFreeBytes;
    const freeBytes = new Promise((resolve) => (resolveFreeBytes = resolve));
    jest.spyOn(dependencies.fileStore, 'getFreeBytes').mockReturnValue(freeBytes);
    await startRestore((await buildArchive()).archiveBytes);
    await pressButton('Cancel');
    await act(async () => resolveFreeBytes(1e9));
    await screen.findByText(/^Cancelled/);
    expect(await dependencies.repository.countPatients()).toBe(1);
  });
});
