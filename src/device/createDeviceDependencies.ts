import { Appearance } from 'react-native';

import type { AppDependencies } from '@/interfaces/AppDependencies';

import { deviceDocumentSharer } from './deviceDocumentSharer';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStore } from './deviceFileStore';
import { deviceOwnerAuthenticator } from './deviceOwnerAuthenticator';
import { EXPO_DEPENDENCIES } from './expoDependencies';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePager } from './NativePager';
import { runWithScreenAwake } from './runWithScreenAwake';

export function createDeviceDependencies(): AppDependencies {
  return {
    ...EXPO_DEPENDENCIES,
    fileStore: deviceFileStore,
    filePicker: deviceFilePicker,
    documentSharer: deviceDocumentSharer,
    ownerAuthenticator: deviceOwnerAuthenticator,
    runWithScreenAwake,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    Pager: NativePager,
    DatePicker: NativeDatePicker,
  };
}
