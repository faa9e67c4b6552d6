import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';

import { BRAND_MARK } from '@/tokens/brandMark';
import { PALETTES } from '@/tokens/colors';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}>
        <Rect
          width={BRAND_MARK.size}
          height={BRAND_MARK.size}
          rx={BRAND_MARK.cornerRadius}
          fill={PALETTES.light.primary}
        />
        {BRAND_MARK.dots.map(({ x, y, radius }) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={PALETTES.light.onPrimary} />
        ))}
      </Svg>
    </View>
  );
}
