import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableCard } from './PressableCard';

export interface ActionCardProps {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  className?: string;
  onPress: () => void;
}

export function ActionCard({
  label,
  description,
  icon,
  isDestructive,
  className,
  onPress,
}: ActionCardProps): ReactNode {
  return (
    <PressableCard
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className={className}
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={40} />
      <View className="flex-1">
        <AppText weight="semibold" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </PressableCard>
  );
}
