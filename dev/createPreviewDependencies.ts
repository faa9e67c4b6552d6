import { EXPO_DEPENDENCIES } from '@/device/expoDependencies';
import type { AppDependencies } from '@/interfaces/AppDependencies';

import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserDocumentSharer } from './standIns/browserDocumentSharer';
import { browserFilePicker } from './standIns/browserFilePicker';
import { browserFileStore } from './standIns/browserFileStore';
import { browserOwnerAuthenticator } from './standIns/browserOwnerAuthenticator';
import { BrowserPager } from './standIns/BrowserPager';

export function createPreviewDependencies(): AppDependencies {
  return {
    ...EXPO_DEPENDENCIES,
    fileStore: browserFileStore,
    filePicker: browserFilePicker,
    documentSharer: browserDocumentSharer,
    ownerAuthenticator: browserOwnerAuthenticator,
    runWithScreenAwake: (task) => task(),
    setNativeAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    Pager: BrowserPager,
    DatePicker: BrowserDatePicker,
  };
}
