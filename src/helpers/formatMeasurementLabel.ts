import type { Measurement } from '@/domain/measurement/measurement';
import type { Localizer } from '@/i18n/localizer';

import { ANALYSIS_TYPES, getMethod } from './analyses/analysisMethods';
import { formatFieldTitle } from './analyses/fieldText';

const ALL_FIELDS = ANALYSIS_TYPES.flatMap((type) => getMethod(type).fields);

/** Returns the title of the measured tooth or space, or else the label that the user gave. */
export function formatMeasurementLabel(
  localizer: Localizer,
  { fieldId, label }: Measurement,
): string {
  const field = ALL_FIELDS.find(({ id }) => id === fieldId);
  return field ? formatFieldTitle(localizer, field) : label;
}
