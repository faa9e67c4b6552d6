import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableCard } from './PressableCard';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions. It calls `onClose` before the chosen item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function handleItemPress(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onRequestClose={onClose}>
      <View className="gap-2">
        {items.map((item) => (
          <PressableCard
            key={item.label}
            aria-label={item.label}
            accessibilityHint={item.description}
            onPress={() => handleItemPress(item)}
          >
            <IconTile icon={item.icon} tone={item.isDestructive ? 'danger' : 'primary'} size={40} />
            <View className="flex-1">
              <AppText weight="semibold" color={item.isDestructive ? 'danger' : 'text'}>
                {item.label}
              </AppText>
              {item.description !== undefined && (
                <AppText variant="caption" color="textMuted">
                  {item.description}
                </AppText>
              )}
            </View>
          </PressableCard>
        ))}
      </View>
    </Sheet>
  );
}
