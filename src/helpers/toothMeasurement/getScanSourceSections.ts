import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getSourceLengths } from '@/domain/analysis/scanSource';
import type { Localizer } from '@/i18n/localizer';

import { formatFieldList } from '../analyses/fieldText';
import type { AnalysisValues } from '../analyses/methodDescription';
import type { ResultSection } from '../analyses/resultSection';

/** Names the scans on which `values` were measured, and the fields that were not. */
export function getScanSourceSections(
  localizer: Localizer,
  fields: AnalysisField[],
  { lengthsMm, scanSources = [] }: AnalysisValues,
): ResultSection[] {
  if (scanSources.length === 0) return [];
  const { t, formatDate } = localizer;
  const measuredLengthsMm = getSourceLengths(scanSources);
  const typedFields = fields.filter(({ id }) => lengthsMm[id] && !measuredLengthsMm[id]);
  const rows = scanSources.map(({ displayName, importedAt }) => ({
    label: displayName,
    value: t('toothMeasurement:source.imported', { date: formatDate(importedAt) }),
  }));
  const note =
    typedFields.length > 0
      ? t('toothMeasurement:source.typed', { fields: formatFieldList(localizer, typedFields) })
      : undefined;
  return [{ title: t('toothMeasurement:source.title'), rows, note, isDetail: true }];
}
