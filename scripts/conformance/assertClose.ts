import assert from 'node:assert/strict';

type Numbers = number | readonly number[];

/** Throws unless each component of `actual` is within `tolerance`. Skips an absent `expected`. */
export function assertClose(
  name: string,
  actual: Numbers | undefined,
  expected: Numbers | undefined,
  tolerance: number,
): void {
  if (expected === undefined) return;
  const actualValues = [actual ?? []].flat();
  const expectedValues = [expected].flat();
  assert.ok(
    actualValues.length === expectedValues.length &&
      expectedValues.every((value, index) => Math.abs(actualValues[index] - value) <= tolerance),
    `${name} is ${actual}, expected ${expected} within ${tolerance}`,
  );
}
