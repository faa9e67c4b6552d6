import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { toCalendarDate } from '@/domain/patient/calendarDate';
import type { Patient } from '@/domain/patient/patient';
import { formatPatientSummary } from '@/helpers/patients/patientText';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PatientNotes } from './PatientNotes';

interface PatientSummaryProps {
  patient: Patient;
  /** Shown beside the name. */
  controls?: ReactNode;
}

export function PatientSummary({ patient, controls }: PatientSummaryProps): ReactNode {
  const localizer = useLocalizer();
  const { isExpanded } = useWindowLayout();
  const summary = formatPatientSummary(localizer, patient, toCalendarDate(new Date()));

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={patient.name} size={isExpanded ? 72 : 56} />
        <View className="flex-1">
          <AppText role="heading" variant={isExpanded ? 'title' : 'heading'} numberOfLines={3}>
            {patient.name}
          </AppText>
          {summary !== '' && (
            <AppText variant={isExpanded ? 'body' : 'caption'} color="textMuted">
              {summary}
            </AppText>
          )}
        </View>
        {controls}
      </View>
      {patient.notes !== null && <PatientNotes notes={patient.notes} />}
    </View>
  );
}
