import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionCard, type ActionCardProps } from './ActionCard';
import { Sheet } from './Sheet';

export type MenuItem = Omit<ActionCardProps, 'className'>;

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
          <ActionCard key={item.label} {...item} onPress={() => handleItemPress(item)} />
        ))}
      </View>
    </Sheet>
  );
}
