import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/components/ui/ThemeScope';
import { useLocalizer } from '@/i18n/useLocalizer';
import { type Tone, TONE_COLORS } from '@/tokens/colors';

export function FlagDot({ tone = 'warning' }: { tone?: Tone }): ReactNode {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t('analyses:chart.flagged')}
      className="h-1.5 w-1.5 rounded-full"
      style={{ backgroundColor: colors[TONE_COLORS[tone].foreground] }}
    />
  );
}
