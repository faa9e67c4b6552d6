import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { SlicePlane } from '@/rendering/volume/slicePlanes';
import { setSliceIndex, type SliceStore } from '@/stores/sliceStore';

import { PLANE_COLORS } from './planeColors';

interface SliceControlsProps {
  store: SliceStore;
  plane: SlicePlane;
  paneLabel: string;
  /** Shows `paneLabel` and the counter in a row above the slider. */
  isCompact: boolean;
}

export function SliceControls({
  store,
  plane,
  paneLabel,
  isCompact,
}: SliceControlsProps): ReactNode {
  const { t } = useLocalizer();
  const sliceIndex = useStore(store, ({ sliceIndices }) => sliceIndices[plane.name]);
  const lastIndex = plane.depthsMm.length - 1;
  const counter = t('dicomViewer:slice.counter', { number: sliceIndex + 1, total: lastIndex + 1 });
  const showSlice = (index: number): void => setSliceIndex(store, plane.name, index);

  return (
    <View className="bg-card">
      {isCompact && (
        <View className="-mb-2 flex-row justify-between px-2 pt-1">
          <AppText variant="micro" weight="semibold" color={PLANE_COLORS[plane.name]}>
            {paneLabel}
          </AppText>
          <AppText isNumeric variant="micro" color="textMuted">
            {counter}
          </AppText>
        </View>
      )}
      <View className="flex-row items-center">
        <Button
          isIconOnly
          variant="plain"
          icon={Minus}
          label={t('dicomViewer:slice.previous', { pane: paneLabel })}
          isDisabled={sliceIndex === 0}
          onPress={() => showSlice(sliceIndex - 1)}
        />
        <AppSlider
          label={t('dicomViewer:slice.slider', { pane: paneLabel })}
          value={sliceIndex}
          valueText={counter}
          minimum={0}
          maximum={lastIndex}
          color={PLANE_COLORS[plane.name]}
          onChange={showSlice}
        />
        <Button
          isIconOnly
          variant="plain"
          icon={Plus}
          label={t('dicomViewer:slice.next', { pane: paneLabel })}
          isDisabled={sliceIndex === lastIndex}
          onPress={() => showSlice(sliceIndex + 1)}
        />
        {!isCompact && (
          <AppText
            isNumeric
            variant="caption"
            color="textMuted"
            className="min-w-20 pr-3 text-right"
          >
            {counter}
          </AppText>
        )}
      </View>
    </View>
  );
}
