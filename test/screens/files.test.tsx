import { act, screen } from '@testing-library/react-native';

import {
  buildPickedDirectory,
  buildPickedSlices,
  TEXT_FILE,
  TRIANGLE_STL,
} from '../builders/importFiles';
import {
  buildAnalysisRecord,
  buildMeasurement,
  buildMediaFile,
  buildPatient,
} from '../builders/records';
import { emitAppState } from './support/appState';
import { enterText, pressButton, pressControl, renderApp } from './support/renderApp';

const patient = buildPatient({ name: 'Ana Souza', birthDate: '2012-10-01' });
const mediaFile = buildMediaFile(patient.id, { displayName: 'Upper.stl' });

async function renderFilesTab(records = {}, settings = {}) {
  const app = await renderApp({
    settings,
    records: { patients: [patient], ...records },
    href: `/patients/${patient.id}`,
  });
  await pressControl('tab', /^Files/);
  return app;
}

async function importFile({ filePicker, fileStore }, name, bytes) {
  filePicker.pickFiles.mockResolvedValueOnce([fileStore.createPickedFile(name, bytes)]);
  await pressButton('Import file');
  await pressButton('Choose files');
}

async function importStudy({ filePicker, fileStore }, attributes) {
  const directory = buildPickedDirectory('CBCT', buildPickedSlices(fileStore, 3, attributes));
  filePicker.pickDirectory.mockResolvedValueOnce(directory);
  await pressButton('Import file');
  await pressButton('Choose a folder');
}

/** Suspends the next copy, and returns a function that resumes it. */
function suspendCopy({ fileStore }) {
  let resume;
  const resumption = new Promise((resolve) => (resume = resolve));
  jest
    .spyOn(fileStore, 'copyPickedFile')
    .mockImplementationOnce((...args) => resumption.then(() => fileStore.copyPickedFile(...args)));
  return () => act(async () => resume());
}

describe('importing', () => {
  it('lists a model with the arch that its name suggests', async () => {
    await importFile(await renderFilesTab(), 'inferior.stl', TRIANGLE_STL);

    expect(await screen.findByText('STL model · Lower arch')).toBeOnTheScreen();
  });

  it('8. fails a renamed text file with its cause', async () => {
    await importFile(await renderFilesTab(), 'notes.stl', TEXT_FILE);

    expect(await screen.findByText('Could not read this model')).toBeOnTheScreen();
    expect(screen.getByText(/^The content of this file is not STL/)).toBeOnTheScreen();
  });

  it('removes the row of a cancelled import', async () => {
    const app = await renderFilesTab();
    const resumeCopy = suspendCopy(app);
    await importFile(app, 'scan.stl', TRIANGLE_STL);
    await screen.findByRole('progressbar', { name: 'Importing scan.stl' });
    await pressButton('Cancel import of scan.stl');
    await resumeCopy();

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  it('updates the row of an import that started before the user left and returned', async () => {
    const app = await renderFilesTab();
    const resumeCopy = suspendCopy(app);
    await importFile(app, 'scan.stl', TRIANGLE_STL);
    await pressButton('Back');
    await pressButton(/^Ana Souza/);
    await screen.findByText('Copying');
    await resumeCopy();

    expect(await screen.findByText('STL model')).toBeOnTheScreen();
  });

  it('continues after the app has been in the background and is unlocked', async () => {
    const app = await renderFilesTab({}, { isAppLockEnabled: true });
    const resumeCopy = suspendCopy(app);
    await importFile(app, 'scan.stl', TRIANGLE_STL);
    await screen.findByText('Copying');
    await emitAppState('background');
    await screen.findByText('Arcada is locked');
    await emitAppState('active');
    await resumeCopy();

    expect(await screen.findByText('STL model')).toBeOnTheScreen();
  });

  it('keeps the screen awake from before the first record until the file is ready', async () => {
    const app = await renderFilesTab();
    const snapshots = [];
    app.runWithScreenAwake.mockImplementation(async (task) => {
      snapshots.push(await app.repository.listAllMediaFiles());
      await task();
      snapshots.push(await app.repository.listAllMediaFiles());
    });
    await importFile(app, 'scan.stl', TRIANGLE_STL);
    await screen.findByText('STL model');

    expect(snapshots).toMatchObject([[], [{ status: 'ready' }]]);
  });

  it('lists a study with its slice count, its own patient name and its date', async () => {
    await importStudy(await renderFilesTab(), { PatientName: 'SOUZA^ANA', StudyDate: '20260302' });

    expect(await screen.findByText('DICOM study · 3 slices')).toBeOnTheScreen();
    expect(screen.getByText('ANA SOUZA · Taken Mar 2, 2026')).toBeOnTheScreen();
  });

  it('shows both identities before it attaches the study of another person', async () => {
    await importStudy(await renderFilesTab(), {
      PatientName: 'Lima^Rui',
      PatientBirthDate: '19800504',
    });

    expect(await screen.findByText('Born May 4, 1980')).toBeOnTheScreen();
    expect(screen.getByText('Born Oct 1, 2012')).toBeOnTheScreen();
    await pressButton('Attach');
    expect(await screen.findByText('DICOM study · 3 slices')).toBeOnTheScreen();
  });
});

describe('stored files', () => {
  it('renames a file', async () => {
    await renderFilesTab({ mediaFiles: [mediaFile] });
    await pressButton('Actions for Upper.stl');
    await pressButton('Rename');
    await enterText('File name', 'Before treatment');
    await pressButton('Save');

    expect(await screen.findByText('Before treatment')).toBeOnTheScreen();
  });

  it('keeps a changed file name when discarding is declined', async () => {
    await renderFilesTab({ mediaFiles: [mediaFile] });
    await pressButton('Actions for Upper.stl');
    await pressButton('Rename');
    await enterText('File name', 'Before treatment');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('File name')).toHaveDisplayValue('Before treatment');
  });

  it.each(['ready', 'failed'])('names the measurements that go with a %s file', async (status) => {
    await renderFilesTab({
      mediaFiles: [{ ...mediaFile, status }],
      measurements: [buildMeasurement(mediaFile.id, { label: 'Intercanine' })],
    });
    if (status === 'ready') await pressButton('Actions for Upper.stl');
    await pressButton(/^(Delete file|Remove Upper.stl)$/);

    expect(await screen.findByText(/1 saved measurement \(Intercanine\)/)).toBeOnTheScreen();
  });

  it('11. deletes the analyses and the file of a deleted patient', async () => {
    const analyses = [buildAnalysisRecord(patient.id), buildAnalysisRecord(patient.id)];
    const app = await renderFilesTab({ analyses });
    await importFile(app, 'scan.stl', TRIANGLE_STL);
    await screen.findByText('STL model');
    await pressButton('More actions');
    await pressButton('Delete patient');
    await pressButton('Delete');
    await pressControl('tab', 'Settings');

    expect(await screen.findByLabelText(/^Storage used: 0\sB/)).toBeOnTheScreen();
    expect(await app.repository.listAnalyses(patient.id)).toEqual([]);
    expect(app.fileStore.files.size).toBe(0);
  });
});
