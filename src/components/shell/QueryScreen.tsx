import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { navigateBack } from '@/hooks/navigation/navigateBack';

import { QueryContent, type QueryContentProps } from './QueryContent';

/**
 * QueryContent for a whole stack screen: the states without data get a back button. Once there is
 * data, a failed refetch does not replace the screen, which may hold unsaved input.
 */
export function QueryScreen<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen>
      <TitleBar onBackPress={navigateBack} />
      <View className="flex-1 px-4">
        <QueryContent query={query}>{children}</QueryContent>
      </View>
    </Screen>
  );
}
