import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from './IconTile';
import { PressableCard } from './PressableCard';
import { RowLabel } from './RowLabel';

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
      <RowLabel label={label} description={description} isDestructive={isDestructive} />
    </PressableCard>
  );
}
