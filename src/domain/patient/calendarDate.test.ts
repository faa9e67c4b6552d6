import { calculateAge, toCalendarDate, toLocalNoon } from './calendarDate';

describe('calculateAge', () => {
  it.each([
    ['2012-10-09', '2027-01-09', { years: 14, months: 3 }],
    ['2012-10-10', '2027-01-09', { years: 14, months: 2 }],
    ['2027-01-09', '2027-01-09', { years: 0, months: 0 }],
    ['2016-02-29', '2027-03-01', { years: 11, months: 0 }],
  ])('counts completed months from %s to %s', (birthDate, referenceDate, expected) => {
    expect(calculateAge(birthDate, referenceDate)).toEqual(expected);
  });

  it('returns null when referenceDate precedes birthDate', () => {
    expect(calculateAge('2027-01-10', '2027-01-09')).toBeNull();
  });
});

describe('toLocalNoon', () => {
  it('round-trips through toCalendarDate', () => {
    expect(toCalendarDate(toLocalNoon('2017-10-15'))).toBe('2017-10-15');
  });
});
