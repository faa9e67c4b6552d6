import type { AnalysisField } from '@/domain/analysis/analysisField';
import { ARCHES } from '@/domain/dentition/arch';
import { getQuadrantArch } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import type { Analysis } from './analysis';
import { formatFieldTitle } from './fieldText';
import { formatQuantityValue, type Quantity } from './quantity';
import type { ResultSection, ResultTable } from './resultSection';

/** Two analyses of one method. */
interface AnalysisPair {
  earlier: Analysis;
  later: Analysis;
}

type TableRow = ResultTable['rows'][number];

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
): TableRow {
  const quantities = [earlier, later, getChange(earlier, later)];
  return {
    cells: [label, ...quantities.map((quantity) => formatQuantityValue(localizer, quantity))],
    isFlagged: earlier.value !== later.value,
  };
}

function createProbabilityRows(
  { t, formatSignedDecimal }: Localizer,
  pair: AnalysisPair,
): TableRow[] {
  const earlier = pair.earlier.values.probability;
  const later = pair.later.values.probability;
  if (!earlier || !later) return [];
  const label = `${t('analyses:probability.label')} (%)`;
  const cells = [label, String(earlier), String(later), formatSignedDecimal(later - earlier, 0)];
  return [{ cells, isFlagged: earlier !== later }];
}

function createTable({ t }: Localizer, heading: string, rows: TableRow[]): ResultTable {
  const columns = [heading, t('comparison:earlier'), t('comparison:later'), t('comparison:change')];
  return { columns, labelColumnWeight: 2.4, rows, flagTone: 'primary' };
}

export function compareResults(localizer: Localizer, pair: AnalysisPair): ResultSection {
  const { t } = localizer;
  const { earlier, later } = pair;
  const laterResults = later.method.getComparedResults(localizer, later.results);
  const rows = earlier.method
    .getComparedResults(localizer, earlier.results)
    .map((result, index) =>
      createRow(localizer, `${result.label} (${result.unit})`, result, laterResults[index]),
    );
  const heading = t(`analyses:${later.type}.name`);
  return {
    title: t('comparison:results'),
    tables: [createTable(localizer, heading, [...createProbabilityRows(localizer, pair), ...rows])],
    note: t('comparison:resultsNote'),
  };
}

export function compareInputs(
  localizer: Localizer,
  { earlier, later }: AnalysisPair,
): ResultSection {
  const { t } = localizer;
  const tables = ARCHES.map((arch) => {
    const rows = later.method.fields
      .filter(({ quadrant }) => getQuadrantArch(quadrant) === arch)
      .map((field) =>
        createRow(
          localizer,
          formatFieldTitle(localizer, field),
          getLength(earlier, field),
          getLength(later, field),
        ),
      );
    return createTable(localizer, t(`analyses:arch.${arch}`), rows);
  });
  return { title: t('comparison:inputs'), tables, note: t('comparison:inputsNote') };
}
