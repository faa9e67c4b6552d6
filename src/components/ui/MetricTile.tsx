import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface MetricTileProps {
  icon: LucideIcon;
  label: string;
  value: string;
  suffix?: string;
}

export function MetricTile({ icon, label, value, suffix }: MetricTileProps): ReactNode {
  return (
    <Card accessible className="flex-1 justify-between gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} color="textMuted" size={16} />
        <AppText variant="caption" weight="semibold" color="textMuted" className="flex-1">
          {label}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {suffix}
        </AppText>
      </View>
    </Card>
  );
}
