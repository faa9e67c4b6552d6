import type { AnalysisField } from '@/domain/analysis/analysisField';
import { ARCHES } from '@/domain/dentition/arch';
import { getQuadrantArch } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import type { Analysis } from './analysis';
import { getChartRows, getSpaceFields, getToothFields } from './chartLayout';
import { formatFieldTitle } from './fieldText';
import { formatQuantityValue, type Quantity } from './quantity';
import type { ResultSection, ResultTable, ResultTableRow } from './resultSection';

/** Two analyses of one method. */
interface AnalysisPair {
  earlier: Analysis;
  later: Analysis;
}

/** The change has no value when either side has none. */
function getChange(earlier: Quantity, later: Quantity): Quantity {
  const value =
    typeof earlier.value === 'number' && typeof later.value === 'number'
      ? later.value - earlier.value
      : null;
  return { value, unit: later.unit, isSigned: true };
}

function getLength({ values }: Analysis, { id }: AnalysisField): Quantity {
  return { value: values.lengthsMm[id], unit: 'mm' };
}

export function getFieldChange({ earlier, later }: AnalysisPair, field: AnalysisField): Quantity {
  return getChange(getLength(earlier, field), getLength(later, field));
}

export function hasFieldChanged({ earlier, later }: AnalysisPair, field: AnalysisField): boolean {
  return getLength(earlier, field).value !== getLength(later, field).value;
}

function createRow(
  localizer: Localizer,
  label: string,
  earlier: Quantity,
  later: Quantity,
): ResultTableRow {
  const quantities = [earlier, later, getChange(earlier, later)];
  return {
    cells: [label, ...quantities.map((quantity) => formatQuantityValue(localizer, quantity))],
    isFlagged: earlier.value !== later.value,
  };
}

function createProbabilityRows(
  { t, formatSignedDecimal }: Localizer,
  pair: AnalysisPair,
): ResultTableRow[] {
  const earlier = pair.earlier.values.probability;
  const later = pair.later.values.probability;
  if (!earlier || !later) return [];
  const label = `${t('analyses:probability.label')} (%)`;
  const cells = [label, String(earlier), String(later), formatSignedDecimal(later - earlier, 0)];
  return [{ cells, isFlagged: earlier !== later }];
}

function createTable({ t }: Localizer, heading: string, rows: ResultTableRow[]): ResultTable {
  const columns = [heading, t('comparison:earlier'), t('comparison:later'), t('comparison:change')];
  return { columns, labelColumnWeight: 2.2, rows, flagTone: 'primary' };
}

export function compareResults(localizer: Localizer, pair: AnalysisPair): ResultSection {
  const { t } = localizer;
  const { earlier, later } = pair;
  const laterGroups = later.method.getComparedGroups(localizer, later.results);
  const tables = earlier.method
    .getComparedGroups(localizer, earlier.results)
    .map(({ heading, results }, groupIndex) => {
      const laterResults = laterGroups[groupIndex].results;
      const probabilityRows = groupIndex === 0 ? createProbabilityRows(localizer, pair) : [];
      const rows = results.map((result, index) =>
        createRow(localizer, `${result.label} (${result.unit})`, result, laterResults[index]),
      );
      return createTable(localizer, heading, [...probabilityRows, ...rows]);
    });
  return { title: t('comparison:results'), tables, note: t('comparison:resultsNote') };
}

/** Returns two groups of equal size: the arches, or the teeth of the only arch and the spaces. */
function groupFields(
  { t }: Localizer,
  fields: AnalysisField[],
): { heading: string; fields: AnalysisField[] }[] {
  if (getChartRows(fields).length === 1) {
    return [
      { heading: t('comparison:widths'), fields: getToothFields(fields) },
      { heading: t('comparison:spaces'), fields: getSpaceFields(fields) },
    ];
  }
  return ARCHES.map((arch) => ({
    heading: t(`analyses:arch.${arch}`),
    fields: fields.filter(({ quadrant }) => getQuadrantArch(quadrant) === arch),
  }));
}

export function compareInputs(
  localizer: Localizer,
  { earlier, later }: AnalysisPair,
): ResultSection {
  const { t } = localizer;
  const tables = groupFields(localizer, later.method.fields).map(({ heading, fields }) => {
    const rows = fields.map((field) =>
      createRow(
        localizer,
        formatFieldTitle(localizer, field),
        getLength(earlier, field),
        getLength(later, field),
      ),
    );
    return createTable(localizer, heading, rows);
  });
  return { title: t('comparison:inputs'), tables, note: t('comparison:inputsNote') };
}
