import { createSqlJsConnection } from '../../test/fakes/createSqlJsConnection';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-device', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabase }));

let mockOpenDatabase, openRepository;

beforeEach(() => {
  jest.resetModules();
  mockOpenDatabase = jest.fn(() => createSqlJsConnection());
  ({ openRepository } = jest.requireActual('./expoDependencies').EXPO_DEPENDENCIES);
});

it('opens the database once per process', async () => {
  await Promise.all([openRepository(), openRepository()]);

  expect(mockOpenDatabase).toHaveBeenCalledTimes(1);
});

it('opens the database again after a failure', async () => {
  mockOpenDatabase.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await expect(openRepository()).rejects.toThrow('SQLITE_CANTOPEN');

  expect(await (await openRepository()).countPatients()).toBe(0);
});
