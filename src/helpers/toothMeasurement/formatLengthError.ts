import { type AnalysisField, getFieldRange } from '@/domain/analysis/analysisField';
import { isInRange } from '@/domain/analysis/lengthRange';
import type { Localizer } from '@/i18n/localizer';

import { formatFieldTitle, formatRangeLimits } from '../analyses/fieldText';

/** Returns why `lengthMm` is refused for `field`, or null if it is in range. */
export function formatLengthError(
  localizer: Localizer,
  field: AnalysisField,
  lengthMm: number,
): string | null {
  const range = getFieldRange(field);
  if (isInRange(lengthMm, range)) return null;
  return localizer.t('toothMeasurement:outOfRange', {
    name: formatFieldTitle(localizer, field),
    length: localizer.formatMm(lengthMm),
    ...formatRangeLimits(localizer, range),
  });
}
