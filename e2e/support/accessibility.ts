import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/tokens/layout';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and this mode opens no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

function listSmallTargets(page: Page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth}x${offsetHeight}`,
        ),
    TOUCH_TARGET_SIZE,
  );
}

/** Fails the test, without stopping it, on a serious axe violation or a target below 44 points. */
export async function checkAccessibility(page: Page, stateName: string) {
  const violations = [...(await listSeriousViolations(page)), ...(await listSmallTargets(page))];
  expect.soft(violations, `Accessibility of state "${stateName}"`).toEqual([]);
}
