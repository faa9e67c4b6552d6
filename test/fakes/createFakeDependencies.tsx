import { TextInput } from 'react-native';

import type { DatePickerProps, PagerProps } from '@/interfaces/NativeComponents';

import { createFakeServiceContext } from './createFakeServiceContext';
import { FakeSettingsStorage } from './FakeSettingsStorage';

function FakePager({ pageIndex, children }: PagerProps) {
  return children[pageIndex];
}

function FakeDatePicker({ label, value, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Returns AppDependencies that are also a ServiceContext, so that tests can seed records. */
export function createFakeDependencies() {
  const context = createFakeServiceContext();
  return {
    ...context,
    openRepository: jest.fn(async () => context.repository),
    settingsStorage: new FakeSettingsStorage(),
    filePicker: {
      pickFiles: jest.fn(async () => []),
      pickDirectory: jest.fn(async () => null),
      pickWritableDirectory: jest.fn(async () => null),
    },
    ownerAuthenticator: { requestAuthentication: jest.fn(async () => 'authenticated') },
    documentSharer: { shareZip: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    getDeviceLanguageCodes: jest.fn(() => ['en']),
    totalMemoryBytes: 4 * 2 ** 30,
    runWithScreenAwake: jest.fn((task) => task()),
    setNativeAppearance: jest.fn(),
    Pager: FakePager,
    DatePicker: FakeDatePicker,
  };
}
