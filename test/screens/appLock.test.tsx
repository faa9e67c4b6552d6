import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { emitAppState } from './support/appState';
import { enterText, pressButton, pressControl, renderApp } from './support/renderApp';

/** Launches with the lock on. The first prompt gives `launchResult`, and later ones are rejected. */
function renderAppWithLock(launchResult) {
  const dependencies = createFakeDependencies();
  dependencies.ownerAuthenticator.requestAuthentication
    .mockResolvedValueOnce(launchResult)
    .mockResolvedValue('rejected');
  return renderApp({ dependencies, settings: { isAppLockEnabled: true } });
}

async function lockWithOpenForm() {
  const dependencies = await renderAppWithLock('authenticated');
  await pressButton('Add patient');
  await enterText('Name', 'Ana Souza');
  await emitAppState('background');
  await emitAppState('active');
  return dependencies;
}

describe('privacy cover', () => {
  it('covers the app in the app switcher', async () => {
    await renderApp();
    await emitAppState('inactive');
    expect(screen.getByLabelText('Content hidden')).toBeOnTheScreen();
  });

  it('is removed on return', async () => {
    await renderApp();
    await emitAppState('background');
    await emitAppState('active');
    expect(screen.queryByLabelText('Content hidden')).toBeNull();
  });
});

describe('app lock', () => {
  it('is off by default', async () => {
    await renderApp();
    await emitAppState('background');
    await emitAppState('active');
    expect(screen.queryByText('Arcada is locked')).toBeNull();
  });

  it('turns on after the owner authenticates', async () => {
    await renderApp({ href: '/settings' });
    await pressControl('switch', 'App lock');
    await waitFor(() => expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked());
  });

  it('stays off on a device without a passcode', async () => {
    const { ownerAuthenticator } = await renderApp({ href: '/settings' });
    ownerAuthenticator.requestAuthentication.mockResolvedValue('unavailable');
    await pressControl('switch', 'App lock');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Set a passcode/);
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('hides the records when the prompt at launch is rejected', async () => {
    await renderAppWithLock('rejected');
    expect(await screen.findByRole('button', { name: 'Unlock', busy: false })).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  it('opens when the passcode has been removed from the device', async () => {
    await renderAppWithLock('unavailable');
    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  });

  it('does not lock when the file picker sends the app to the background', async () => {
    const { filePicker } = await renderAppWithLock('authenticated');
    filePicker.pickFiles.mockReturnValue(new Promise(() => {}));
    await pressControl('tab', 'Settings');
    await pressButton('Restore');
    await pressButton('Choose archives');
    await emitAppState('background');
    await emitAppState('active');
    expect(screen.queryByText('Arcada is locked')).toBeNull();
  });

  it('hides an open sheet', async () => {
    await lockWithOpenForm();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('keeps the input of an unsaved form', async () => {
    const { ownerAuthenticator } = await lockWithOpenForm();
    ownerAuthenticator.requestAuthentication.mockResolvedValue('authenticated');
    await pressButton('Unlock');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ana Souza');
  });
});
