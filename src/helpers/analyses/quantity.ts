import type { Localizer } from '@/i18n/localizer';

export const NO_VALUE_TEXT = '—';

const FRACTION_DIGIT_COUNTS = { mm: 1, '%': 2 };

export interface Quantity {
  /** Null or undefined when it was not measured or cannot be calculated yet. */
  value: number | null | undefined;
  unit: keyof typeof FRACTION_DIGIT_COUNTS;
  isSigned?: boolean;
}

export function toSignedLength(lengthMm: Quantity['value']): Quantity {
  return { value: lengthMm, unit: 'mm', isSigned: true };
}

/** Formats the number alone, for layouts that show the unit separately. */
export function formatQuantityValue(
  localizer: Localizer,
  { value, unit, isSigned }: Quantity,
): string {
  if (typeof value !== 'number') return NO_VALUE_TEXT;
  const formatValue = isSigned ? localizer.formatSignedDecimal : localizer.formatDecimal;
  return formatValue(value, FRACTION_DIGIT_COUNTS[unit]);
}

/** Formats the number with its unit. */
export function formatQuantity(localizer: Localizer, quantity: Quantity): string {
  if (typeof quantity.value !== 'number') return NO_VALUE_TEXT;
  return `${formatQuantityValue(localizer, quantity)}\u00a0${quantity.unit}`;
}

/** Formats an input length without its unit. */
export function formatLength(localizer: Localizer, lengthMm: number | undefined): string {
  return formatQuantityValue(localizer, { value: lengthMm, unit: 'mm' });
}
