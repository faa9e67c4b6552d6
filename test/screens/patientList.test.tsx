import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAnalysisRecord, buildMediaFile, buildPatient } from '../builders/records';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { enterText, pressButton, renderApp, TABLET_SIZE } from './support/renderApp';

const patient = buildPatient({ name: 'João Conceição', chartNumber: '2041' });
const otherPatient = buildPatient({ name: 'Maria Lima' });
const records = {
  patients: [patient, otherPatient],
  analyses: [buildAnalysisRecord(patient.id), buildAnalysisRecord(patient.id)],
  mediaFiles: [buildMediaFile(patient.id)],
};

describe('patient list', () => {
  it('shows only the patients that match the search', async () => {
    await renderApp({ records });
    await enterText('Name or chart number', 'joao');

    await waitFor(() => expect(screen.queryByText('Maria Lima')).not.toBeOnTheScreen());
    expect(screen.getByText('João Conceição')).toBeOnTheScreen();
  });

  it('shows a message when no patient matches', async () => {
    await renderApp({ records });
    await enterText('Name or chart number', 'zzz');

    expect(await screen.findByText('No matching patient')).toBeOnTheScreen();
  });

  it('counts the linked records in the delete confirmation', async () => {
    await renderApp({ records });
    await pressButton('Delete João Conceição');

    expect(await screen.findByText(/2 analyses and 1 file/)).toBeOnTheScreen();
  });

  it('keeps the patient when deletion is cancelled', async () => {
    const { repository } = await renderApp({ records });
    await pressButton('Delete João Conceição');
    await pressButton('Cancel');

    expect(await repository.getPatient(patient.id)).toEqual(patient);
  });

  it('opens the first patient on a tablet when the requested one is deleted', async () => {
    await renderApp({
      records: { patients: [buildPatient({ name: 'Rui Lima' })] },
      href: '/?patientId=deleted',
      windowSize: TABLET_SIZE,
    });

    expect(await screen.findByRole('heading', { name: 'Rui Lima' })).toBeOnTheScreen();
  });

  it('shows the detail beside the list on a tablet', async () => {
    await renderApp({ records, windowSize: TABLET_SIZE });
    await pressButton(/^João Conceição/);

    expect(await screen.findByRole('heading', { name: 'João Conceição' })).toBeOnTheScreen();
    expect(screen.getByText('Maria Lima')).toBeOnTheScreen();
  });
});

describe('a long patient list', () => {
  it('loads the next page when its end is reached during a refresh', async () => {
    const patients = Array.from({ length: 51 }, (_, index) =>
      buildPatient({ name: `Patient ${index}`, updatedAt: new Date(1e12 - index).toISOString() }),
    );
    const dependencies = createFakeDependencies();
    const { repository } = dependencies;
    const listPatients = repository.listPatients.bind(repository);
    let finishRecovery, finishRefresh;
    jest
      .spyOn(dependencies.fileStore, 'clearCache')
      .mockReturnValue(new Promise((resolve) => (finishRecovery = resolve)));
    await renderApp({ dependencies, records: { patients } });
    const lastRow = await screen.findByText('Patient 49');

    const refresh = new Promise((resolve) => (finishRefresh = resolve));
    jest
      .spyOn(repository, 'listPatients')
      .mockImplementation((query) => refresh.then(() => listPatients(query)));
    await act(async () => finishRecovery());
    fireEvent(lastRow, 'endReached');
    await act(async () => finishRefresh());
    expect(await screen.findByText('Patient 50')).toBeOnTheScreen();
  });
});
