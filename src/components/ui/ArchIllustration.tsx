import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';

import { ARCH_ARTWORK } from '@/tokens/archArtwork';
import { PALETTES } from '@/tokens/colors';

/** A measured dental arch. `lineColor` must contrast with the surface behind it. */
export function ArchIllustration({
  width,
  lineColor,
}: {
  width: number;
  lineColor: string;
}): ReactNode {
  const { primary, toothCrown } = PALETTES.light;
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ARCH_ARTWORK.aspectRatio} viewBox={ARCH_ARTWORK.viewBox}>
        {[1, -1].map((sideSign) => (
          <G
            key={sideSign}
            transform={`scale(${sideSign} 1)`}
            stroke={primary}
            strokeWidth={0.3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {ARCH_ARTWORK.teeth.map(({ transform, outline, grooves }) => (
              <G key={transform} transform={transform}>
                <Path d={outline} fill={toothCrown} />
                <Path d={grooves} fill="none" strokeOpacity={0.45} />
              </G>
            ))}
            {ARCH_ARTWORK.measurementPoints.map(({ x, y }) => (
              <G key={y}>
                <Line
                  x1={0.6}
                  x2={x}
                  y1={y}
                  y2={y}
                  stroke={lineColor}
                  strokeWidth={0.45}
                  strokeDasharray="1 1.2"
                />
                <Circle cx={x} cy={y} r={1.2} fill={lineColor} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
