import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Drawing } from '@/helpers/analyses/drawing';

/** Takes the width of its parent. Screen readers skip it. */
export function DrawingView({ drawing, height }: { drawing: Drawing; height: number }): ReactNode {
  const { paths, ...svgProps } = drawing;
  return (
    <View aria-hidden pointerEvents="none" className="self-stretch">
      <Svg width="100%" height={height} {...svgProps}>
        {paths.map((path, index) => (
          <Path key={index} {...path} />
        ))}
      </Svg>
    </View>
  );
}
