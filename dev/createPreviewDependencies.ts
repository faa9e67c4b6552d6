import { EXPO_DEPENDENCIES } from '@/device/expoDependencies';
import type { AppDependencies } from '@/interfaces/AppDependencies';

import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFilePicker } from './standIns/browserFilePicker';
import { browserFileStore } from './standIns/browserFileStore';
import { BrowserPager } from './standIns/BrowserPager';

export function createPreviewDependencies(): AppDependencies {
  return {
    ...EXPO_DEPENDENCIES,
    fileStore: browserFileStore,
    filePicker: browserFilePicker,
    runWithScreenAwake: (task) => task(),
    Pager: BrowserPager,
    DatePicker: BrowserDatePicker,
  };
}
