import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import type { ColorName } from '@/tokens/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { useTheme } from './ThemeScope';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  soft: 'primary',
  outline: 'text',
  plain: 'textMuted',
  danger: 'card',
} satisfies Record<string, ColorName>;

const getButtonClassName = cva(
  'min-h-touch flex-row items-center justify-center gap-2 rounded-control active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        soft: 'bg-primarySoft',
        outline: 'border border-border bg-card',
        plain: 'bg-transparent',
        danger: 'bg-danger',
      },
      isIconOnly: { true: 'w-touch', false: 'px-4 py-2' },
      isDisabled: { true: 'opacity-40' },
    },
  },
);

export interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled' | 'style'> {
  /** With `isIconOnly`, it is the accessibility label. */
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isIconOnly = false,
  isDisabled = false,
  isBusy = false,
  className,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={mergeClassNames(
        getButtonClassName({ variant, isIconOnly, isDisabled }),
        className,
      )}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={contentColor} size={isIconOnly ? 20 : 18} />}
      {!isIconOnly && (
        <AppText weight="semibold" color={contentColor} className="shrink text-center">
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
