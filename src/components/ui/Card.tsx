import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      {...viewProps}
      className={mergeClassNames('rounded-card border border-border bg-card p-4', className)}
    />
  );
}
