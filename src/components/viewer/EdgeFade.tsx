import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/components/ui/ThemeScope';

const FADE_FRACTION = 0.035;
const GRADIENT_ENDS = { horizontal: { x2: 1, y2: 0 }, vertical: { x2: 0, y2: 1 } };

/** Blends a zoomed model into the screen's background, instead of cutting it at the pane's edges. */
export function EdgeFade(): ReactNode {
  const { background } = useTheme().colors;
  const idPrefix = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {Object.entries(GRADIENT_ENDS).map(([name, end]) => (
            <LinearGradient key={name} id={idPrefix + name} {...end}>
              <Stop offset={0} stopColor={background} />
              <Stop offset={FADE_FRACTION} stopColor={background} stopOpacity={0} />
              <Stop offset={1 - FADE_FRACTION} stopColor={background} stopOpacity={0} />
              <Stop offset={1} stopColor={background} />
            </LinearGradient>
          ))}
        </Defs>
        {Object.keys(GRADIENT_ENDS).map((name) => (
          <Rect key={name} width={100} height={100} fill={`url(#${idPrefix}${name})`} />
        ))}
      </Svg>
    </View>
  );
}
