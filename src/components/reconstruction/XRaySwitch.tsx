import Radiation from 'lucide-react-native/icons/radiation';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PaneSwitch } from '@/components/viewer/PaneSwitch';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ReconstructionStore } from '@/stores/reconstructionStore';

export function XRaySwitch({ store }: { store: ReconstructionStore }): ReactNode {
  const { t } = useLocalizer();
  const isOn = useStore(store, ({ mode }) => mode === 'maximumIntensity');
  return (
    <PaneSwitch
      label={t('reconstruction:xRay')}
      icon={Radiation}
      isOn={isOn}
      onToggle={() => store.setState({ mode: isOn ? 'isosurface' : 'maximumIntensity' })}
    />
  );
}
