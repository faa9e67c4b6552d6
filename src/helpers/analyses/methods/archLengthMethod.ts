import {
  type ArchLengthInputs,
  type ArchLengthResults,
  archLengthResultsSchema,
  calculateArchLength,
} from '@/domain/analysis/calculateArchLength';
import { ARCHES } from '@/domain/dentition/arch';
import type { Localizer } from '@/i18n/localizer';

import { ARCH_LENGTH_INPUT, countMissingFields, getArchFields } from './archLengthInput';
import { joinDetails } from '../../joinDetails';
import type { ComparedGroup, Headline, MethodDescription } from '../methodDescription';
import { formatQuantity, toSignedLength } from '../quantity';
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
  const { t } = localizer;
  const { lengthsMm } = ARCH_LENGTH_INPUT.toValues(inputs);
  return ARCHES.map((arch) => {
    const result = results[arch];
    const section = {
      title: t(`analyses:archLength.${arch}`),
      figure: toSignedLength(result?.discrepancy),
      rows: (['available', 'required'] as const).map((key) => ({
        label: t(`analyses:archLength.${key}`),
        value: formatQuantity(localizer, { value: result?.[key], unit: 'mm' }),
      })),
    };
    if (result) return { ...section, verdict: classifyDiscrepancy(localizer, result.discrepancy) };
    const hasLength = getArchFields(arch).some(({ id }) => lengthsMm[id] !== undefined);
    if (!hasLength) {
      return {
        ...section,
        verdict: { label: t('analyses:archLength.notMeasured'), tone: 'neutral' },
      };
    }
    const missingCount = countMissingFields(lengthsMm, arch);
    return { ...section, note: t('analyses:archLength.incomplete', { missingCount }) };
  });
}

function getComparedGroups({ t }: Localizer, results: ArchLengthResults): ComparedGroup[] {
  return ARCHES.map((arch) => ({
    heading: t(`analyses:archLength.${arch}`),
    results: (['available', 'required', 'discrepancy'] as const).map((key) => ({
      label: t(`analyses:archLength.${key}`),
      value: results[arch]?.[key],
      unit: 'mm',
      isSigned: key === 'discrepancy',
    })),
  }));
}

export const archLengthMethod: MethodDescription<ArchLengthInputs, ArchLengthResults> = {
  ...ARCH_LENGTH_INPUT,
  version: '1',
  canCopyBoltonWidths: true,
  resultsSchema: archLengthResultsSchema,
  calculateResults: calculateArchLength,
  getPartialResultLabel({ t }, { upper, lower }) {
    if (upper && lower) return undefined;
    return t(`analyses:archLength.${upper ? 'upperOnly' : 'lowerOnly'}`);
  },
  getSpaceInstructions: ({ t }) => t('analyses:archLength.spaceInstructions'),
  getHeadline,
  getSections,
  getPendingSections: (localizer, inputs) =>
    getSections(localizer, { upper: null, lower: null }, inputs),
  getComparedGroups,
};
