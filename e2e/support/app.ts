import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top of the stack stay in the DOM, so text is matched only where visible. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

/** Opens a fresh install and accepts the disclaimer. */
export async function launchApp(page: Page) {
  await page.goto('/');
  await getButton(page, 'I understand').tap();
  await expect(page.getByRole('heading', { name: 'Patients', exact: true })).toBeVisible();
}
