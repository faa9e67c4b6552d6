import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ThresholdError } from '@/stores/reconstructionStore';

export function NoSurfaceMessage({ error }: { error: ThresholdError }): ReactNode {
  const { t } = useLocalizer();
  return (
    <View aria-live="polite" className="absolute inset-0">
      <StatusMessage
        icon={CircleDashed}
        tone="neutral"
        title={t('reconstruction:noSurface.title')}
        message={t(`reconstruction:noSurface.${error}`)}
      />
    </View>
  );
}
