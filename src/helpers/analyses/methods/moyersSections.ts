import {
  LOWER_INCISORS,
  type MoyersInputs,
  type MoyersResults,
} from '@/domain/analysis/calculateMoyers';
import { MOYERS_SUM_RANGE, type MoyersProbability } from '@/domain/analysis/moyersTable';
import { hasWidths, sumWidths } from '@/domain/analysis/toothWidth';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import type { Localizer } from '@/i18n/localizer';

import { formatRangeLimits, formatUnmeasuredTeeth } from '../fieldText';
import { formatQuantity } from '../quantity';
import type { ResultSection } from '../resultSection';

export function getPredictionMm(results: MoyersResults, arch: Arch): number {
  return arch === 'upper' ? results.predictedUpper : results.predictedLower;
}

/** Returns how the table cell was derived, or undefined for a cell of the chart itself. */
function getDerivation(
  results?: Partial<MoyersResults>,
): 'interpolated' | 'extrapolated' | undefined {
  return results?.tableOrigin === 'transcribed' ? undefined : results?.tableOrigin;
}

function createPredictionSections(
  localizer: Localizer,
  caption: string,
  results?: MoyersResults,
): ResultSection[] {
  const { t } = localizer;
  const derivation = getDerivation(results);
  return ARCHES.map((arch) => ({
    title: t(`analyses:moyers.prediction.${arch}`),
    verdict: derivation && { label: t(`analyses:moyers.${derivation}`), tone: 'warning' },
    figure: { value: results && getPredictionMm(results, arch), unit: 'mm', caption },
    rows: [
      {
        label: t('analyses:moyers.crossCheck'),
        value: formatQuantity(localizer, { value: results?.tanakaJohnston[arch], unit: 'mm' }),
      },
    ],
    note: t('analyses:moyers.predictionNote'),
  }));
}

function createTableSection(
  localizer: Localizer,
  probability: MoyersProbability,
  results?: Partial<MoyersResults>,
): ResultSection {
  const { t, formatPercent } = localizer;
  const derivation = getDerivation(results);
  const sumRows = (['incisorSum', 'tableRow'] as const).map((key) => ({
    label: t(`analyses:moyers.${key}`),
    value: formatQuantity(localizer, { value: results?.[key], unit: 'mm' }),
  }));
  return {
    title: t('analyses:moyers.table'),
    isDetail: true,
    rows: [
      ...sumRows,
      { label: t('analyses:probability.label'), value: formatPercent(probability, 0) },
    ],
    note: derivation && t(`analyses:moyers.${derivation}Note`),
  };
}

export function getMoyersSections(
  localizer: Localizer,
  results: MoyersResults,
  { probability }: MoyersInputs,
): ResultSection[] {
  const caption = localizer.t('analyses:moyers.atProbability', {
    probability: localizer.formatPercent(probability, 0),
  });
  return [
    ...createPredictionSections(localizer, caption, results),
    createTableSection(localizer, probability, results),
  ];
}

export function getMoyersPendingSections(
  localizer: Localizer,
  { incisors, probability }: MoyersInputs,
): ResultSection[] {
  const { t } = localizer;
  if (!hasWidths(incisors, LOWER_INCISORS)) {
    const caption = formatUnmeasuredTeeth(localizer, incisors, LOWER_INCISORS);
    return [
      ...createPredictionSections(localizer, caption),
      createTableSection(localizer, probability),
    ];
  }
  const incisorSum = sumWidths(incisors, LOWER_INCISORS);
  return [
    {
      title: t('analyses:moyers.incisorSum'),
      verdict: { label: t('analyses:moyers.outOfRange'), tone: 'danger' },
      figure: { value: incisorSum, unit: 'mm' },
      note: t('analyses:moyers.outOfRangeNote', formatRangeLimits(localizer, MOYERS_SUM_RANGE)),
    },
    { ...createTableSection(localizer, probability, { incisorSum }), isDetail: false },
  ];
}
