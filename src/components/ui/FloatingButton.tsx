import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from './ThemeScope';

/** The bottom padding that lets a list's last row scroll above the button. */
export const FLOATING_BUTTON_INSET = 88;

interface FloatingButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function FloatingButton({ label, icon, onPress }: FloatingButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-70"
      style={{ boxShadow: `0 6px 16px ${colors.shadow}` }}
    >
      <Icon icon={icon} color="onPrimary" size={26} />
    </Pressable>
  );
}
