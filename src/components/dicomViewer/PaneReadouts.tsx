import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { hasHounsfieldUnits } from '@/domain/volume/seriesTraits';
import { createVolumeGrid, findNearestVoxel } from '@/domain/volume/volumeGrid';
import { joinDetails } from '@/helpers/joinDetails';
import { useVoxelQuery } from '@/hooks/dicomViewer/seriesQueries';
import type { StudyView } from '@/hooks/dicomViewer/useStudyView';
import { useLocalizer } from '@/i18n/useLocalizer';
import { getCrosshairPosition, type SliceStore } from '@/stores/sliceStore';

import { OverlayLabel } from './OverlayLabel';

export function WindowValues({ store }: { store: SliceStore }): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const { width, center } = useStore(store, (state) => state.valueWindow);
  const values = { width: formatDecimal(width, 0), level: formatDecimal(center, 0) };
  return <OverlayLabel text={t('dicomViewer:windowValues', values)} />;
}

/** The value of the voxel nearest to the crosshair. */
export function CrosshairValue({ view }: { view: StudyView }): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const { series, panes, sliceStore } = view;
  const grid = useMemo(() => createVolumeGrid(series), [series]);
  const sliceIndices = useStore(sliceStore, (state) => state.sliceIndices);
  const voxel = findNearestVoxel(grid, getCrosshairPosition(panes, sliceIndices));
  const { data } = useVoxelQuery(view, voxel);

  if (!voxel) return <OverlayLabel text={t('dicomViewer:value.none')} />;
  if (data === undefined) return null;
  const value = joinDetails([data].flat().map((channel) => formatDecimal(channel, 0)));
  const isHounsfield = hasHounsfieldUnits(series);
  return (
    <OverlayLabel
      color="text"
      text={t(isHounsfield ? 'dicomViewer:value.hounsfield' : 'dicomViewer:value.other', { value })}
    />
  );
}
