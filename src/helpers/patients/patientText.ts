import dayjs from 'dayjs';

import { calculateAge, type CalendarDate } from '@/domain/patient/calendarDate';
import type { Patient } from '@/domain/patient/patient';
import type { Localizer } from '@/i18n/localizer';

import { joinDetails } from '../joinDetails';

/** Returns "14 years 3 months" on `referenceDate`, or null when the age is unknown. */
export function formatPatientAge(
  { t }: Localizer,
  { birthDate }: Patient,
  referenceDate: CalendarDate,
): string | null {
  const age = birthDate === null ? null : calculateAge(birthDate, referenceDate);
  if (!age) return null;
  const years = t('patients:age.years', { count: age.years });
  const months = t('patients:age.months', { count: age.months });
  return t('patients:age.long', { years, months });
}

/** Returns "Born Oct 9, 2012", or null when `birthDate` is unknown. */
export function formatBirthDate(
  { t, formatDate }: Localizer,
  birthDate: CalendarDate | null,
): string | null {
  return birthDate === null ? null : t('patients:born', { date: formatDate(birthDate) });
}

/** Returns "Chart 2041 · 14 years 3 months · Female", without the parts that are unknown. */
export function formatPatientSummary(
  localizer: Localizer,
  patient: Patient,
  referenceDate: CalendarDate,
): string {
  const { t } = localizer;
  const { chartNumber, sex } = patient;
  return joinDetails([
    chartNumber !== null && t('patients:chart', { chartNumber }),
    formatPatientAge(localizer, patient, referenceDate),
    sex !== 'unspecified' && t(`patients:sex.${sex}`),
  ]);
}

/** Like formatPatientSummary, with the age on a line of its own. */
export function formatTwoLineSummary(
  localizer: Localizer,
  patient: Patient,
  referenceDate: CalendarDate,
): string {
  return [
    formatPatientSummary(localizer, { ...patient, birthDate: null }, referenceDate),
    formatPatientAge(localizer, patient, referenceDate),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns "14 y 3 m" on `referenceDate`, or null when the age is unknown. */
export function formatShortPatientAge(
  { t }: Localizer,
  { birthDate }: Patient,
  referenceDate: CalendarDate,
): string | null {
  const age = birthDate === null ? null : calculateAge(birthDate, referenceDate);
  return age && t('patients:age.short', { ...age });
}

/** Returns "Today", "Yesterday", or the date, with its year only when it is not this year. */
export function formatActivityDate(
  { t, formatDate, formatMonthDay }: Localizer,
  timestamp: string,
  today: CalendarDate,
): string {
  const date = dayjs(timestamp);
  if (date.isSame(today, 'day')) return t('common:dates.today');
  if (date.add(1, 'day').isSame(today, 'day')) return t('common:dates.yesterday');
  return date.isSame(today, 'year') ? formatMonthDay(timestamp) : formatDate(timestamp);
}

/** Names the records that are deleted together with a patient. */
export function formatCascadeMessage(
  { t }: Localizer,
  analysisCount: number,
  fileCount: number,
): string {
  const analyses = t('patients:analysisCount', { count: analysisCount });
  const files = t('patients:fileCount', { count: fileCount });
  if (analysisCount > 0 && fileCount > 0) return t('patients:delete.message', { analyses, files });
  if (analysisCount > 0) return t('patients:delete.analysesMessage', { analyses });
  if (fileCount > 0) return t('patients:delete.filesMessage', { files });
  return t('patients:delete.emptyMessage');
}
