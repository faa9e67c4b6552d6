import { test } from '@playwright/test';

import { defineSceneTests } from './scenes/defineSceneTests';
import { SCREEN_SCENES } from './scenes/screenScenes';
import { checkAccessibility } from './support/accessibility';

test.describe('has no serious axe violation and no small touch target', () => {
  // One worker runs all scenes, so that the samples are generated once.
  test.describe.configure({ mode: 'default' });

  defineSceneTests(SCREEN_SCENES, checkAccessibility);
});
