import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Radiation from 'lucide-react-native/icons/radiation';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ActionBar, type BarAction } from '@/components/ui/ActionBar';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Each arrow is the view's line of sight, as seen from the front. */
const VIEWS = [
  { view: 'front', labelKey: 'viewer:views.front', icon: ScanFace },
  { view: 'right', labelKey: 'viewer:views.right', icon: ArrowRightToLine },
  { view: 'left', labelKey: 'viewer:views.left', icon: ArrowLeftToLine },
  { view: 'top', labelKey: 'reconstruction:views.top', icon: ArrowDownToLine },
  { view: 'bottom', labelKey: 'reconstruction:views.bottom', icon: ArrowUpToLine },
] as const;

export function ReconstructionToolbar({
  reconstruction: { store, showView },
}: {
  reconstruction: Reconstruction;
}): ReactNode {
  const { t } = useLocalizer();
  const isMaximumIntensity = useStore(store, ({ mode }) => mode === 'maximumIntensity');
  const actions: BarAction[] = [
    ...VIEWS.map(({ view, labelKey, icon }) => ({
      label: t(labelKey),
      icon,
      onPress: () => showView(view),
    })),
    {
      label: t('reconstruction:xRay'),
      icon: Radiation,
      isActive: isMaximumIntensity,
      onPress: () =>
        store.setState({ mode: isMaximumIntensity ? 'isosurface' : 'maximumIntensity' }),
    },
  ];
  return <ActionBar actions={actions} />;
}
