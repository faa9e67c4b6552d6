import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { DescribedSeries } from '@/domain/volume/seriesTraits';
import { qualifyLength } from '@/helpers/studies/studyText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { getMmPerPoint } from '@/rendering/camera/camera';
import type { ViewportStore } from '@/stores/viewportStore';

import { OverlayLabel } from './OverlayLabel';

const LENGTHS_MM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const MAX_WIDTH_FRACTION = 0.28;

interface ScaleBarProps {
  series: DescribedSeries;
  store: ViewportStore;
}

export function ScaleBar({ series, store }: ScaleBarProps): ReactNode {
  const localizer = useLocalizer();
  const mmPerPoint = useStore(store, getMmPerPoint);
  const maxWidth = useStore(
    store,
    ({ size }) => Math.min(size.width, size.height) * MAX_WIDTH_FRACTION,
  );
  const lengthMm = LENGTHS_MM.find((candidateMm) => candidateMm <= maxWidth * mmPerPoint);
  if (lengthMm === undefined) return null;

  const value = localizer.formatDecimal(lengthMm, lengthMm < 1 ? 1 : 0);
  const text = localizer.t('dicomViewer:scaleLength', { value });
  return (
    <View className="absolute bottom-2 left-2 max-w-[38%] items-start gap-0.5">
      <OverlayLabel text={qualifyLength(localizer, series, text)} />
      <View
        testID="scale-bar"
        className="h-1.5 border-x border-b-2 border-textMuted"
        style={{ width: lengthMm / mmPerPoint }}
      />
    </View>
  );
}
