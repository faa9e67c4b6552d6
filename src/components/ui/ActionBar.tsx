import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/tokens/colors';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { useWindowLayout } from './useWindowLayout';

export interface BarAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Set it, to true or false, for a tool or a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

interface ActionBarProps {
  actions: BarAction[];
  isVertical?: boolean;
  className?: string;
}

function getActionColor({ isActive, isDestructive }: BarAction): ColorName {
  if (isDestructive) return 'danger';
  return isActive ? 'primary' : 'text';
}

/** A row or column of labeled icons: a record's actions, or a viewer's tools. */
export function ActionBar({ actions, isVertical = false, className }: ActionBarProps): ReactNode {
  const { isTextEnlarged } = useWindowLayout();
  const rowClassName = isTextEnlarged ? 'flex-row flex-wrap' : 'flex-row';
  return (
    <Card className={mergeClassNames('gap-0.5 p-1', !isVertical && rowClassName, className)}>
      {actions.map((action) => (
        <Pressable
          key={action.label}
          role={action.isActive === undefined ? 'button' : 'switch'}
          aria-checked={action.isActive}
          disabled={action.isDisabled}
          onPress={() => action.onPress()}
          className={clsx(
            'min-h-touch min-w-touch shrink grow items-center justify-center gap-1 rounded-control px-1 py-2 active:opacity-70',
            action.isActive && 'bg-primarySoft',
            action.isDisabled && 'opacity-40',
          )}
        >
          <Icon icon={action.icon} color={getActionColor(action)} />
          <AppText
            variant="micro"
            weight="semibold"
            color={getActionColor(action)}
            className="text-center"
          >
            {action.label}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}
