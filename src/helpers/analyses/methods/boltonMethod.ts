import {
  BOLTON_NORMS,
  BOLTON_SCOPES,
  BOLTON_TEETH,
  type BoltonRatio,
  type BoltonResults,
  boltonResultsSchema,
  type BoltonScope,
  calculateBolton,
  calculateBoltonRatio,
  selectBoltonRatio,
} from '@/domain/analysis/calculateBolton';
import { hasWidths } from '@/domain/analysis/toothWidth';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import type { Localizer } from '@/i18n/localizer';

import { createGauge } from '../gauge';
import type { ComparedResult, MethodDescription } from '../methodDescription';
import { createNormVerdict, type ResultSection, type Verdict } from '../resultSection';
import { FULL_DENTITION_INPUT, type FullDentitionInputs } from './fullDentitionInput';

function createPendingSection(localizer: Localizer, scope: BoltonScope): ResultSection {
  return {
    title: localizer.t(`analyses:bolton.ratio.${scope}`),
    figure: { value: null, unit: '%' },
    gauge: createGauge(localizer, BOLTON_NORMS[scope]),
    note: localizer.t(`analyses:bolton.pending.${scope}`),
  };
}

function createRatioSection(
  localizer: Localizer,
  scope: BoltonScope,
  { ratio, deviation, status, excess, deficiency }: BoltonRatio,
): ResultSection {
  const { t, formatMm, formatSignedDecimal } = localizer;
  const caption = t('analyses:bolton.deviation', { deviation: formatSignedDecimal(deviation, 2) });
  return {
    title: t(`analyses:bolton.ratio.${scope}`),
    verdict: createNormVerdict(t(`analyses:bolton.status.${status}`), status),
    figure: { value: ratio, unit: '%', caption },
    gauge: createGauge(localizer, BOLTON_NORMS[scope], ratio),
    rows: [{ label: t(`analyses:bolton.excess.${excess.arch}`), value: formatMm(excess.mm) }],
    note:
      deficiency.arch === 'none'
        ? undefined
        : t(`analyses:bolton.deficiency.${deficiency.arch}`, { amount: formatMm(deficiency.mm) }),
  };
}

function formatExcessName({ t }: Localizer, scope: BoltonScope, arch: Arch | 'none'): string {
  return t(`analyses:bolton.scope.${scope}`, { excess: t(`analyses:bolton.excess.${arch}`) });
}

/** Names the largest excess among the ratios that are outside the norm. */
function createHeadlineVerdict(localizer: Localizer, results: BoltonResults): Verdict {
  const { t, formatMm } = localizer;
  const [outlier] = BOLTON_SCOPES.map((scope) => ({ scope, ...selectBoltonRatio(results, scope) }))
    .filter(({ status }) => status !== 'within')
    .sort((a, b) => b.excess.mm - a.excess.mm);
  if (!outlier) return { label: t('analyses:bolton.status.within'), tone: 'success' };
  const { scope, excess } = outlier;
  const label = `${formatExcessName(localizer, scope, excess.arch)} ${formatMm(excess.mm)}`;
  return { label, tone: 'warning' };
}

function getComparedResults(localizer: Localizer, results: BoltonResults): ComparedResult[] {
  const { t } = localizer;
  return BOLTON_SCOPES.flatMap((scope) => {
    const { ratio, excess } = selectBoltonRatio(results, scope);
    const excesses = ARCHES.map<ComparedResult>((arch) => ({
      label: formatExcessName(localizer, scope, arch),
      value: excess.arch === arch ? excess.mm : 0,
      unit: 'mm',
    }));
    return [{ label: t(`analyses:bolton.ratio.${scope}`), value: ratio, unit: '%' }, ...excesses];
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
  getSections: (localizer, results) =>
    BOLTON_SCOPES.map((scope) =>
      createRatioSection(localizer, scope, selectBoltonRatio(results, scope)),
    ),
  getPendingSections: (localizer, { widths }) =>
    BOLTON_SCOPES.map((scope) =>
      hasWidths(widths, BOLTON_TEETH[scope])
        ? createRatioSection(localizer, scope, calculateBoltonRatio(widths, scope))
        : createPendingSection(localizer, scope),
    ),
  getComparedResults,
};
