import { getButton, launchApp } from './support/app';
import { expect, test } from './support/test';

/** The preview has no soft keyboard. A shorter window leaves a sheet the same space. */
const KEYBOARD_HEIGHT = 400;

test('keeps the focused input of a sheet above the keyboard', async ({ page }) => {
  const notesInput = page.getByRole('textbox', { name: 'Notes' });
  const { width, height } = page.viewportSize();
  await launchApp(page);
  await getButton(page, 'Add patient').tap();
  await notesInput.tap();

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });

  await expect(notesInput).toBeInViewport({ ratio: 1 });
});
