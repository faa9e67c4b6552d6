import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface RowLabelProps {
  label: string;
  description?: string;
  isDestructive?: boolean;
}

/** It fills the free width of a row. */
export function RowLabel({ label, description, isDestructive }: RowLabelProps): ReactNode {
  return (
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
  );
}
