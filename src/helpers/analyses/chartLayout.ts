import {
  type AnalysisField,
  type FieldLengths,
  type SpaceField,
  type ToothField,
  toToothWidths,
} from '@/domain/analysis/analysisField';
import { LOWER_INCISORS } from '@/domain/analysis/calculateMoyers';
import { hasWidths, sumWidths } from '@/domain/analysis/toothWidth';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import { getToothArch, isAnteriorTooth } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import type { MethodDescription } from './methodDescription';
import { joinDetails } from '../joinDetails';

export interface ChartRow {
  arch: Arch;
  /** From the patient's right to the patient's left. */
  fields: ToothField[];
}

export function getToothFields(fields: AnalysisField[]): ToothField[] {
  return fields.filter((field) => field.kind === 'tooth');
}

export function getSpaceFields(fields: AnalysisField[]): SpaceField[] {
  return fields.filter((field) => field.kind === 'space');
}

/** Returns one row for each arch that has a tooth in `fields`, upper first. */
export function getChartRows(fields: AnalysisField[]): ChartRow[] {
  return ARCHES.map((arch) => ({
    arch,
    fields: getToothFields(fields).filter(({ fdi }) => getToothArch(fdi) === arch),
  })).filter((row) => row.fields.length > 0);
}

/** Returns "Maxillary · anterior 44.9 mm · sum 93.3 mm", without the sums that lack a width. */
export function formatRowCaption(
  { t, formatMm }: Localizer,
  { arch, fields }: ChartRow,
  lengthsMm: FieldLengths,
): string {
  const teeth = fields.map(({ fdi }) => fdi);
  const anteriorTeeth = teeth.filter(isAnteriorTooth);
  const widths = toToothWidths(lengthsMm, teeth);
  const hasAnteriorSum = anteriorTeeth.length < teeth.length && hasWidths(widths, anteriorTeeth);
  const hasOnlyLowerIncisors = teeth.every((fdi) => LOWER_INCISORS.includes(fdi));
  return joinDetails([
    t(hasOnlyLowerIncisors ? 'analyses:chart.lowerIncisors' : `analyses:arch.${arch}`),
    hasAnteriorSum &&
      t('analyses:chart.anteriorSum', { sum: formatMm(sumWidths(widths, anteriorTeeth)) }),
    hasWidths(widths, teeth) &&
      t('analyses:chart.totalSum', { sum: formatMm(sumWidths(widths, teeth)) }),
  ]);
}

export function formatSpaceHeading({ t }: Localizer, method: MethodDescription): string {
  return t(`analyses:space.${method.getQuadrantResult ? 'discrepancyHeading' : 'heading'}`);
}
