import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

/** A finger that lifts while moving starts a fling, and Chromium drops the tap that stops it. */
const HOLD_DURATION_MS = 150;

/** Moves one finger along each path at the same time. `beforeRelease` runs while they are down. */
export async function dragFingers(
  page: Page,
  paths: { from: Point; to: Point }[],
  beforeRelease = async () => {},
) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_STEP_COUNT),
    });
  }
  await beforeRelease();
  await delay(HOLD_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Sends both taps without waiting between them, so that a slow machine does not separate them. */
export async function doubleTap(page: Page, point: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  await Promise.all([...sendTap(), ...sendTap()]);
  await session.detach();
}
