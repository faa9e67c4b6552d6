import {
  LOWER_INCISORS,
  type MoyersInputs,
  type MoyersResults,
} from '@/domain/analysis/calculateMoyers';
import { MOYERS_SUM_RANGE } from '@/domain/analysis/moyersTable';
import { hasWidths, sumWidths } from '@/domain/analysis/toothWidth';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import type { Localizer } from '@/i18n/localizer';

import { formatRangeLimits } from '../fieldText';
import type { ResultSection } from '../resultSection';

export function getPredictionMm(results: MoyersResults, arch: Arch): number {
  return arch === 'upper' ? results.predictedUpper : results.predictedLower;
}

function createPredictionSection(
  { t }: Localizer,
  arch: Arch,
  predictionMm?: number,
  caption?: string,
): ResultSection {
  return {
    title: t(`analyses:moyers.prediction.${arch}`),
    figure: { value: predictionMm, unit: 'mm', caption },
    note: t('analyses:moyers.predictionNote'),
  };
}

export function getMoyersSections(
  localizer: Localizer,
  results: MoyersResults,
  { probability }: MoyersInputs,
): ResultSection[] {
  const { t, formatMm, formatPercent } = localizer;
  const caption = t('analyses:moyers.atProbability', {
    probability: formatPercent(probability, 0),
  });
  const derivation = results.tableOrigin === 'transcribed' ? undefined : results.tableOrigin;
  return [
    ...ARCHES.map<ResultSection>((arch) => ({
      ...createPredictionSection(localizer, arch, getPredictionMm(results, arch), caption),
      verdict: derivation && { label: t(`analyses:moyers.${derivation}`), tone: 'warning' },
      rows: [
        { label: t('analyses:moyers.crossCheck'), value: formatMm(results.tanakaJohnston[arch]) },
      ],
    })),
    {
      title: t('analyses:moyers.table'),
      isDetail: true,
      rows: [
        { label: t('analyses:moyers.incisorSum'), value: formatMm(results.incisorSum) },
        { label: t('analyses:moyers.tableRow'), value: formatMm(results.tableRow) },
        { label: t('analyses:probability.label'), value: formatPercent(probability, 0) },
      ],
      note: derivation && t(`analyses:moyers.${derivation}Note`),
    },
  ];
}

export function getMoyersPendingSections(
  localizer: Localizer,
  { incisors }: MoyersInputs,
): ResultSection[] {
  const { t } = localizer;
  if (!hasWidths(incisors, LOWER_INCISORS)) {
    return ARCHES.map((arch) => createPredictionSection(localizer, arch));
  }
  return [
    {
      title: t('analyses:moyers.incisorSum'),
      verdict: { label: t('analyses:moyers.outOfRange'), tone: 'danger' },
      figure: { value: sumWidths(incisors, LOWER_INCISORS), unit: 'mm' },
      note: t('analyses:moyers.outOfRangeNote', formatRangeLimits(localizer, MOYERS_SUM_RANGE)),
    },
  ];
}
