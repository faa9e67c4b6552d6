import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NewAnalysisButton } from '@/components/analyses/NewAnalysisButton';
import { ImportFileButton } from '@/components/files/ImportFileButton';
import { Button } from '@/components/ui/Button';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

export function PatientActions({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const { isExpanded } = useWindowLayout();
  const buttonClassName = isExpanded ? 'shrink' : 'shrink grow px-2';
  return (
    <View className="flex-row gap-2">
      <NewAnalysisButton patientId={patientId} className={buttonClassName} />
      <ImportFileButton patientId={patientId} className={buttonClassName} />
      <Button
        variant="outline"
        icon={GitCompareArrows}
        isIconOnly={!isExpanded}
        label={t('comparison:action')}
        onPress={() => router.navigate({ pathname: '/analyses/compare', params: { patientId } })}
        className="ml-auto"
      />
    </View>
  );
}
