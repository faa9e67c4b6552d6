import { clsx } from 'clsx';
import type { ComponentType, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';

type RoundButtonProps = Pick<ButtonProps, 'variant' | 'className'> &
  Required<Pick<ButtonProps, 'label' | 'icon' | 'onPress'>>;

/** Button or RoundButton. */
export type ButtonComponent = ComponentType<RoundButtonProps>;

/** An icon in a circle above its label, for a row of actions on a tinted surface. */
export function RoundButton({
  label,
  icon,
  variant = 'primary',
  className,
  onPress,
}: RoundButtonProps): ReactNode {
  const isPrimary = variant === 'primary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('flex-1 items-center gap-1 active:opacity-70', className)}
    >
      <View
        className={clsx(
          'h-12 w-12 items-center justify-center rounded-full',
          isPrimary ? 'bg-primary' : 'bg-card',
        )}
      >
        <Icon icon={icon} color={isPrimary ? 'onPrimary' : 'primary'} size={22} />
      </View>
      <AppText variant="micro" weight="semibold" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
