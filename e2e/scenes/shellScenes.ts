import { readFile } from 'node:fs/promises';

import { injectDatabaseFault, injectRenderFault } from './faults';
import type { Scene } from './scene';

/** The offset of user_version in the header of an SQLite file. */
const USER_VERSION_OFFSET = 60;

/** The states that replace or cover every screen. */
export const SHELL_SCENES: Scene[] = [
  {
    name: 'launch',
    initialState: 'empty',
    async run({ page, t, captureState, capturePendingState }) {
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await page.getByRole('img', { name: t('privacy:cover') }).waitFor();
      await captureState('app-switcher');
      await page.addInitScript(injectDatabaseFault, 'stall');
      await page.reload();
      await page.getByRole('progressbar').waitFor();
      await capturePendingState('opening');
    },
  },
  {
    name: 'database',
    initialState: 'empty',
    async run({ page, t, captureState }) {
      const databaseBytes = await readFile('test/compatibility/v1/arcada.db');
      databaseBytes.writeUInt32BE(999, USER_VERSION_OFFSET);
      await page.getByText(t('patients:list.emptyTitle')).waitFor();
      await page.evaluate((bytes) => globalThis.loadDatabase(bytes), new Uint8Array(databaseBytes));
      await page.reload();
      await page.getByText(t('common:database.newerVersion')).waitFor();
      await captureState('newer-version');
      await page.addInitScript(injectDatabaseFault, 'fail');
      await page.reload();
      await page.getByText(t('common:database.openError')).waitFor();
      await captureState('open-error');
    },
  },
  {
    name: 'crash',
    initialState: 'empty',
    async run({ page, t, tapControl, captureState }) {
      await page.evaluate(injectRenderFault);
      await tapControl('tab', 'common:tabs.settings');
      await page.getByText(t('common:crash.message')).waitFor();
      await captureState('screen');
    },
  },
];
