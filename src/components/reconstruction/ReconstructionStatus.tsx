import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useLocalizer } from '@/i18n/useLocalizer';
import { findThresholdError } from '@/stores/reconstructionStore';

interface StatusProps {
  reconstruction: Reconstruction;
}

/** Shows how much of the preview the full-quality tiles have replaced. */
export function RefinementProgress({ reconstruction }: StatusProps): ReactNode {
  const { t } = useLocalizer();
  const isMoving = useStore(reconstruction.viewportStore, (state) => state.isMoving);
  const isSliding = useStore(reconstruction.store, (state) => state.isSliding);
  const fraction = useStore(reconstruction.store, (state) => state.refinedFraction);
  if (isMoving || isSliding || fraction === 1) return null;
  return (
    <View pointerEvents="none" className="absolute bottom-3 right-4 w-16">
      <ProgressBar label={t('reconstruction:refining')} fraction={fraction} />
    </View>
  );
}

export function NoSurfaceMessage({ reconstruction: { store, series } }: StatusProps): ReactNode {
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
