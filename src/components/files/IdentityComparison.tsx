import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { formatPersonName } from '@/domain/dicom/patientIdentity';
import type { SeriesDetails } from '@/domain/dicom/seriesDetails';
import type { Patient } from '@/domain/patient/patient';
import { formatBirthDate } from '@/helpers/patients/patientText';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Tone } from '@/tokens/colors';

interface IdentityCardProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  name: string | null;
  birthDate: string | null;
}

function IdentityCard({ label, icon, tone, name, birthDate }: IdentityCardProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <Card accessible className="flex-row items-center gap-3 p-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="micro" color="textMuted">
          {label}
        </AppText>
        <AppText weight="semibold">{name || t('files:identity.noName')}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatBirthDate(localizer, birthDate) ?? t('files:identity.noBirthDate')}
        </AppText>
      </View>
    </Card>
  );
}

interface IdentityComparisonProps {
  patient: Patient;
  details: SeriesDetails;
}

export function IdentityComparison({ patient, details }: IdentityComparisonProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="gap-2">
      <IdentityCard
        label={t('files:identity.study')}
        icon={Layers}
        tone="warning"
        name={details.patientName && formatPersonName(details.patientName)}
        birthDate={details.patientBirthDate}
      />
      <IdentityCard
        label={t('files:identity.record')}
        icon={UserRound}
        tone="primary"
        name={patient.name}
        birthDate={patient.birthDate}
      />
    </View>
  );
}
