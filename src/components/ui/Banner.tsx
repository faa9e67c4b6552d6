import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/tokens/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { useTheme } from './ThemeScope';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  className?: string;
  /** A control shown after the message. */
  children?: ReactNode;
}

export function Banner({ message, tone = 'neutral', className, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 rounded-control px-3 py-2',
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon icon={TONE_ICONS[tone]} color={foreground} size={16} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        weight="medium"
        color={foreground}
        className="flex-1"
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}
