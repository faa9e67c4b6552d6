import fc from 'fast-check';

import type { ToothWidth } from '@/domain/analysis/toothWidth';

import { buildWidths } from './dentitions';

const archArbitrary = fc.array(
  fc.integer({ min: 20, max: 150 }).map((tenths) => tenths / 10),
  { minLength: 12, maxLength: 12 },
);

/** Runs `check` on 500 seeded dentitions whose widths span the valid range. */
export function checkDentitions(check: (widths: ToothWidth[]) => void) {
  fc.assert(
    fc.property(archArbitrary, archArbitrary, (upper, lower) => check(buildWidths(upper, lower))),
    { seed: 1958, numRuns: 500 },
  );
}

/** Sums the widths whose FDI number matches `fdiPattern`, as BigInt tenths of a millimeter. */
export function sumExactTenths(widths: ToothWidth[], fdiPattern: RegExp) {
  return widths
    .filter(({ fdi }) => fdiPattern.test(String(fdi)))
    .reduce((sum, { widthMm }) => sum + BigInt(widthMm.toFixed(1).replace('.', '')), 0n);
}

/** Rounds a fraction half away from zero, without floating-point arithmetic. */
export function roundFraction(numerator: bigint, denominator: bigint) {
  const half = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + half) / (2n * denominator));
}
