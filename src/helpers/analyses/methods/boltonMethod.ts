import {
  BOLTON_SCOPES,
  BOLTON_TEETH,
  type BoltonResults,
  boltonResultsSchema,
  calculateBolton,
  calculateBoltonRatio,
  selectBoltonRatio,
} from '@/domain/analysis/calculateBolton';
import { hasWidths } from '@/domain/analysis/toothWidth';
import { ARCHES } from '@/domain/dentition/arch';
import type { Localizer } from '@/i18n/localizer';

import type { ComparedGroup, ComparedResult, MethodDescription } from '../methodDescription';
import type { Verdict } from '../resultSection';
import { getBoltonSections } from './boltonSections';
import { FULL_DENTITION_INPUT, type FullDentitionInputs } from './fullDentitionInput';

/** Names the largest excess among the ratios that are outside the norm. */
function createHeadlineVerdict(localizer: Localizer, results: BoltonResults): Verdict {
  const { t, formatMm } = localizer;
  const [outlier] = BOLTON_SCOPES.map((scope) => ({ scope, ...selectBoltonRatio(results, scope) }))
    .filter(({ status }) => status !== 'within')
    .sort((a, b) => b.excess.mm - a.excess.mm);
  if (!outlier) return { label: t('analyses:bolton.status.within'), tone: 'success' };
  const { scope, excess } = outlier;
  const excessName = t(`analyses:bolton.scope.${scope}`, {
    excess: t(`analyses:bolton.excess.${excess.arch}`),
  });
  return { label: `${excessName} ${formatMm(excess.mm)}`, tone: 'warning' };
}

function getComparedGroups({ t }: Localizer, results: BoltonResults): ComparedGroup[] {
  return BOLTON_SCOPES.map((scope) => {
    const { ratio, excess } = selectBoltonRatio(results, scope);
    const excesses = ARCHES.map<ComparedResult>((arch) => ({
      label: t(`analyses:bolton.excess.${arch}`),
      value: excess.arch === arch ? excess.mm : 0,
      unit: 'mm',
    }));
    return {
      heading: t(`analyses:bolton.sums.${scope}`),
      results: [
        { label: t(`analyses:bolton.ratio.${scope}`), value: ratio, unit: '%' },
        ...excesses,
      ],
    };
  });
}

export const boltonMethod: MethodDescription<FullDentitionInputs, BoltonResults> = {
  ...FULL_DENTITION_INPUT,
  version: '1',
  resultsSchema: boltonResultsSchema,
  calculateResults: ({ widths }) => calculateBolton(widths),
  getHeadline: (localizer, results) => ({
    summary: localizer.t('analyses:bolton.summary', {
      anterior: localizer.formatPercent(results.anteriorRatio, 2),
      overall: localizer.formatPercent(results.overallRatio, 2),
    }),
    verdict: createHeadlineVerdict(localizer, results),
  }),
  getSections: (localizer, results, { widths }) =>
    getBoltonSections(localizer, widths, (scope) => selectBoltonRatio(results, scope)),
  getPendingSections: (localizer, { widths }) =>
    getBoltonSections(localizer, widths, (scope) =>
      hasWidths(widths, BOLTON_TEETH[scope]) ? calculateBoltonRatio(widths, scope) : undefined,
    ),
  getComparedGroups,
};
