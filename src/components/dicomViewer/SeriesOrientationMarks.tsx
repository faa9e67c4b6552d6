import type { ReactNode } from 'react';

import { OrientationMarks } from '@/components/viewer/OrientationMarks';
import { getSliceNormal } from '@/domain/dicom/seriesGeometry';
import type { SeriesManifest } from '@/domain/dicom/seriesManifest';
import { getSeriesAxes } from '@/rendering/volume/seriesAxes';
import type { ViewportStore } from '@/stores/viewportStore';

interface SeriesOrientationMarksProps {
  series: SeriesManifest;
  store: ViewportStore;
}

/** Marks only the directions that `series` records. */
export function SeriesOrientationMarks({ series, store }: SeriesOrientationMarksProps): ReactNode {
  if (!series.hasOrientation) return null;
  return (
    <OrientationMarks
      store={store}
      axes={getSeriesAxes(series)}
      unknownAxis={series.isDirectionUnknown ? getSliceNormal(series) : undefined}
    />
  );
}
