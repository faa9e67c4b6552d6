import type { AnalysisField, Landmark } from '@/domain/analysis/analysisField';
import type { LengthRange } from '@/domain/analysis/lengthRange';
import { hasWidths, type ToothWidth } from '@/domain/analysis/toothWidth';
import { getToothType } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';

import { getSpaceFields, getToothFields } from './chartLayout';

const MAX_LISTED_TOOTH_COUNT = 4;

/** Names are composed of capitalized terms, whose order differs by language. */
function toSentenceCase(text: string): string {
  return text[0] + text.slice(1).toLowerCase();
}

function formatLandmark({ t }: Localizer, landmark: Landmark): string {
  if (landmark === 'midline') return t('analyses:space.midline');
  return t(`analyses:space.${landmark.surface}`, { fdi: landmark.fdi });
}

/** Returns "Tooth 12" or "Upper right space". */
export function formatFieldTitle({ t }: Localizer, field: AnalysisField): string {
  if (field.kind === 'tooth') return t('analyses:tooth.title', { fdi: field.fdi });
  const quadrant = t(`analyses:quadrant.${field.quadrant}`);
  if (!field.region) return toSentenceCase(t('analyses:space.title', { quadrant }));
  const region = t(`analyses:space.${field.region}`);
  return toSentenceCase(t('analyses:space.regionTitle', { quadrant, region }));
}

/** Returns "Teeth 12, 22, upper right space". `fields` must not be empty. */
export function formatFieldList(localizer: Localizer, fields: AnalysisField[]): string {
  const teeth = getToothFields(fields).map(({ fdi }) => fdi);
  const titles = getSpaceFields(fields).map((field) => formatFieldTitle(localizer, field));
  if (teeth.length > 0) {
    titles.unshift(
      localizer.t('analyses:tooth.list', { count: teeth.length, teeth: teeth.join(', ') }),
    );
  }
  return toSentenceCase(titles.join(', '));
}

/** Returns "Upper right lateral incisor" or "From the distal of 12 to the mesial of 16". */
export function formatFieldDescription(localizer: Localizer, field: AnalysisField): string {
  const { t } = localizer;
  if (field.kind === 'space') {
    const start = formatLandmark(localizer, field.start);
    return t('analyses:space.span', { start, end: formatLandmark(localizer, field.end) });
  }
  const quadrant = t(`analyses:quadrant.${field.quadrant}`);
  const type = t(`analyses:tooth.${getToothType(field.fdi)}`);
  return toSentenceCase(t('analyses:tooth.name', { quadrant, type }));
}

/** Returns "To measure: teeth 35, 36" or "To measure: 12 teeth". */
export function formatUnmeasuredTeeth(
  { t }: Localizer,
  widths: ToothWidth[],
  teeth: number[],
): string {
  const unmeasuredTeeth = teeth.filter((fdi) => !hasWidths(widths, [fdi]));
  return unmeasuredTeeth.length > MAX_LISTED_TOOTH_COUNT
    ? t('analyses:form.unmeasuredCount', { toothCount: unmeasuredTeeth.length })
    : t('analyses:form.unmeasuredTeeth', {
        count: unmeasuredTeeth.length,
        teeth: unmeasuredTeeth.join(', '),
      });
}

/** Returns the placeholders of a text such as "2.0 to 15.0 mm". */
export function formatRangeLimits(
  { formatDecimal, formatMm }: Localizer,
  { minMm, maxMm }: LengthRange,
): { min: string; max: string } {
  return { min: formatDecimal(minMm, 1), max: formatMm(maxMm) };
}
