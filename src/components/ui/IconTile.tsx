import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/tokens/colors';

import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { useTheme } from './ThemeScope';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  className?: string;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  className,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className={mergeClassNames('items-center justify-center rounded-control', className)}
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon icon={icon} color={foreground} size={Math.max(18, Math.round(size * 0.45))} />
    </View>
  );
}
