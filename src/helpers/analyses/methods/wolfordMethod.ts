import { BOLTON_SCOPES } from '@/domain/analysis/calculateBolton';
import {
  calculateWolford,
  isFlaggedDifference,
  WOLFORD_SEGMENTS,
  type WolfordResults,
  wolfordResultsSchema,
} from '@/domain/analysis/calculateWolford';

import type { MethodDescription } from '../methodDescription';
import { toSignedLength } from '../quantity';
import { FULL_DENTITION_INPUT, type FullDentitionInputs } from './fullDentitionInput';
import { getWolfordPendingSections, getWolfordSections } from './wolfordSections';

export const wolfordMethod: MethodDescription<FullDentitionInputs, WolfordResults> = {
  ...FULL_DENTITION_INPUT,
  version: '1',
  canCopyBoltonWidths: true,
  resultsSchema: wolfordResultsSchema,
  calculateResults: ({ widths }) => calculateWolford(widths),
  getHeadline({ t, formatMm, formatSignedMm }, { segments }) {
    const { measured, expected, diff } = segments.upperAnterior;
    return {
      summary: t('analyses:wolford.summary', {
        measured: formatMm(measured),
        expected: formatMm(expected),
      }),
      verdict: {
        label: `${t('analyses:wolford.segment.upperAnterior')} ${formatSignedMm(diff)}`,
        tone: isFlaggedDifference(diff) ? 'warning' : 'success',
      },
    };
  },
  getSections: getWolfordSections,
  getPendingSections: getWolfordPendingSections,
  getFlaggedTeeth: ({ rows }) =>
    rows.filter(({ diff }) => isFlaggedDifference(diff)).map(({ fdi }) => fdi),
  getComparedGroups: ({ t }, results) => [
    {
      heading: t('analyses:wolford.segments'),
      results: WOLFORD_SEGMENTS.map((segment) => ({
        label: t(`analyses:wolford.segment.${segment}`),
        ...toSignedLength(results.segments[segment].diff),
      })),
    },
    {
      heading: t('analyses:wolford.crossCheck'),
      results: BOLTON_SCOPES.map((scope) => ({
        label: t(`analyses:wolford.${scope}Rule`),
        ...toSignedLength(results[`${scope}DiscrepancyMm`]),
      })),
    },
  ],
};
