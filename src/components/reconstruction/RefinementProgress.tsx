import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Shows how much of the preview the full-quality tiles have replaced. */
export function RefinementProgress({
  reconstruction,
}: {
  reconstruction: Reconstruction;
}): ReactNode {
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
