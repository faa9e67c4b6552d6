import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { StatusMessage } from '@/components/ui/StatusMessage';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useLocalizer } from '@/i18n/useLocalizer';
import { findThresholdError } from '@/stores/reconstructionStore';

export function NoSurfaceMessage({
  reconstruction: { store, series },
}: {
  reconstruction: Reconstruction;
}): ReactNode {
  const { t } = useLocalizer();
  const error = useStore(store, (state) => findThresholdError(state, series));
  if (!error) return null;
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
