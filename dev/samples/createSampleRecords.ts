import dayjs from 'dayjs';

import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import { toCalendarDate } from '@/domain/patient/calendarDate';
import type { Patient } from '@/domain/patient/patient';
import { calculateAnalysis } from '@/helpers/analyses/analysis';

import { SAMPLE_PATIENTS } from './samplePatients';

const MIN_REGISTRATION_DAYS_AGO = 40;

/** Dates are relative to `now`, so that ages and last activity look the same on any day. */
export function createSampleRecords(
  createId: () => string,
  now: Date,
): { patients: Patient[]; analyses: AnalysisRecord[] } {
  const patients = SAMPLE_PATIENTS.map(({ age, analyses, ...fields }) => {
    const daysAgo = Math.max(
      MIN_REGISTRATION_DAYS_AGO,
      ...analyses.map((analysis) => analysis.daysAgo),
    );
    const createdAt = dayjs(now).subtract(daysAgo, 'day').toISOString();
    const birthDate = toCalendarDate(
      dayjs(now)
        .subtract(age.years * 12 + age.months, 'month')
        .subtract(8, 'day')
        .toDate(),
    );
    return { ...fields, id: createId(), birthDate, createdAt, updatedAt: createdAt };
  });

  const analyses = SAMPLE_PATIENTS.flatMap((sample, patientIndex) =>
    sample.analyses.map(({ type, daysAgo, lengthsMm }, index) => {
      const createdAt = dayjs(now).subtract(daysAgo, 'day').subtract(index, 'minute').toISOString();
      return {
        ...calculateAnalysis(type, { lengthsMm, probability: 75 }),
        id: createId(),
        patientId: patients[patientIndex].id,
        createdAt,
        updatedAt: createdAt,
      };
    }),
  );
  return { patients, analyses };
}
