import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { routeContext } from '@/routeContext';

import '../../index';
import { enterText, pressButton } from './support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () =>
    jest.requireActual('../fakes/createSqlJsConnection').createSqlJsConnection(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('three', () => mockEvaluateLibrary('three'));
jest.mock('@react-three/fiber/native', () => mockEvaluateLibrary('fiber'));
jest.mock('@cornerstonejs/codec-charls/decode', () => mockEvaluateLibrary('charls'));
jest.mock('@cornerstonejs/codec-openjpeg/decode', () => mockEvaluateLibrary('openjpeg'));
jest.mock('@cornerstonejs/codec-libjpeg-turbo-8bit/decode', () => mockEvaluateLibrary('libjpeg'));

const mockEvaluateLibrary = jest.fn();

it('loads the production entry and every route without evaluating three or a codec', () => {
  routeContext.keys().forEach((key) => routeContext(key));

  expect(mockEvaluateLibrary).not.toHaveBeenCalled();
});

it('boots the production entry and saves a patient through the SQLite Repository', async () => {
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
  render(<RootComponent />);

  await pressButton('I understand');
  await pressButton('Add patient');
  await enterText('Name', 'Ana Souza');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Ana Souza' })).toBeOnTheScreen();
});
