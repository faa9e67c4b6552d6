import type { Arch } from './arch';

/** Upper right, upper left, lower right, lower left. Sides are the patient's. */
export const QUADRANTS = ['ur', 'ul', 'lr', 'll'] as const;
export type Quadrant = (typeof QUADRANTS)[number];

/** In chart order: the patient's right first. */
export const ARCH_QUADRANTS: Record<Arch, Quadrant[]> = {
  upper: ['ur', 'ul'],
  lower: ['lr', 'll'],
};

/** Ordered from the midline, as the second digit of an FDI number is. */
const TOOTH_TYPES = [
  'centralIncisor',
  'lateralIncisor',
  'canine',
  'firstPremolar',
  'secondPremolar',
  'firstMolar',
] as const;
export type ToothType = (typeof TOOTH_TYPES)[number];

/** Ordered as the first digit of an FDI number is. */
const FDI_QUADRANTS: Quadrant[] = ['ur', 'ul', 'll', 'lr'];

/** FDI numbers in chart order: from the patient's right first molar to the left one. */
export const ARCH_TEETH: Record<Arch, number[]> = {
  upper: [16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26],
  lower: [46, 45, 44, 43, 42, 41, 31, 32, 33, 34, 35, 36],
};

export const ALL_TEETH = [...ARCH_TEETH.upper, ...ARCH_TEETH.lower];

/** Wheeler's mean mesiodistal widths, ordered as TOOTH_TYPES. */
const AVERAGE_WIDTHS_MM: Record<Arch, number[]> = {
  upper: [8.5, 6.5, 7.5, 7.0, 6.5, 10.0],
  lower: [5.0, 5.5, 7.0, 7.0, 7.0, 11.0],
};

export function getQuadrantArch(quadrant: Quadrant): Arch {
  return quadrant === 'ur' || quadrant === 'ul' ? 'upper' : 'lower';
}

export function mapQuadrants<Value>(
  getValue: (quadrant: Quadrant) => Value,
): Record<Quadrant, Value> {
  return { ur: getValue('ur'), ul: getValue('ul'), lr: getValue('lr'), ll: getValue('ll') };
}

/** `position` counts from the midline: 1 is the central incisor and 6 the first molar. */
export function getFdiNumber(quadrant: Quadrant, position: number): number {
  return (FDI_QUADRANTS.indexOf(quadrant) + 1) * 10 + position;
}

export function getToothPosition(fdi: number): number {
  return fdi % 10;
}

export function getToothQuadrant(fdi: number): Quadrant {
  return FDI_QUADRANTS[Math.floor(fdi / 10) - 1];
}

export function getToothArch(fdi: number): Arch {
  return getQuadrantArch(getToothQuadrant(fdi));
}

export function getToothType(fdi: number): ToothType {
  return TOOTH_TYPES[getToothPosition(fdi) - 1];
}

export function isAnteriorTooth(fdi: number): boolean {
  return getToothPosition(fdi) <= 3;
}

export function isRightTooth(fdi: number): boolean {
  return ['ur', 'lr'].includes(getToothQuadrant(fdi));
}

export function getContralateralTooth(fdi: number): number {
  const quadrants = { ur: 'ul', ul: 'ur', lr: 'll', ll: 'lr' } as const;
  return getFdiNumber(quadrants[getToothQuadrant(fdi)], getToothPosition(fdi));
}

export function getOpposingTooth(fdi: number): number {
  const quadrants = { ur: 'lr', ul: 'll', lr: 'ur', ll: 'ul' } as const;
  return getFdiNumber(quadrants[getToothQuadrant(fdi)], getToothPosition(fdi));
}

export function getAverageWidthMm(fdi: number): number {
  return AVERAGE_WIDTHS_MM[getToothArch(fdi)][getToothPosition(fdi) - 1];
}
