import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ImportFileButton } from '@/components/files/ImportFileButton';
import { useWindowLayout } from '@/components/ui/useWindowLayout';

export function PatientActions({ patientId }: { patientId: string }): ReactNode {
  const { isExpanded } = useWindowLayout();
  return (
    <View className="flex-row flex-wrap gap-2">
      <ImportFileButton patientId={patientId} className={isExpanded ? undefined : 'grow'} />
    </View>
  );
}
