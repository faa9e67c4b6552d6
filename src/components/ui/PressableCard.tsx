import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

interface PressableCardProps extends Omit<PressableProps, 'style'> {
  isSelected?: boolean;
}

/** A list row: its children are laid out horizontally. */
export function PressableCard({
  isSelected = false,
  className,
  ...pressableProps
}: PressableCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-card border p-3 active:bg-fill',
        isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-card',
        className,
      )}
    />
  );
}
