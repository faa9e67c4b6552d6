import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NewAnalysisButton } from '@/components/analyses/NewAnalysisButton';
import { ImportFileButton } from '@/components/files/ImportFileButton';
import { useWindowLayout } from '@/components/ui/useWindowLayout';

export function PatientActions({ patientId }: { patientId: string }): ReactNode {
  const { isExpanded } = useWindowLayout();
  const buttonClassName = isExpanded ? undefined : 'grow px-2';
  return (
    <View className="flex-row flex-wrap gap-2">
      <NewAnalysisButton patientId={patientId} className={buttonClassName} />
      <ImportFileButton patientId={patientId} className={buttonClassName} />
    </View>
  );
}
