import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/pt-br';

import { roundDecimal } from '@/domain/math/rounding';
import type { Language } from '@/domain/settings/settings';

/** The app's language selects the conventions. The device's region has no effect on them. */
const LOCALES = {
  en: {
    tag: 'en-US',
    dayjsLocale: 'en',
    datePattern: 'MMM D, YYYY',
    monthDayPattern: 'MMM D',
    timePattern: 'h:mm A',
  },
  pt: {
    tag: 'pt-BR',
    dayjsLocale: 'pt-br',
    datePattern: 'D MMM YYYY',
    monthDayPattern: 'D MMM',
    timePattern: 'HH:mm',
  },
  es: {
    tag: 'es-ES',
    dayjsLocale: 'es',
    datePattern: 'D MMM YYYY',
    monthDayPattern: 'D MMM',
    timePattern: 'H:mm',
  },
};

const SIZE_UNITS = ['B', 'kB', 'MB', 'GB'];

export interface Formatters {
  /** The BCP 47 tag whose conventions these formatters use. */
  localeTag: string;
  /** Uses the minus sign U+2212 and no digit grouping, and never shows a negative zero. */
  formatDecimal(value: number, fractionDigitCount: number): string;
  /** Like formatDecimal, with a plus sign on positive values. */
  formatSignedDecimal(value: number, fractionDigitCount: number): string;
  formatMm(valueMm: number): string;
  formatSignedMm(valueMm: number): string;
  formatPercent(percent: number, fractionDigitCount: number): string;
  /** Uses decimal units, as the storage settings of iOS and Android do. */
  formatFileSize(sizeBytes: number): string;
  /** `date` is a CalendarDate or an ISO timestamp. */
  formatDate(date: string): string;
  formatMonthDay(date: string): string;
  formatTime(timestamp: string): string;
}

export function createFormatters(language: Language): Formatters {
  const { tag, dayjsLocale, datePattern, monthDayPattern, timePattern } = LOCALES[language];
  // Indexed by fractionDigitCount. Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats: Intl.NumberFormat[] = [];

  function formatDecimal(value: number, fractionDigitCount: number): string {
    numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(tag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
      useGrouping: false,
    });
    const roundedValue = roundDecimal(value, fractionDigitCount);
    return numberFormats[fractionDigitCount].format(roundedValue).replace('-', '\u2212');
  }

  function formatSignedDecimal(value: number, fractionDigitCount: number): string {
    const sign = roundDecimal(value, fractionDigitCount) > 0 ? '+' : '';
    return sign + formatDecimal(value, fractionDigitCount);
  }

  function formatFileSize(sizeBytes: number): string {
    let size = sizeBytes;
    let unitIndex = 0;
    while (Math.round(size) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
      size /= 1000;
      unitIndex++;
    }
    const fractionDigitCount = unitIndex > 0 && size < 100 ? 1 : 0;
    return `${formatDecimal(size, fractionDigitCount)}\u00a0${SIZE_UNITS[unitIndex]}`;
  }

  return {
    localeTag: tag,
    formatDecimal,
    formatSignedDecimal,
    formatMm: (valueMm) => `${formatDecimal(valueMm, 1)}\u00a0mm`,
    formatSignedMm: (valueMm) => `${formatSignedDecimal(valueMm, 1)}\u00a0mm`,
    formatPercent: (percent, fractionDigitCount) =>
      `${formatDecimal(percent, fractionDigitCount)}\u00a0%`,
    formatFileSize,
    formatDate: (date) => dayjs(date).locale(dayjsLocale).format(datePattern),
    formatMonthDay: (date) => dayjs(date).locale(dayjsLocale).format(monthDayPattern),
    formatTime: (timestamp) => dayjs(timestamp).locale(dayjsLocale).format(timePattern),
  };
}
