import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ReconstructionStore } from '@/stores/reconstructionStore';

/** At 100 %, nothing would be left to show. */
const MAX_CUT_PERCENT = 90;

export function CutSlider({ store }: { store: ReconstructionStore }): ReactNode {
  const { t, formatPercent } = useLocalizer();
  const percent = useStore(store, ({ cutFraction }) => cutFraction * 100);
  const valueText = formatPercent(percent, 0);
  return (
    <View className="flex-row items-center gap-3">
      <AppText weight="semibold">{t('reconstruction:cut')}</AppText>
      <AppSlider
        label={t('reconstruction:cut')}
        value={percent}
        valueText={valueText}
        minimum={0}
        maximum={MAX_CUT_PERCENT}
        step={0.5}
        onChange={(value) => store.setState({ cutFraction: value / 100 })}
        onSlidingChange={(isSliding) => store.setState({ isSliding })}
      />
      <AppText isNumeric color="textMuted" className="min-w-10 text-right">
        {valueText}
      </AppText>
    </View>
  );
}
