import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { resolveDeviceLanguage } from '@/domain/settings/settings';
import { LOCALIZERS } from '@/i18n/localizer';

import type { Scene, SceneContext } from './scene';
import { SAMPLE_PATIENT_NAME } from './steps';
import { getButton } from '../support/app';
import { getPatientRow } from '../support/patients';

const LOAD_TIMEOUT = { timeout: 180_000 };

type StateHandler = (page: Page, stateName: string) => Promise<void>;

function getTranslator(locale: string) {
  return LOCALIZERS[resolveDeviceLanguage([new Intl.Locale(locale).language])].t;
}

const test = baseTest.extend<object, { samplesContext: BrowserContext }>({
  /** Generating the samples takes seconds, so each worker does it once. */
  samplesContext: [
    async ({ browser }, runTests, { project }) => {
      const context = await browser.newContext({ ...project.use, reducedMotion: 'reduce' });
      const page = await context.newPage();
      await page.goto('/');
      await getButton(page, getTranslator(project.use.locale)('common:disclaimer.accept')).tap();
      await getButton(page, 'Load sample patients').tap(LOAD_TIMEOUT);
      await getPatientRow(page, SAMPLE_PATIENT_NAME).waitFor(LOAD_TIMEOUT);
      await runTests(context);
      await context.close();
    },
    { scope: 'worker', ...LOAD_TIMEOUT },
  ],
});

async function runScene(scene: Scene, page: Page, onState: StateHandler) {
  const t = getTranslator(test.info().project.use.locale);
  const context: SceneContext = {
    page,
    t,
    tapButton: (key, values) => getButton(page, t(key, values)).tap(),
    tapControl: (role, key) => page.getByRole(role, { name: t(key) }).tap(),
    capturePendingState: (name) => onState(page, name),
    async captureState(name) {
      await expect(page.getByRole('progressbar')).toHaveCount(0, LOAD_TIMEOUT);
      await onState(page, name);
    },
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  if (scene.initialState === 'empty') await context.tapButton('common:disclaimer.accept');
  await page.getByRole('button').first().waitFor();
  await scene.run(context);
}

/** Defines one test for each scene, which calls `onState` in each of its states. */
export function defineSceneTests(scenes: Scene[], onState: StateHandler) {
  for (const scene of scenes) {
    if (scene.initialState === 'samples') {
      test(scene.name, ({ samplesContext }) => runScene(scene, samplesContext.pages()[0], onState));
    } else {
      test(scene.name, ({ page }) => runScene(scene, page, onState));
    }
  }
}
