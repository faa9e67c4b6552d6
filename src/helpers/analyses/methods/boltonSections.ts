import {
  BOLTON_NORMS,
  BOLTON_SCOPES,
  BOLTON_TEETH,
  type BoltonRatio,
  type BoltonScope,
} from '@/domain/analysis/calculateBolton';
import { subtractLengths } from '@/domain/analysis/tenths';
import { hasWidths, sumWidths, type ToothWidth } from '@/domain/analysis/toothWidth';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import { getToothArch } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import { formatUnmeasuredTeeth } from '../fieldText';
import { createGauge } from '../gauge';
import { formatLength, formatQuantityValue, NO_VALUE_TEXT, toSignedLength } from '../quantity';
import { createNormVerdict, type ResultSection, type ResultTable } from '../resultSection';

function createPendingSection(
  localizer: Localizer,
  scope: BoltonScope,
  widths: ToothWidth[],
): ResultSection {
  const { t } = localizer;
  const caption = formatUnmeasuredTeeth(localizer, widths, BOLTON_TEETH[scope]);
  return {
    title: t(`analyses:bolton.ratio.${scope}`),
    figure: { value: null, unit: '%', caption },
    gauge: createGauge(localizer, BOLTON_NORMS[scope]),
    rows: [{ label: t('analyses:bolton.pending.excess'), value: NO_VALUE_TEXT }],
    note: t(`analyses:bolton.pending.${scope}`),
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

/** Returns the arch's excess as a positive length, or its deficiency as a negative one. */
function getArchDifferenceMm({ excess, deficiency }: BoltonRatio, arch: Arch): number {
  if (excess.arch === arch) return excess.mm;
  return deficiency.arch === arch ? -deficiency.mm : 0;
}

/** The ideal sum follows from the stored excess, so that the table cannot contradict it. */
function createSumTable(
  localizer: Localizer,
  scope: BoltonScope,
  widths: ToothWidth[],
  ratio: BoltonRatio | undefined,
): ResultTable {
  const { t } = localizer;
  const rows = ARCHES.map((arch) => {
    const teeth = BOLTON_TEETH[scope].filter((fdi) => getToothArch(fdi) === arch);
    const sumMm = hasWidths(widths, teeth) ? sumWidths(widths, teeth) : undefined;
    const differenceMm = ratio && getArchDifferenceMm(ratio, arch);
    const idealMm =
      sumMm === undefined || differenceMm === undefined
        ? undefined
        : subtractLengths(sumMm, differenceMm);
    return {
      cells: [
        t(`analyses:arch.${arch}`),
        formatLength(localizer, sumMm),
        formatLength(localizer, idealMm),
        formatQuantityValue(localizer, toSignedLength(differenceMm)),
      ],
    };
  });
  const columnKeys = [scope, 'measured', 'ideal', 'difference'] as const;
  const columns = columnKeys.map((key) => t(`analyses:bolton.sums.${key}`));
  return { columns, labelColumnWeight: 1.4, rows };
}

/** `getRatio` returns undefined for a scope that still lacks a width. */
export function getBoltonSections(
  localizer: Localizer,
  widths: ToothWidth[],
  getRatio: (scope: BoltonScope) => BoltonRatio | undefined,
): ResultSection[] {
  const scopes = BOLTON_SCOPES.map((scope) => ({ scope, ratio: getRatio(scope) }));
  return [
    ...scopes.map(({ scope, ratio }) =>
      ratio
        ? createRatioSection(localizer, scope, ratio)
        : createPendingSection(localizer, scope, widths),
    ),
    {
      title: localizer.t('analyses:bolton.sums.title'),
      isDetail: true,
      tables: scopes.map(({ scope, ratio }) => createSumTable(localizer, scope, widths, ratio)),
      note: localizer.t('analyses:bolton.sums.note'),
    },
  ];
}
