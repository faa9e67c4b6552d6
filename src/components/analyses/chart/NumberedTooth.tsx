import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { ToothSilhouette, type ToothSilhouetteProps } from './ToothSilhouette';

const NUMBER_COLORS = { none: 'textMuted', active: 'primary', flagged: 'warning' } as const;

export function NumberedTooth({
  isNumberAbove,
  ...toothProps
}: ToothSilhouetteProps & { isNumberAbove: boolean }): ReactNode {
  return (
    <View className={clsx('items-center gap-0.5', isNumberAbove && 'flex-col-reverse')}>
      <ToothSilhouette {...toothProps} />
      <AppText
        variant="micro"
        weight="semibold"
        color={NUMBER_COLORS[toothProps.highlight]}
        maxFontSizeMultiplier={1.3}
      >
        {toothProps.fdi}
      </AppText>
    </View>
  );
}
