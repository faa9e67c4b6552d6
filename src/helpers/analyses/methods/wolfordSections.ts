import { BOLTON_SCOPES, type NormStatus } from '@/domain/analysis/calculateBolton';
import {
  calculateAverageDifference,
  isFlaggedDifference,
  WOLFORD_SEGMENTS,
  type WolfordResults,
} from '@/domain/analysis/calculateWolford';
import { ARCHES } from '@/domain/dentition/arch';
import { ALL_TEETH, getToothArch } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import type { FullDentitionInputs } from './fullDentitionInput';
import { formatUnmeasuredTeeth } from '../fieldText';
import { formatQuantity, NO_VALUE_TEXT, toSignedLength } from '../quantity';
import { createNormVerdict, type ResultSection } from '../resultSection';

const HEADLINE_ROW_KEYS = ['measured', 'expected'] as const;

function classifyDifference(diffMm: number): NormStatus {
  if (!isFlaggedDifference(diffMm)) return 'within';
  return diffMm > 0 ? 'above' : 'below';
}

function createHeadlineSection({ t, formatMm }: Localizer, results: WolfordResults): ResultSection {
  const segment = results.segments.upperAnterior;
  const status = classifyDifference(segment.diff);
  return {
    title: t('analyses:wolford.headline'),
    verdict: createNormVerdict(t(`analyses:wolford.status.${status}`), status),
    figure: toSignedLength(segment.diff),
    rows: HEADLINE_ROW_KEYS.map((key) => ({
      label: t(`analyses:wolford.${key}`),
      value: formatMm(segment[key]),
    })),
    note: t('analyses:wolford.headlineNote'),
  };
}

function createSegmentSection(localizer: Localizer, results?: WolfordResults): ResultSection {
  const { t } = localizer;
  return {
    title: t('analyses:wolford.segments'),
    tiles: WOLFORD_SEGMENTS.map((segment) => ({
      label: t(`analyses:wolford.segment.${segment}`),
      quantity: toSignedLength(results?.segments[segment].diff),
      isFlagged: results?.flaggedSegments.includes(segment),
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

function createCrossCheckSection(localizer: Localizer, results?: WolfordResults): ResultSection {
  const { t } = localizer;
  return {
    title: t('analyses:wolford.crossCheck'),
    isDetail: true,
    rows: BOLTON_SCOPES.map((scope) => ({
      label: t(`analyses:wolford.${scope}Rule`),
      value: formatQuantity(localizer, toSignedLength(results?.[`${scope}DiscrepancyMm`])),
    })),
    note: t('analyses:wolford.crossCheckNote'),
  };
}

function createAsymmetrySection({ t }: Localizer, { asymmetries }: WolfordResults): ResultSection {
  return {
    title: t('analyses:wolford.asymmetries'),
    isDetail: true,
    tiles: asymmetries.map(({ rightFdi, leftFdi, diff }) => ({
      label: `${rightFdi} − ${leftFdi}`,
      quantity: toSignedLength(diff),
    })),
    note: t(`analyses:wolford.${asymmetries.length > 0 ? 'asymmetriesNote' : 'noAsymmetry'}`),
  };
}

export function getWolfordSections(localizer: Localizer, results: WolfordResults): ResultSection[] {
  return [
    createHeadlineSection(localizer, results),
    createSegmentSection(localizer, results),
    createTableSection(localizer, results),
    createCrossCheckSection(localizer, results),
    createAsymmetrySection(localizer, results),
  ];
}

export function getWolfordPendingSections(
  localizer: Localizer,
  { widths }: FullDentitionInputs,
): ResultSection[] {
  const { t } = localizer;
  const caption = formatUnmeasuredTeeth(localizer, widths, ALL_TEETH);
  return [
    {
      title: t('analyses:wolford.headline'),
      figure: { value: null, unit: 'mm', caption },
      rows: HEADLINE_ROW_KEYS.map((key) => ({
        label: t(`analyses:wolford.${key}`),
        value: NO_VALUE_TEXT,
      })),
      note: t('analyses:wolford.headlineNote'),
    },
    createSegmentSection(localizer),
    createCrossCheckSection(localizer),
  ];
}
