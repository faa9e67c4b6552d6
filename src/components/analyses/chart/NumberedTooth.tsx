import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CHART_FONT_SCALE } from '@/tokens/typography';

import { ToothSilhouette, type ToothSilhouetteProps } from './ToothSilhouette';

const NUMBER_COLORS = { none: 'textMuted', active: 'primary', flagged: 'warning' } as const;

const LAYOUT_CLASS_NAMES = {
  above: 'flex-col-reverse',
  below: 'flex-col',
  beside: 'flex-row justify-center',
};

export interface NumberedToothProps extends ToothSilhouetteProps {
  numberPosition: keyof typeof LAYOUT_CLASS_NAMES;
}

export function NumberedTooth({ numberPosition, ...toothProps }: NumberedToothProps): ReactNode {
  return (
    <View className={clsx('items-center gap-0.5', LAYOUT_CLASS_NAMES[numberPosition])}>
      <View className={numberPosition === 'beside' ? 'w-6' : 'self-stretch'}>
        <ToothSilhouette {...toothProps} />
      </View>
      <AppText
        variant="micro"
        weight="semibold"
        color={NUMBER_COLORS[toothProps.highlight]}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      >
        {toothProps.fdi}
      </AppText>
    </View>
  );
}
