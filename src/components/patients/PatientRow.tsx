import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { PressableCard } from '@/components/ui/PressableCard';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { toCalendarDate } from '@/domain/patient/calendarDate';
import type { PatientListItem } from '@/domain/patient/patient';
import { formatActivityDate, formatShortPatientAge } from '@/helpers/patients/patientText';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MatchedText } from './MatchedText';

interface PatientRowProps {
  patient: PatientListItem;
  searchText: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PatientRow({
  patient,
  searchText,
  isSelected,
  onPress,
}: PatientRowProps): ReactNode {
  const localizer = useLocalizer();
  const { isTextEnlarged } = useWindowLayout();
  const today = toCalendarDate(new Date());
  const age = formatShortPatientAge(localizer, patient, today);
  const hasChartNumber = patient.chartNumber !== null;
  const activityDate = (
    <AppText variant="caption" color="textMuted">
      {formatActivityDate(localizer, patient.lastActivityAt, today)}
    </AppText>
  );

  return (
    <PressableCard isSelected={isSelected} onPress={onPress}>
      <Avatar name={patient.name} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={2}>
          <MatchedText text={patient.name} searchText={searchText} />
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {(hasChartNumber || age !== null) && (
            <AppText variant="caption" color="textMuted" className="shrink">
              {hasChartNumber && (
                <MatchedText text={`#${patient.chartNumber}`} searchText={searchText} />
              )}
              {hasChartNumber && age !== null && ' · '}
              {age}
            </AppText>
          )}
          {isTextEnlarged && activityDate}
        </View>
      </View>
      {!isTextEnlarged && activityDate}
    </PressableCard>
  );
}
