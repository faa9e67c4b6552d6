import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Card } from './Card';

const ROW_OPACITIES = [1, 0.7, 0.4];

export function SkeletonList(): ReactNode {
  const { t } = useLocalizer();
  return (
    <View accessible role="progressbar" aria-label={t('common:loading')} className="gap-2">
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} className="flex-row items-center gap-3 p-3" style={{ opacity }}>
          <View className="h-touch w-touch rounded-full bg-fill" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-fill" />
            <View className="h-3 w-1/3 rounded-full bg-fill" />
          </View>
        </Card>
      ))}
    </View>
  );
}
