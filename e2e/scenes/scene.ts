import type { Page } from '@playwright/test';

import type { Localizer } from '@/i18n/localizer';

export interface SceneContext {
  page: Page;
  t: Localizer['t'];
  /** Taps the button whose label has the translation key `key`. */
  tapButton(key: string, values?: Record<string, string>): Promise<void>;
  /** Taps the tab, switch or radio button whose label contains the translation of `key`. */
  tapControl(role: 'tab' | 'switch' | 'radio', key: string): Promise<void>;
  /** Reports the state `name` once no progress bar or skeleton is left. */
  captureState(name: string): Promise<void>;
  /** Reports the state `name` while its work is still pending. */
  capturePendingState(name: string): Promise<void>;
}

/** A sequence of states, reached through the app's own controls in any language and window size. */
export interface Scene {
  name: string;
  /**
   * "install" starts on the disclaimer and "empty" on an empty patient list. "samples" starts on
   * the sample patients, which scenes share and therefore must not add to or delete.
   */
  initialState: 'install' | 'empty' | 'samples';
  run(context: SceneContext): Promise<void>;
}
