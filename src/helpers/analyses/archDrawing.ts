import type { AnalysisField, SpaceField } from '@/domain/analysis/analysisField';
import type { Arch } from '@/domain/dentition/arch';
import {
  ARCH_TEETH,
  getAverageWidthMm,
  getQuadrantArch,
  getToothArch,
  getToothPosition,
  getToothQuadrant,
  getToothType,
} from '@/domain/dentition/tooth';
import { type Palette, type Tone, TONE_COLORS } from '@/tokens/colors';

import {
  getContactIndex,
  getContactPoint,
  getQuadrantSigns,
  TOOTH_ANGLES_DEGREES,
} from './archGeometry';
import { getSpaceFields, getToothFields } from './chartLayout';
import type { Drawing, DrawingPath } from './drawing';
import { OCCLUSAL_OUTLINE_SIZE, OCCLUSAL_OUTLINES } from './occlusalOutlines';

/** A circle around the current point. */
const END_POINT_PATH = 'm-.7 0a.7 .7 0 1 0 1.4 0a.7 .7 0 1 0 -1.4 0';

function getToothTransform(fdi: number): string {
  const quadrant = getToothQuadrant(fdi);
  const toothIndex = getToothPosition(fdi) - 1;
  const mesialPoint = getContactPoint(quadrant, toothIndex);
  const { xSign, ySign } = getQuadrantSigns(quadrant);
  const widthMm = getAverageWidthMm(fdi);
  const { depthMm } = OCCLUSAL_OUTLINES[getToothType(fdi)];
  return [
    `translate(${mesialPoint.x} ${mesialPoint.y})`,
    `scale(${xSign} ${ySign})`,
    `rotate(${TOOTH_ANGLES_DEGREES[getToothArch(fdi)][toothIndex]})`,
    `translate(${widthMm / 2} 0)`,
    `scale(${widthMm / OCCLUSAL_OUTLINE_SIZE} ${depthMm / OCCLUSAL_OUTLINE_SIZE})`,
  ].join(' ');
}

function isToothInSpace(fdi: number, { quadrant, start, end }: SpaceField): boolean {
  const contactIndices = [start, end].map(getContactIndex);
  return (
    getToothQuadrant(fdi) === quadrant &&
    getToothPosition(fdi) > Math.min(...contactIndices) &&
    getToothPosition(fdi) <= Math.max(...contactIndices)
  );
}

function drawSpace({ quadrant, start, end }: SpaceField, color: string): DrawingPath {
  const [from, to] = [start, end]
    .map((landmark) => getContactPoint(quadrant, getContactIndex(landmark)))
    .map(({ x, y }) => `${x} ${y}`);
  const d = `M${from}L${to}M${from}${END_POINT_PATH}M${to}${END_POINT_PATH}`;
  return { d, fill: color, stroke: color, strokeWidth: 0.7 };
}

/**
 * Draws an average arch in occlusal view, with a line for each space of `fields`. A tooth inside a
 * space is dashed when `fields` does not measure it, because its width is then a prediction.
 */
export function getArchDrawing(
  arch: Arch,
  fields: AnalysisField[],
  getSpaceTone: (field: SpaceField) => Tone,
  colors: Palette,
): Drawing {
  const spaces = getSpaceFields(fields).filter(
    ({ quadrant }) => getQuadrantArch(quadrant) === arch,
  );
  const measuredTeeth = getToothFields(fields).map(({ fdi }) => fdi);

  function drawTooth(fdi: number): DrawingPath[] {
    const { crown, grooves } = OCCLUSAL_OUTLINES[getToothType(fdi)];
    const space = spaces.find((field) => isToothInSpace(fdi, field));
    const tone = space ? getSpaceTone(space) : 'neutral';
    const fill = colors[tone === 'neutral' ? 'toothRoot' : TONE_COLORS[tone].background];
    const stroke = colors[tone === 'neutral' ? 'inputBorder' : TONE_COLORS[tone].foreground];
    const crownPath = {
      d: crown,
      transform: getToothTransform(fdi),
      fill,
      stroke,
      strokeWidth: 0.4,
    };
    if (space && !measuredTeeth.includes(fdi)) return [{ ...crownPath, strokeDasharray: '1 0.9' }];
    return [crownPath, { ...crownPath, d: grooves, fill: 'none', strokeWidth: 0.2 }];
  }

  return {
    viewBox: `-31 ${arch === 'upper' ? -4 : -34} 62 39`,
    paths: [
      ...ARCH_TEETH[arch].flatMap(drawTooth),
      ...spaces.map((space) =>
        drawSpace(space, colors[TONE_COLORS[getSpaceTone(space)].foreground]),
      ),
    ],
  };
}
