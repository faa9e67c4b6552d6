import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/components/ui/ThemeScope';
import { getToothDrawing, type ToothHighlight } from '@/helpers/analyses/toothDrawing';

export interface ToothSilhouetteProps {
  fdi: number;
  highlight: ToothHighlight;
  height: number;
}

export function ToothSilhouette({ fdi, highlight, height }: ToothSilhouetteProps): ReactNode {
  const { colors } = useTheme();
  const { transform, paths, ...svgProps } = getToothDrawing(fdi, highlight, colors);
  return (
    <View aria-hidden pointerEvents="none" className="self-stretch">
      <Svg width="100%" height={height} {...svgProps}>
        <G transform={transform}>
          {paths.map((path) => (
            <Path key={path.d} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
