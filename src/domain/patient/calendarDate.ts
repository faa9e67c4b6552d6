import dayjs from 'dayjs';

/** A date with no time and no time zone, formatted as YYYY-MM-DD. */
export type CalendarDate = string;

export interface Age {
  years: number;
  months: number;
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns local noon of `date`. Midnight does not exist on some daylight saving dates. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

/** Returns the completed years and months on `referenceDate`, or null before `birthDate`. */
export function calculateAge(birthDate: CalendarDate, referenceDate: CalendarDate): Age | null {
  if (referenceDate < birthDate) return null;
  const monthCount = dayjs(toLocalNoon(referenceDate)).diff(toLocalNoon(birthDate), 'month');
  return { years: Math.floor(monthCount / 12), months: monthCount % 12 };
}
