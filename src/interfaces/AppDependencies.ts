import type { ComponentType } from 'react';

import type { Settings } from '@/domain/settings/settings';

import type { DocumentSharer } from './DocumentSharer';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { DatePickerProps, PagerProps } from './NativeComponents';
import type { OwnerAuthenticator } from './OwnerAuthenticator';
import type { Repository } from './Repository';
import type { SettingsStorage } from './SettingsStorage';

/** Everything that differs between a device, the browser preview and a test. */
export interface AppDependencies {
  openRepository(): Promise<Repository>;
  settingsStorage: SettingsStorage;
  fileStore: FileStore;
  filePicker: FilePicker;
  documentSharer: DocumentSharer;
  ownerAuthenticator: OwnerAuthenticator;
  /** Returns a new UUID. */
  createId(): string;
  /** ISO 639-1 codes, in the user's order of preference. */
  getDeviceLanguageCodes(): (string | null)[];
  /** The device's physical memory, or null when it is unknown. */
  totalMemoryBytes: number | null;
  /** Keeps the screen on while `task` runs. */
  runWithScreenAwake<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Sets the color scheme of what the system draws: pickers, share sheets and the keyboard. */
  setNativeAppearance(appearance: Settings['appearance']): void;
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
