import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { THRESHOLD_PRESETS } from '@/domain/volume/threshold';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ReconstructionStore } from '@/stores/reconstructionStore';

export function ThresholdPresets({ store }: { store: ReconstructionStore }): ReactNode {
  const { t } = useLocalizer();
  const threshold = useStore(store, (state) => state.threshold);
  return (
    <SegmentedControl
      label={t('reconstruction:threshold.presets')}
      segments={[
        { value: THRESHOLD_PRESETS.softTissue, label: t('dicomViewer:presets.softTissue') },
        { value: THRESHOLD_PRESETS.bone, label: t('dicomViewer:presets.bone') },
        { value: THRESHOLD_PRESETS.teeth, label: t('reconstruction:threshold.teeth') },
      ]}
      value={threshold}
      onChange={(value) => store.setState({ threshold: value })}
    />
  );
}
