import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { toLocalDate } from '@/domain/patient/calendarDate';
import type { Patient } from '@/domain/patient/patient';
import { formatBirthDate, formatPatientSummary } from '@/helpers/patients/patientText';
import { useLocalizer } from '@/i18n/useLocalizer';

/** A longer name is set one size smaller, so that all of it is shown. */
const MAX_SHORT_NAME_LENGTH = 45;

const SIZES = {
  compact: { avatar: 56, shortName: 'heading', longName: 'body', summary: 'caption' },
  expanded: { avatar: 72, shortName: 'title', longName: 'heading', summary: 'body' },
} as const;

export function PatientSummary({ patient }: { patient: Patient }): ReactNode {
  const localizer = useLocalizer();
  const { isExpanded } = useWindowLayout();
  const sizes = isExpanded ? SIZES.expanded : SIZES.compact;
  const isLongName = patient.name.length > MAX_SHORT_NAME_LENGTH;
  const summary = formatPatientSummary(localizer, patient, toLocalDate(new Date()));

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={patient.name} size={sizes.avatar} />
      <View className="flex-1">
        <AppText
          role="heading"
          variant={isLongName ? sizes.longName : sizes.shortName}
          weight="bold"
        >
          {patient.name}
        </AppText>
        {summary !== '' && (
          <AppText variant={sizes.summary} color="textMuted">
            {summary}
          </AppText>
        )}
        {patient.birthDate !== null && (
          <AppText variant="caption" color="textMuted">
            {formatBirthDate(localizer, patient.birthDate)}
          </AppText>
        )}
      </View>
    </View>
  );
}
