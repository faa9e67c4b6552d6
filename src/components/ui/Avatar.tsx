import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AVATAR_COLORS } from '@/tokens/colors';

import { AppText } from './AppText';
import { useTheme } from './ThemeScope';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0]}${lastInitial}`.toUpperCase();
}

function getColorIndex(name: string): number {
  const hash = [...name].reduce(
    (value, character) => (value * 33 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return hash % AVATAR_COLORS.length;
}

export function Avatar({ name, size = 42 }: { name: string; size?: number }): ReactNode {
  const { scheme } = useTheme();
  const shades = AVATAR_COLORS[getColorIndex(name)];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: shades[scheme] }}
    >
      <AppText
        variant={size > 48 ? 'heading' : 'body'}
        weight="semibold"
        allowFontScaling={false}
        style={{ color: scheme === 'light' ? shades.dark : shades.light }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
