import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPatient } from '../builders/records';
import { enterText, pressButton, renderApp, resizeWindow, TABLET_SIZE } from './support/renderApp';

async function openNewPatientForm(records = {}) {
  const dependencies = await renderApp({ records });
  await pressButton('Add patient');
  await enterText('Name', 'Test A');
  return dependencies;
}

describe('patient form', () => {
  it('2. creates a patient once a future birth date is corrected', async () => {
    await openNewPatientForm();
    await pressButton(/^Birth date:/);
    await enterText('Birth date', '2999-01-01');
    await pressButton('Save');
    expect(await screen.findByText('The birth date cannot be in the future.')).toBeOnTheScreen();

    await enterText('Birth date', '2015-06-01');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Test A' });
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Test A/ })).toBeOnTheScreen();
  });

  it('shows an inline error for a blank name', async () => {
    await openNewPatientForm();
    await enterText('Name', '  ');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the patient’s name.');
  });

  it('shows an inline error for a duplicate chart number', async () => {
    await openNewPatientForm({ patients: [buildPatient({ chartNumber: 'AB1' })] });
    await enterText('Chart number', ' ab1');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Another patient has this chart number.',
    );
  });

  it('keeps the input when the write fails', async () => {
    const { repository } = await openNewPatientForm();
    jest.spyOn(repository, 'saveRecords').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test A');
  });

  it('keeps an edit on a tablet when both the write and the next read fail', async () => {
    const { repository } = await renderApp({
      records: { patients: [buildPatient()] },
      windowSize: TABLET_SIZE,
    });
    await pressButton('Edit');
    await enterText('Name', 'Test B');
    jest.spyOn(repository, 'saveRecords').mockRejectedValue(new Error('SQLITE_IOERR'));
    jest.spyOn(repository, 'getPatient').mockRejectedValue(new Error('SQLITE_IOERR'));
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test B');
  });

  it('keeps an edit when a tablet rotates', async () => {
    await renderApp({ records: { patients: [buildPatient()] }, windowSize: TABLET_SIZE });
    await pressButton('Edit');
    await enterText('Name', 'Test B');
    resizeWindow({ width: TABLET_SIZE.height, height: TABLET_SIZE.width });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test B');
  });

  it('saves once on a double tap', async () => {
    const { repository } = await openNewPatientForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByRole('heading', { name: 'Test A' });

    expect(await repository.countPatients()).toBe(1);
  });

  it('keeps the input when discarding is declined', async () => {
    await openNewPatientForm();
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Test A');
  });

  it('clears a saved birth date', async () => {
    const patient = buildPatient({ birthDate: '2012-10-09' });
    const { repository } = await renderApp({
      records: { patients: [patient] },
      href: `/patients/${patient.id}`,
    });
    await pressButton('Edit');
    await pressButton('Clear birth date');
    await pressButton('Save');
    await screen.findByText('Patient saved');

    expect(await repository.getPatient(patient.id)).toMatchObject({ birthDate: null });
  });
});
