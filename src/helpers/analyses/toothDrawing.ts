import { getToothArch, getToothType, isRightTooth } from '@/domain/dentition/tooth';
import type { Palette } from '@/tokens/colors';

import type { Drawing } from './drawing';
import { TOOTH_OUTLINES } from './toothOutlines';

/** A dot on the crown, so that a flag does not depend on color. */
const FLAG_PATH = 'M-4 19a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z';

export type ToothHighlight = 'none' | 'active' | 'flagged';

/** Draws the tooth as the clinician faces it: the crown toward the opposing arch, mesial inward. */
export function getToothDrawing(fdi: number, highlight: ToothHighlight, colors: Palette): Drawing {
  const isUpper = getToothArch(fdi) === 'upper';
  const { roots, crown, grooves } = TOOTH_OUTLINES[getToothArch(fdi)][getToothType(fdi)];
  const rootStyle = { fill: colors.toothRoot, stroke: colors.toothRootOutline, strokeWidth: 1 };
  const crownStyle = {
    none: { fill: colors.toothCrown, stroke: colors.inputBorder, strokeWidth: 1.3 },
    active: { fill: colors.primarySoft, stroke: colors.primary, strokeWidth: 2.2 },
    flagged: { fill: colors.warningSoft, stroke: colors.warning, strokeWidth: 1.5 },
  }[highlight];
  const crownDetail =
    highlight === 'flagged'
      ? { d: FLAG_PATH, fill: colors.warning, stroke: 'none', strokeWidth: 0 }
      : { d: grooves, fill: 'none', stroke: crownStyle.stroke, strokeWidth: 0.45 };
  const transform = `scale(${isRightTooth(fdi) ? 1 : -1} ${isUpper ? -1 : 1})`;
  const paths = [
    ...roots.map((d) => ({ d, ...rootStyle })),
    { d: crown, ...crownStyle },
    crownDetail,
  ];

  return {
    viewBox: `-28 ${isUpper ? -106 : -2} 56 108`,
    preserveAspectRatio: isUpper ? 'xMidYMax meet' : 'xMidYMin meet',
    paths: paths.map((path) => ({ ...path, transform })),
  };
}
