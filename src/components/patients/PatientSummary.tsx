import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { toCalendarDate } from '@/domain/patient/calendarDate';
import type { Patient } from '@/domain/patient/patient';
import {
  formatBirthDate,
  formatPatientSummary,
  formatTwoLineSummary,
} from '@/helpers/patients/patientText';
import { useLocalizer } from '@/i18n/useLocalizer';

/** A longer name is set one size smaller, so that all of it is shown. */
const MAX_SHORT_NAME_LENGTH = 45;

const COMPACT_VARIANTS = { shortName: 'heading', longName: 'body', summary: 'caption' } as const;
const EXPANDED_VARIANTS = { shortName: 'title', longName: 'heading', summary: 'body' } as const;

interface PatientSummaryProps {
  patient: Patient;
  /** Centers the text, and sets it smaller. */
  isCompact?: boolean;
}

export function PatientSummary({ patient, isCompact = false }: PatientSummaryProps): ReactNode {
  const localizer = useLocalizer();
  const { isTextEnlarged } = useWindowLayout();
  const variants = isCompact ? COMPACT_VARIANTS : EXPANDED_VARIANTS;
  const textClassName = clsx(isCompact && 'text-center');
  const isLongName = patient.name.length > MAX_SHORT_NAME_LENGTH;
  const formatSummary = isTextEnlarged ? formatTwoLineSummary : formatPatientSummary;
  const summary = formatSummary(localizer, patient, toCalendarDate(new Date()));

  return (
    <View>
      <AppText
        role="heading"
        variant={isLongName ? variants.longName : variants.shortName}
        weight="bold"
        className={textClassName}
      >
        {patient.name}
      </AppText>
      {summary !== '' && (
        <AppText variant={variants.summary} color="textMuted" className={textClassName}>
          {summary}
        </AppText>
      )}
      {patient.birthDate !== null && (
        <AppText variant="caption" color="textMuted" className={textClassName}>
          {formatBirthDate(localizer, patient.birthDate)}
        </AppText>
      )}
    </View>
  );
}
