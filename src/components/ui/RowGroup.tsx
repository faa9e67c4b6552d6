import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  title: string;
  footnote?: string;
  /** One GroupRow each. */
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  return (
    <View className="gap-2">
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textMuted"
        className="px-1"
      >
        {title}
      </AppText>
      <Card className="overflow-hidden p-0">
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted" className="px-1">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
