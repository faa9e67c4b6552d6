import dayjs from 'dayjs';

import { patientFormSchema } from './patientForm';

const VALID_VALUES = { name: 'Ana', chartNumber: '', birthDate: null, sex: 'F', notes: '' };

const parseValues = (overrides) => patientFormSchema.safeParse({ ...VALID_VALUES, ...overrides });

describe('patientFormSchema', () => {
  it.each([
    ['nameRequired', { name: '   ' }],
    ['nameTooLong', { name: 'a'.repeat(101) }],
    ['chartNumberTooLong', { chartNumber: '1'.repeat(41) }],
    ['notesTooLong', { notes: 'a'.repeat(5001) }],
    ['birthDateInvalid', { birthDate: '2015-02-30' }],
    ['birthDateInvalid', { birthDate: '0015-02-01' }],
    ['birthDateInFuture', { birthDate: dayjs().add(1, 'day').format('YYYY-MM-DD') }],
  ])('reports %s', (expectedCode, overrides) => {
    expect(parseValues(overrides).error.issues[0].message).toBe(expectedCode);
  });

  it('accepts today as birthDate', () => {
    expect(parseValues({ birthDate: dayjs().format('YYYY-MM-DD') }).success).toBe(true);
  });

  it('counts a decomposed accented letter as one character', () => {
    expect(parseValues({ name: 'e\u0301'.repeat(100) }).data.name).toBe('é'.repeat(100));
  });

  it.each([
    ['repeated spaces', 'Ana   Lima'],
    ['a no-break space', 'Ana\u00a0Lima'],
    ['a line break', 'Ana\r\nLima'],
    ['direction marks', '\u202aAna Lima\u202c'],
  ])('normalizes a name with %s', (_description, name) => {
    expect(parseValues({ name }).data.name).toBe('Ana Lima');
  });

  it.each(['#2041', '# 2041', '\u200b2041'])('reads chartNumber %j as 2041', (chartNumber) => {
    expect(parseValues({ chartNumber }).data.chartNumber).toBe('2041');
  });

  it('keeps the line breaks of notes', () => {
    expect(parseValues({ notes: 'First\nSecond' }).data.notes).toBe('First\nSecond');
  });

  it('converts blank optional text to null', () => {
    expect(parseValues({ chartNumber: ' ', notes: '\n' }).data).toMatchObject({
      chartNumber: null,
      notes: null,
    });
  });
});
