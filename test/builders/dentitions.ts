import type { ToothWidth } from '@/domain/analysis/toothWidth';

const UPPER_TEETH = [16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26];
const LOWER_TEETH = [46, 45, 44, 43, 42, 41, 31, 32, 33, 34, 35, 36];

/** `upperWidthsMm` runs from tooth 16 to 26, and `lowerWidthsMm` from 46 to 36. */
export function buildWidths(upperWidthsMm: number[], lowerWidthsMm: number[]): ToothWidth[] {
  return [
    ...UPPER_TEETH.map((fdi, index) => ({ fdi, widthMm: upperWidthsMm[index] })),
    ...LOWER_TEETH.map((fdi, index) => ({ fdi, widthMm: lowerWidthsMm[index] })),
  ];
}

export function replaceWidths(widths: ToothWidth[], widthsByFdi: Record<number, number>) {
  return widths.map(({ fdi, widthMm }) => ({ fdi, widthMm: widthsByFdi[fdi] ?? widthMm }));
}

/** Widths estimated from an intraoral scan. docs/methods.md lists the expected results. */
export const REAL_DENTITION = buildWidths(
  [12.1, 7.3, 7.6, 8.2, 7.8, 8.4, 8.4, 7.3, 7.9, 7.5, 7.5, 12.0],
  [12.4, 7.8, 7.5, 7.7, 6.0, 5.1, 5.5, 6.1, 7.0, 7.7, 7.9, 12.4],
);

/** The upper sums are 48.0 (anterior) and 100.0; the lower sums are 36.0 and 92.0. */
export const ROUND_SUM_DENTITION = buildWidths(
  [11, 7.5, 7.5, 8, 7, 9, 9, 7, 8, 7.5, 7.5, 11],
  [12, 8, 8, 7, 5.5, 5.5, 5.5, 5.5, 7, 8, 8, 12],
);

/** Returns the keypad taps that enter `widths`, one character per tap. */
export function toKeypadDigits(widths: ToothWidth[]) {
  return widths.map(({ widthMm }) => widthMm.toFixed(1).replace('.', '')).join('');
}
