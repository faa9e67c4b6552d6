import { BOLTON_SCOPES, type NormStatus } from '@/domain/analysis/calculateBolton';
import {
  calculateAverageDifference,
  calculateWolford,
  isFlaggedDifference,
  WOLFORD_SEGMENTS,
  type WolfordResults,
  wolfordResultsSchema,
} from '@/domain/analysis/calculateWolford';
import { ARCHES } from '@/domain/dentition/arch';
import { getToothArch } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import type { MethodDescription } from '../methodDescription';
import { createNormVerdict, type ResultSection } from '../resultSection';
import { FULL_DENTITION_INPUT, type FullDentitionInputs } from './fullDentitionInput';

function classifyDifference(diffMm: number): NormStatus {
  if (!isFlaggedDifference(diffMm)) return 'within';
  return diffMm > 0 ? 'above' : 'below';
}

function createHeadlineSection({ t, formatMm }: Localizer, results: WolfordResults): ResultSection {
  const { measured, expected, diff } = results.segments.upperAnterior;
  const status = classifyDifference(diff);
  return {
    title: t('analyses:wolford.headline'),
    verdict: createNormVerdict(t(`analyses:wolford.status.${status}`), status),
    figure: { value: diff, unit: 'mm', isSigned: true },
    rows: [
      { label: t('analyses:wolford.measured'), value: formatMm(measured) },
      { label: t('analyses:wolford.expected'), value: formatMm(expected) },
    ],
  };
}

function createSegmentSection(localizer: Localizer, results: WolfordResults): ResultSection {
  const { t, formatSignedMm } = localizer;
  return {
    title: t('analyses:wolford.segments'),
    tiles: WOLFORD_SEGMENTS.map((segment) => ({
      label: t(`analyses:wolford.segment.${segment}`),
      value: formatSignedMm(results.segments[segment].diff),
      isFlagged: results.flaggedSegments.includes(segment),
    })),
    note: t('analyses:wolford.segmentsNote'),
  };
}

function createTableSection(localizer: Localizer, results: WolfordResults): ResultSection {
  const { t, formatDecimal, formatSignedDecimal } = localizer;
  const columnKeys = ['tooth', 'measured', 'expected', 'difference', 'average'] as const;
  return {
    title: t('analyses:wolford.table'),
    isDetail: true,
    tables: ARCHES.map((arch) => ({
      columns: columnKeys.map((key) => t(`analyses:wolford.${key}`)),
      labelColumnWeight: 0.65,
      rows: results.rows
        .filter(({ fdi }) => getToothArch(fdi) === arch)
        .map(({ fdi, measured, expected, diff }) => ({
          cells: [
            String(fdi),
            formatDecimal(measured, 1),
            formatDecimal(expected, 1),
            formatSignedDecimal(diff, 1),
            formatSignedDecimal(calculateAverageDifference(fdi), 1),
          ],
          isFlagged: isFlaggedDifference(diff),
        })),
    })),
    note: t('analyses:wolford.tableNote'),
  };
}

function createCrossCheckSection(localizer: Localizer, results: WolfordResults): ResultSection {
  const { t, formatSignedMm } = localizer;
  return {
    title: t('analyses:wolford.crossCheck'),
    isDetail: true,
    rows: BOLTON_SCOPES.map((scope) => ({
      label: t(`analyses:wolford.${scope}Rule`),
      value: formatSignedMm(results[`${scope}DiscrepancyMm`]),
    })),
    note: t('analyses:wolford.crossCheckNote'),
  };
}

function createAsymmetrySection(
  { t, formatSignedMm }: Localizer,
  { asymmetries }: WolfordResults,
): ResultSection {
  return {
    title: t('analyses:wolford.asymmetries'),
    isDetail: true,
    tiles: asymmetries.map(({ rightFdi, leftFdi, diff }) => ({
      label: `${rightFdi} − ${leftFdi}`,
      value: formatSignedMm(diff),
    })),
    note: t(`analyses:wolford.${asymmetries.length > 0 ? 'asymmetriesNote' : 'noAsymmetry'}`),
  };
}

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
  getSections: (localizer, results) => [
    createHeadlineSection(localizer, results),
    createSegmentSection(localizer, results),
    createTableSection(localizer, results),
    createCrossCheckSection(localizer, results),
    createAsymmetrySection(localizer, results),
  ],
  getPendingSections: ({ t }) => [
    {
      title: t('analyses:wolford.headline'),
      figure: { value: null, unit: 'mm' },
      note: t('analyses:wolford.pending'),
    },
  ],
  getFlaggedTeeth: ({ rows }) =>
    rows.filter(({ diff }) => isFlaggedDifference(diff)).map(({ fdi }) => fdi),
  getComparedResults: ({ t }, results) =>
    [
      ...WOLFORD_SEGMENTS.map((segment) => ({
        label: t(`analyses:wolford.segment.${segment}`),
        value: results.segments[segment].diff,
      })),
      ...BOLTON_SCOPES.map((scope) => ({
        label: t(`analyses:wolford.${scope}Rule`),
        value: results[`${scope}DiscrepancyMm`],
      })),
    ].map((result) => ({ ...result, unit: 'mm', isSigned: true })),
};
