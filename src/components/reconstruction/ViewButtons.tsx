import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StandardView } from '@/rendering/camera/standardViews';

/** Each arrow is the view's line of sight, as seen from the front. */
const VIEWS = [
  { view: 'front', labelKey: 'viewer:views.front', icon: ScanFace },
  { view: 'right', labelKey: 'viewer:views.right', icon: ArrowRightToLine },
  { view: 'left', labelKey: 'viewer:views.left', icon: ArrowLeftToLine },
  { view: 'top', labelKey: 'reconstruction:views.top', icon: ArrowDownToLine },
  { view: 'bottom', labelKey: 'reconstruction:views.bottom', icon: ArrowUpToLine },
] as const;

export function ViewButtons({ onSelect }: { onSelect: (view: StandardView) => void }): ReactNode {
  const { t } = useLocalizer();
  const actions = VIEWS.map(({ view, labelKey, icon }) => ({
    label: t(labelKey),
    icon,
    onPress: () => onSelect(view),
  }));
  return <ActionBar actions={actions} className="grow" />;
}
