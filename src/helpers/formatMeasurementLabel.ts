import type { AnalysisField } from '@/domain/analysis/analysisField';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Localizer } from '@/i18n/localizer';

import { ANALYSIS_TYPES, getMethod } from './analyses/analysisMethods';
import { formatFieldTitle } from './analyses/fieldText';

const ALL_FIELDS = ANALYSIS_TYPES.flatMap((type) => getMethod(type).fields);

/** Returns the tooth or space that was measured. A free measurement has none. */
export function findMeasuredField({ fieldId }: Measurement): AnalysisField | undefined {
  return ALL_FIELDS.find(({ id }) => id === fieldId);
}

/** Returns the title of the measured tooth or space, or else the label that the user gave. */
export function formatMeasurementLabel(localizer: Localizer, measurement: Measurement): string {
  const field = findMeasuredField(measurement);
  return field ? formatFieldTitle(localizer, field) : measurement.label;
}
