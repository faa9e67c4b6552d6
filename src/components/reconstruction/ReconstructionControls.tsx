import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { hasHounsfieldUnits } from '@/domain/volume/seriesTraits';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';

import { CutSlider } from './CutSlider';
import { ThresholdPresets } from './ThresholdPresets';
import { ThresholdSlider } from './ThresholdSlider';
import { ViewButtons } from './ViewButtons';

/** One column on a phone, and two on a tablet. */
export function ReconstructionControls({
  reconstruction,
}: {
  reconstruction: Reconstruction;
}): ReactNode {
  const { isTablet, isShort } = useWindowLayout();
  const { series, store, showView } = reconstruction;
  const presets = hasHounsfieldUnits(series) && <ThresholdPresets store={store} />;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className={clsx('grow-0', isShort && 'w-[390px]')}
      contentContainerClassName={clsx('gap-2 px-4 pb-3', isTablet && 'flex-row')}
    >
      <View className={clsx('gap-2', isTablet && 'flex-1')}>
        <ViewButtons onSelect={showView} />
        {isTablet && presets}
      </View>
      <Card className={clsx('px-3 py-1', isTablet && 'flex-1')}>
        <ThresholdSlider reconstruction={reconstruction} />
        {!isTablet && presets}
        <CutSlider store={store} />
      </Card>
    </ScrollView>
  );
}
