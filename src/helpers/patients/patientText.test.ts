import { LOCALIZERS } from '@/i18n/localizer';

import {
  formatActivityDate,
  formatCascadeMessage,
  formatPatientAge,
  formatPatientSummary,
  formatTwoLineSummary,
} from './patientText';
import { buildPatient } from '../../../test/builders/records';

const TODAY = '2027-01-09';

describe('formatPatientAge', () => {
  it.each([
    ['en', '2025-12-09', '1 year 1 month'],
    ['pt', '2013-01-09', '14 anos e 0 meses'],
    ['es', '2012-10-09', '14 años y 3 meses'],
  ])('uses the plural forms of %s', (language, birthDate, expected) => {
    expect(formatPatientAge(LOCALIZERS[language], buildPatient({ birthDate }), TODAY)).toBe(
      expected,
    );
  });
});

describe('formatPatientSummary', () => {
  it('omits an unknown age', () => {
    const patient = buildPatient({ chartNumber: '2041', sex: 'F' });

    expect(formatPatientSummary(LOCALIZERS.en, patient, TODAY)).toBe('Chart 2041 · Female');
  });
});

describe('formatActivityDate', () => {
  it.each([
    ['2027-01-09T00:01', 'Today'],
    ['2027-01-08T23:59', 'Yesterday'],
    ['2027-01-04T12:00', 'Jan 4'],
    ['2026-12-18T12:00', 'Dec 18, 2026'],
  ])('formats local time %s as %s', (localTime, expected) => {
    expect(formatActivityDate(LOCALIZERS.en, new Date(localTime).toISOString(), TODAY)).toBe(
      expected,
    );
  });
});

describe('formatTwoLineSummary', () => {
  it('puts the age on the second line', () => {
    const patient = buildPatient({ chartNumber: '2041', sex: 'F', birthDate: '2012-10-09' });

    expect(formatTwoLineSummary(LOCALIZERS.en, patient, TODAY)).toBe(
      'Chart 2041 · Female\n14 years 3 months',
    );
  });
});

describe('formatCascadeMessage', () => {
  it.each([
    [2, 1, 'deletes 2 analyses and 1 file,'],
    [1, 0, 'deletes 1 analysis.'],
    [0, 3, 'deletes 3 files and any saved measurements.'],
    [0, 0, 'has no analyses or files.'],
  ])(
    'for analysisCount %i and fileCount %i contains "%s"',
    (analysisCount, fileCount, expected) => {
      expect(formatCascadeMessage(LOCALIZERS.en, analysisCount, fileCount)).toContain(expected);
    },
  );
});
