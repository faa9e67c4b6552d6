import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/tokens/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { useTheme } from './ThemeScope';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1',
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <AppText variant="micro" weight="semibold" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
