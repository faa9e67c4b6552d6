import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { ButtonComponent } from '@/components/ui/RoundButton';
import { useLocalizer } from '@/i18n/useLocalizer';

interface CompareButtonProps {
  patientId: string;
  component?: ButtonComponent;
}

export function CompareButton({
  patientId,
  component: Component = Button,
}: CompareButtonProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Component
      variant="outline"
      icon={GitCompareArrows}
      label={t('comparison:action')}
      onPress={() => router.navigate({ pathname: '/analyses/compare', params: { patientId } })}
    />
  );
}
