export const MOYERS_PROBABILITIES = [50, 55, 60, 65, 70, 75, 80, 85, 90, 95] as const;
export type MoyersProbability = (typeof MOYERS_PROBABILITIES)[number];

export const MOYERS_SUM_RANGE = { minMm: 19.5, maxMm: 29 };
export const MOYERS_SUM_STEP_MM = 0.5;

export const MOYERS_CELL_ORIGINS = ['transcribed', 'interpolated', 'extrapolated'] as const;
type MoyersCellOrigin = (typeof MOYERS_CELL_ORIGINS)[number];

/** The predicted width of one side's canine and two premolars, in millimeters. */
type Predictions = Record<`p${MoyersProbability}`, number>;

interface MoyersRow {
  incisorSum: number;
  upper: Predictions;
  lower: Predictions;
}

// One column per entry of MOYERS_PROBABILITIES. Each row's comment is its incisor sum.
const UPPER_CELLS = [
  [20.0, 20.1, 20.3, 20.4, 20.5, 20.6, 20.8, 21.0, 21.2, 21.6], // 19.5
  [20.3, 20.4, 20.5, 20.6, 20.7, 20.9, 21.1, 21.3, 21.5, 21.8], // 20.0
  [20.6, 20.7, 20.8, 20.9, 21.0, 21.2, 21.3, 21.5, 21.7, 22.1], // 20.5
  [20.8, 20.9, 21.1, 21.2, 21.3, 21.5, 21.6, 21.8, 22.0, 22.4], // 21.0
  [21.1, 21.2, 21.4, 21.5, 21.6, 21.8, 21.9, 22.1, 22.3, 22.7], // 21.5
  [21.4, 21.5, 21.7, 21.8, 21.9, 22.0, 22.2, 22.4, 22.6, 22.9], // 22.0
  [21.7, 21.8, 21.9, 22.0, 22.1, 22.3, 22.4, 22.6, 22.8, 23.2], // 22.5
  [21.9, 22.0, 22.2, 22.3, 22.4, 22.6, 22.7, 22.9, 23.1, 23.5], // 23.0
  [22.2, 22.3, 22.5, 22.6, 22.7, 22.9, 23.0, 23.2, 23.4, 23.8], // 23.5
  [22.5, 22.6, 22.7, 22.8, 22.9, 23.1, 23.3, 23.5, 23.7, 24.0], // 24.0
  [22.8, 22.9, 23.0, 23.1, 23.2, 23.4, 23.5, 23.7, 23.9, 24.3], // 24.5
  [23.0, 23.1, 23.3, 23.4, 23.5, 23.7, 23.8, 24.0, 24.2, 24.6], // 25.0
  [23.4, 23.5, 23.6, 23.7, 23.8, 24.0, 24.1, 24.3, 24.5, 24.9], // 25.5
  [23.6, 23.7, 23.8, 23.9, 24.0, 24.2, 24.3, 24.5, 24.7, 25.1], // 26.0
  [23.9, 24.0, 24.1, 24.2, 24.3, 24.5, 24.6, 24.8, 25.0, 25.4], // 26.5
  [24.2, 24.3, 24.4, 24.5, 24.6, 24.8, 24.9, 25.1, 25.3, 25.7], // 27.0
  [24.4, 24.5, 24.6, 24.7, 24.8, 25.0, 25.1, 25.3, 25.5, 25.9], // 27.5
  [24.7, 24.8, 24.9, 25.0, 25.1, 25.3, 25.4, 25.6, 25.8, 26.2], // 28.0
  [25.0, 25.1, 25.2, 25.3, 25.4, 25.6, 25.7, 25.9, 26.1, 26.5], // 28.5
  [25.3, 25.4, 25.5, 25.6, 25.7, 25.9, 26.0, 26.2, 26.4, 26.8], // 29.0
];

const LOWER_CELLS = [
  [19.4, 19.5, 19.7, 19.8, 19.9, 20.1, 20.3, 20.5, 20.7, 21.1], // 19.5
  [19.7, 19.8, 20.0, 20.1, 20.2, 20.4, 20.6, 20.8, 21.0, 21.4], // 20.0
  [20.0, 20.1, 20.3, 20.4, 20.5, 20.7, 20.9, 21.1, 21.3, 21.7], // 20.5
  [20.3, 20.4, 20.6, 20.7, 20.8, 21.0, 21.2, 21.4, 21.6, 22.0], // 21.0
  [20.6, 20.7, 20.9, 21.0, 21.1, 21.3, 21.5, 21.7, 21.9, 22.3], // 21.5
  [20.9, 21.0, 21.2, 21.3, 21.4, 21.6, 21.8, 22.0, 22.2, 22.6], // 22.0
  [21.2, 21.3, 21.5, 21.6, 21.7, 21.9, 22.1, 22.3, 22.5, 22.9], // 22.5
  [21.5, 21.6, 21.8, 21.9, 22.0, 22.2, 22.4, 22.6, 22.8, 23.2], // 23.0
  [21.8, 21.9, 22.1, 22.2, 22.3, 22.5, 22.7, 22.9, 23.1, 23.5], // 23.5
  [22.1, 22.2, 22.4, 22.5, 22.6, 22.8, 23.0, 23.2, 23.4, 23.8], // 24.0
  [22.4, 22.5, 22.7, 22.8, 22.9, 23.1, 23.3, 23.5, 23.7, 24.1], // 24.5
  [22.7, 22.8, 23.0, 23.1, 23.2, 23.4, 23.6, 23.8, 24.0, 24.4], // 25.0
  [23.0, 23.1, 23.3, 23.4, 23.5, 23.7, 23.9, 24.1, 24.3, 24.7], // 25.5
  [23.3, 23.4, 23.6, 23.7, 23.8, 24.0, 24.2, 24.4, 24.6, 25.0], // 26.0
  [23.6, 23.7, 23.9, 24.0, 24.1, 24.3, 24.5, 24.7, 24.9, 25.3], // 26.5
  [23.9, 24.0, 24.2, 24.3, 24.4, 24.6, 24.8, 25.0, 25.2, 25.6], // 27.0
  [24.1, 24.2, 24.4, 24.5, 24.6, 24.8, 25.0, 25.2, 25.4, 25.8], // 27.5
  [24.4, 24.5, 24.7, 24.8, 24.9, 25.1, 25.3, 25.5, 25.7, 26.1], // 28.0
  [24.7, 24.8, 25.0, 25.1, 25.2, 25.4, 25.6, 25.8, 26.0, 26.4], // 28.5
  [25.0, 25.1, 25.3, 25.4, 25.5, 25.7, 25.9, 26.1, 26.3, 26.7], // 29.0
];

const CHART_PROBABILITIES: MoyersProbability[] = [50, 65, 75, 85, 95];
const MAX_TRANSCRIBED_SUM_MM = 25;

function toPredictions(cells: number[]): Predictions {
  const [p50, p55, p60, p65, p70, p75, p80, p85, p90, p95] = cells;
  return { p50, p55, p60, p65, p70, p75, p80, p85, p90, p95 };
}

/** The sex-pooled chart of Moyers' Handbook of Orthodontics. See docs/methods.md for its origin. */
export const MOYERS_TABLE: MoyersRow[] = UPPER_CELLS.map((upperCells, rowIndex) => ({
  incisorSum: MOYERS_SUM_RANGE.minMm + rowIndex * MOYERS_SUM_STEP_MM,
  upper: toPredictions(upperCells),
  lower: toPredictions(LOWER_CELLS[rowIndex]),
}));

export function getMoyersCellOrigin(
  rowSumMm: number,
  probability: MoyersProbability,
): MoyersCellOrigin {
  if (rowSumMm > MAX_TRANSCRIBED_SUM_MM && probability !== 75) return 'extrapolated';
  return CHART_PROBABILITIES.includes(probability) ? 'transcribed' : 'interpolated';
}
