import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function CardSeparator(): ReactNode {
  return <View className="h-2" />;
}

/** A virtualized list of records. It recycles rows, so a row must not keep state of its own. */
export function CardList<Item extends { id: string }>(listProps: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={CardSeparator}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // By default, a record inserted at index 0 would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 16 }}
      {...listProps}
    />
  );
}
