import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/ThemeScope';
import type { Gauge } from '@/helpers/analyses/gauge';
import { type Tone, TONE_COLORS } from '@/tokens/colors';
import { MAX_CHART_FONT_SCALE } from '@/tokens/typography';

export function NormGauge({ gauge, tone = 'neutral' }: { gauge: Gauge; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={gauge.label} className="mx-1 h-11 pt-2">
      <View className="h-2 rounded-full bg-fill">
        <View className="absolute h-2 rounded-full bg-normBand" style={gauge.band} />
        {gauge.markerLeft !== null && (
          <View
            className="absolute -top-1.5 -ml-2.5 h-5 w-5 rounded-full border-[3px] border-card"
            style={{
              left: gauge.markerLeft,
              backgroundColor: colors[TONE_COLORS[tone].foreground],
            }}
          />
        )}
      </View>
      {gauge.ticks.map(({ left, label }) => (
        <AppText
          key={label}
          variant="micro"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          className="absolute top-6 -ml-7 w-14 text-center"
          style={{ left }}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}
