import type { AnalysisField } from './analysisField';
import { roundDecimal } from '../math/rounding';

/** Digital calipers send a sign, leading zeros, two or three decimals and sometimes the unit. */
const LENGTH_PATTERN = /^([+-]?) *(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:mm)?$/i;

export const DECIMAL_KEY = '.';

/** Returns the millimeters in `text`, rounded to 0.1, or null when `text` is not one number. */
export function parseLength(text: string): number | null {
  const match = LENGTH_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, sign, digits] = match;
  return roundDecimal(Number(sign + digits.replace(',', '.')), 1);
}

/**
 * Appends a keypad `key` (a digit or DECIMAL_KEY) to `text`. The decimal point is implied after two
 * digits, or after one in a tooth width that starts with 2 to 9, since no tooth is 20 mm wide.
 */
export function appendKey(text: string, key: string, fieldKind: AnalysisField['kind']): string {
  if (key === DECIMAL_KEY) return /^\d+$/.test(text) ? `${text}.` : text;
  const integerPartPattern = fieldKind === 'tooth' ? /^([2-9]|\d\d)$/ : /^\d\d$/;
  return integerPartPattern.test(text) ? `${text}.${key}` : text + key;
}

export function isKeypadEntryComplete(text: string): boolean {
  return /\.\d$/.test(text);
}
