import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { hasHounsfieldUnits } from '@/domain/volume/seriesTraits';
import { getThresholdScale } from '@/domain/volume/threshold';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ThresholdSheet } from './ThresholdSheet';

const SLIDER_STEP_COUNT = 400;

export function ThresholdSlider({
  reconstruction: { store, series },
}: {
  reconstruction: Reconstruction;
}): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const threshold = useStore(store, (state) => state.threshold);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { minimum, maximum } = getThresholdScale(series);
  const isHounsfield = hasHounsfieldUnits(series);
  const numberText = formatDecimal(threshold, 0);
  const valueText = isHounsfield
    ? t('dicomViewer:value.hounsfield', { value: numberText })
    : numberText;
  const setThreshold = (value: number): void => store.setState({ threshold: value });

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('reconstruction:threshold.edit', { value: valueText })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-touch flex-row items-center gap-2 active:opacity-70"
      >
        <AppText weight="semibold" className="flex-1">
          {t('reconstruction:threshold.label')}
        </AppText>
        <AppText isNumeric variant="heading">
          {valueText}
        </AppText>
        <Icon icon={Pencil} color="primary" size={16} />
      </Pressable>
      <View className="-mt-2 flex-row">
        <AppSlider
          label={t('reconstruction:threshold.label')}
          value={threshold}
          valueText={valueText}
          minimum={minimum}
          maximum={maximum}
          step={Math.ceil((maximum - minimum) / SLIDER_STEP_COUNT)}
          onChange={setThreshold}
          onSlidingChange={(isSliding) => store.setState({ isSliding })}
        />
      </View>
      {isSheetOpen && (
        <ThresholdSheet
          threshold={threshold}
          isHounsfield={isHounsfield}
          onSubmit={setThreshold}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
