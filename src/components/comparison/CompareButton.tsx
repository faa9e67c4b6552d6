import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CompareButton({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const { isWide } = useWindowLayout();
  return (
    <Button
      variant="outline"
      icon={GitCompareArrows}
      isIconOnly={!isWide}
      label={t('comparison:action')}
      onPress={() => router.navigate({ pathname: '/analyses/compare', params: { patientId } })}
      className="shrink"
    />
  );
}
