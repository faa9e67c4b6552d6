import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { SETTINGS_STORAGE_KEY } from '@/stores/settingsStore';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';

const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function resizeWindow(windowSize) {
  const dimensions = { ...windowSize, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Renders the whole app on fakes, by default on a phone with the disclaimer accepted. */
export async function renderApp({
  dependencies = createFakeDependencies(),
  records = {},
  settings = {},
  windowSize = PHONE_SIZE,
  href = '',
} = {}) {
  resizeWindow(windowSize);
  await dependencies.repository.saveRecords(records);
  await dependencies.settingsStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({ disclaimerAccepted: true, ...settings }),
  );

  render(<AppRoot dependencies={dependencies} />);
  await screen.findAllByRole('button');
  if (href) await act(async () => router.navigate(href));
  return dependencies;
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
}

/** Replaces the text of the input labeled `label`, and blurs it. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
