import { type LengthRange, SPACE_RANGE, TOOTH_WIDTH_RANGE } from './lengthRange';
import { subtractLengths } from './tenths';
import type { ToothWidth } from './toothWidth';
import { getContralateralTooth, getToothQuadrant, type Quadrant } from '../dentition/tooth';

export const CONTRALATERAL_TOLERANCE_MM = 1.5;

interface BaseField {
  /** Stored with measurements, so it must not change between releases. */
  id: string;
  quadrant: Quadrant;
}

export interface ToothField extends BaseField {
  kind: 'tooth';
  fdi: number;
}

export type Landmark = { fdi: number; surface: 'mesial' | 'distal' } | 'midline';

export interface SpaceField extends BaseField {
  kind: 'space';
  /** Set when a method has more than one space in a quadrant. */
  region?: 'anterior' | 'posterior';
  start: Landmark;
  end: Landmark;
}

/** One length that an analysis takes as input. */
export type AnalysisField = ToothField | SpaceField;

/** Lengths in millimeters by field id. A field without a valid length is undefined. */
export type FieldLengths = Partial<Record<string, number>>;

/** A tooth has the same field id in every method. */
export function getToothFieldId(fdi: number): string {
  return `tooth.${fdi}`;
}

export function createToothField(fdi: number): ToothField {
  return { kind: 'tooth', id: getToothFieldId(fdi), quadrant: getToothQuadrant(fdi), fdi };
}

export function getFieldRange({ kind }: AnalysisField): LengthRange {
  return kind === 'tooth' ? TOOTH_WIDTH_RANGE : SPACE_RANGE;
}

/** Returns the widths of those `teeth` that have a length. */
export function toToothWidths(lengthsMm: FieldLengths, teeth: number[]): ToothWidth[] {
  return teeth.flatMap((fdi) => {
    const widthMm = lengthsMm[getToothFieldId(fdi)];
    return widthMm === undefined ? [] : [{ fdi, widthMm }];
  });
}

export function toFieldLengths(widths: ToothWidth[]): FieldLengths {
  return Object.fromEntries(widths.map(({ fdi, widthMm }) => [getToothFieldId(fdi), widthMm]));
}

/** Whether the tooth and its contralateral tooth differ enough to suggest an entry error. */
export function hasContralateralMismatch(lengthsMm: FieldLengths, fdi: number): boolean {
  const widthMm = lengthsMm[getToothFieldId(fdi)];
  const contralateralMm = lengthsMm[getToothFieldId(getContralateralTooth(fdi))];
  if (widthMm === undefined || contralateralMm === undefined) return false;
  return Math.abs(subtractLengths(widthMm, contralateralMm)) > CONTRALATERAL_TOLERANCE_MM;
}
