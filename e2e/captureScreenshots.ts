import { mkdir, writeFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { ANALYSIS_SCENES } from './scenes/analysisScenes';
import { defineSceneTests } from './scenes/defineSceneTests';
import { FILE_SCENES } from './scenes/fileScenes';
import { LONG_USER_TEXTS } from './scenes/longUserTexts';
import { PATIENT_SCENES } from './scenes/patientScenes';
import { SCREEN_SCENES } from './scenes/screenScenes';
import { SETTINGS_SCENES } from './scenes/settingsScenes';
import { SHELL_SCENES } from './scenes/shellScenes';
import { VIEWER_SCENES } from './scenes/viewerScenes';
import { checkAccessibility } from './support/accessibility';
import { checkTextLayout } from './support/textLayout';

const SCENES = [
  ...SCREEN_SCENES,
  ...SHELL_SCENES,
  ...PATIENT_SCENES,
  ...ANALYSIS_SCENES,
  ...FILE_SCENES,
  ...VIEWER_SCENES,
  ...SETTINGS_SCENES,
];

/** Returns the first screenshot that equals the one before it. */
async function takeStableScreenshot(page: Page) {
  let image = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({
      animations: 'disabled',
      style: '#sample-loader { opacity: 0 }',
    });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [200] });
  return image;
}

defineSceneTests(SCENES, async (page, stateName) => {
  const { project, title } = test.info();
  const outputDirectory = `screenshots/${project.name}`;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(`${outputDirectory}/${title}.${stateName}.png`, await takeStableScreenshot(page));
  await checkTextLayout(page, stateName, LONG_USER_TEXTS);
  await checkAccessibility(page, stateName);
});
