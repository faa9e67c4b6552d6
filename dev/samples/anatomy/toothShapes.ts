import type { Arch } from '@/domain/dentition/arch';

/** A cusp tip. `distal` and `buccal` are fractions of the crown's half width and half depth. */
interface Cusp {
  distal: number;
  buccal: number;
  height: number;
}

/** Lengths are in millimeters, and heights are relative to the contact points. */
export interface ToothShape {
  /** Half of the buccolingual diameter. */
  halfDepth: number;
  tipHeight: number;
  /** The distance from the contact points down to the cementoenamel junction. */
  neckDepth: number;
  rootLength: number;
  rootCount: 1 | 2;
  /** The superellipse exponent of the occlusal outline: 2 is oval, and more is squarer. */
  outlineExponent: number;
  /** How much lower an incisal edge is at its corners than at its middle. */
  cornerDrop: number;
  /** Empty for incisors and canines, which have an incisal edge instead. */
  cusps: Cusp[];
}

function createCusps(...tips: [distal: number, buccal: number, height: number][]): Cusp[] {
  return tips.map(([distal, buccal, height]) => ({ distal, buccal, height }));
}

const INCISOR: ToothShape = {
  halfDepth: 3.5,
  tipHeight: 1.2,
  neckDepth: 9,
  rootLength: 13,
  rootCount: 1,
  outlineExponent: 2.9,
  cornerDrop: 0.15,
  cusps: [],
};

const CANINE: ToothShape = {
  ...INCISOR,
  halfDepth: 4,
  tipHeight: 2.5,
  neckDepth: 8,
  rootLength: 16,
  outlineExponent: 2.2,
  cornerDrop: 2.1,
};

const PREMOLAR: ToothShape = {
  halfDepth: 4.7,
  tipHeight: 2.2,
  neckDepth: 6.2,
  rootLength: 14,
  rootCount: 1,
  outlineExponent: 2.6,
  cornerDrop: 0,
  cusps: createCusps([0, 0.56, 2.2], [-0.08, -0.52, 1.6]),
};

const LOWER_PREMOLAR: ToothShape = {
  ...PREMOLAR,
  halfDepth: 4,
  cusps: createCusps([0, 0.42, 2.1], [0, -0.6, 1]),
};

const MOLAR: ToothShape = {
  halfDepth: 5.7,
  tipHeight: 1.8,
  neckDepth: 5.6,
  rootLength: 13,
  rootCount: 2,
  outlineExponent: 3.3,
  cornerDrop: 0,
  cusps: createCusps(
    [-0.45, 0.54, 1.8],
    [0.46, 0.52, 1.6],
    [-0.26, -0.46, 1.8],
    [0.58, -0.54, 1.1],
  ),
};

const LOWER_FIRST_MOLAR: ToothShape = {
  ...MOLAR,
  halfDepth: 5.3,
  cusps: createCusps(
    [-0.52, 0.5, 1.5],
    [0.12, 0.58, 1.5],
    [0.64, 0.34, 1],
    [-0.46, -0.54, 1.7],
    [0.4, -0.54, 1.6],
  ),
};

const LOWER_SECOND_MOLAR: ToothShape = {
  ...MOLAR,
  halfDepth: 5.1,
  cusps: createCusps([-0.44, 0.5, 1.5], [0.44, 0.5, 1.4], [-0.44, -0.52, 1.6], [0.44, -0.5, 1.5]),
};

/** From the central incisor to the second molar. */
export const TOOTH_SHAPES: Record<Arch, ToothShape[]> = {
  upper: [
    INCISOR,
    { ...INCISOR, halfDepth: 3.2, tipHeight: 1.1, neckDepth: 8, cornerDrop: 0.4 },
    CANINE,
    PREMOLAR,
    PREMOLAR,
    MOLAR,
    { ...MOLAR, halfDepth: 5.5, rootLength: 12 },
  ],
  lower: [
    { ...INCISOR, halfDepth: 3, tipHeight: 0.8, neckDepth: 8 },
    { ...INCISOR, halfDepth: 3.1, tipHeight: 0.8, neckDepth: 8.3, rootLength: 14 },
    { ...CANINE, halfDepth: 3.7, tipHeight: 2.2, cornerDrop: 1.8, neckDepth: 8.6 },
    LOWER_PREMOLAR,
    { ...LOWER_PREMOLAR, halfDepth: 4.3 },
    LOWER_FIRST_MOLAR,
    LOWER_SECOND_MOLAR,
  ],
};
