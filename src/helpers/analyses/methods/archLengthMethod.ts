import {
  type ArchLengthInputs,
  type ArchLengthResults,
  archLengthResultsSchema,
  calculateArchLength,
} from '@/domain/analysis/calculateArchLength';
import { ARCHES } from '@/domain/dentition/arch';
import type { Localizer } from '@/i18n/localizer';

import { ARCH_LENGTH_INPUT, countMissingFields } from './archLengthInput';
import { joinDetails } from '../../joinDetails';
import type { ComparedResult, Headline, MethodDescription } from '../methodDescription';
import type { ResultSection, Verdict } from '../resultSection';

function classifyDiscrepancy({ t }: Localizer, discrepancyMm: number): Verdict {
  if (discrepancyMm < 0) return { label: t('analyses:archLength.crowding'), tone: 'danger' };
  if (discrepancyMm > 0) return { label: t('analyses:archLength.spacing'), tone: 'warning' };
  return { label: t('analyses:archLength.balanced'), tone: 'success' };
}

/** The verdict describes the arch with the larger discrepancy. */
function getHeadline(localizer: Localizer, results: ArchLengthResults): Headline {
  const { t, formatSignedMm } = localizer;
  const summaries = ARCHES.map(
    (arch) =>
      results[arch] &&
      `${t(`analyses:archLength.${arch}`)} ${formatSignedMm(results[arch].discrepancy)}`,
  );
  const [{ arch, discrepancyMm }] = ARCHES.map((arch) => ({
    arch,
    discrepancyMm: results[arch]?.discrepancy ?? 0,
  })).sort((a, b) => Math.abs(b.discrepancyMm) - Math.abs(a.discrepancyMm));
  const { label, tone } = classifyDiscrepancy(localizer, discrepancyMm);
  const archName = discrepancyMm !== 0 && t(`analyses:archLength.${arch}`);
  return {
    summary: joinDetails(summaries),
    verdict: { label: joinDetails([archName, label]), tone },
  };
}

function getSections(
  localizer: Localizer,
  results: ArchLengthResults,
  inputs: ArchLengthInputs,
): ResultSection[] {
  const { t, formatMm } = localizer;
  return ARCHES.map((arch) => {
    const title = t(`analyses:archLength.${arch}`);
    const result = results[arch];
    if (!result) {
      const missingCount = countMissingFields(ARCH_LENGTH_INPUT.toValues(inputs).lengthsMm, arch);
      const note = t('analyses:archLength.incomplete', { missingCount });
      return { title, figure: { value: null, unit: 'mm' }, note };
    }
    return {
      title,
      verdict: classifyDiscrepancy(localizer, result.discrepancy),
      figure: { value: result.discrepancy, unit: 'mm', isSigned: true },
      rows: [
        { label: t('analyses:archLength.available'), value: formatMm(result.available) },
        { label: t('analyses:archLength.required'), value: formatMm(result.required) },
      ],
    };
  });
}

function getComparedResults({ t }: Localizer, results: ArchLengthResults): ComparedResult[] {
  return ARCHES.flatMap((arch) =>
    (['available', 'required', 'discrepancy'] as const).map((name) => ({
      label: joinDetails([t(`analyses:archLength.${arch}`), t(`analyses:archLength.${name}`)]),
      value: results[arch]?.[name],
      unit: 'mm',
      isSigned: name === 'discrepancy',
    })),
  );
}

export const archLengthMethod: MethodDescription<ArchLengthInputs, ArchLengthResults> = {
  ...ARCH_LENGTH_INPUT,
  version: '1',
  canCopyBoltonWidths: true,
  resultsSchema: archLengthResultsSchema,
  calculateResults: calculateArchLength,
  getSpaceInstructions: ({ t }) => t('analyses:archLength.spaceInstructions'),
  getHeadline,
  getSections,
  getPendingSections: (localizer, inputs) =>
    getSections(localizer, { upper: null, lower: null }, inputs),
  getComparedResults,
};
