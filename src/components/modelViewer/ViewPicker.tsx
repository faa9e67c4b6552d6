import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getDotProduct } from '@/domain/math/vector3';
import type { ModelDisplay } from '@/hooks/modelViewer/useModelDisplay';
import { useLocalizer } from '@/i18n/useLocalizer';
import { getViewDirection } from '@/rendering/camera/camera';
import { getModelBasis, MODEL_VIEWS } from '@/rendering/model/modelViews';

const SAME_VIEW_COSINE = 0.999;

export function ViewPicker({ display }: { display: ModelDisplay }): ReactNode {
  const { t } = useLocalizer();
  const currentView = useStore(display.store, ({ camera }) =>
    MODEL_VIEWS.find((view) => {
      const direction = getViewDirection(getModelBasis(display.pose, view));
      return getDotProduct(direction, getViewDirection(camera)) > SAME_VIEW_COSINE;
    }),
  );
  return (
    <SegmentedControl
      label={t('viewer:tools.views')}
      segments={MODEL_VIEWS.map((view) => ({
        value: view,
        label: t(view === 'occlusal' ? 'modelViewer:occlusalView' : `viewer:views.${view}`),
      }))}
      value={currentView ?? null}
      onChange={display.showView}
      className="w-full max-w-md"
    />
  );
}
