import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { ANALYSIS_TYPES, type AnalysisType } from '@/helpers/analyses/analysisMethods';
import { useLocalizer } from '@/i18n/useLocalizer';

import { METHOD_ICONS } from './methodIcons';

interface MethodMenuProps {
  title: string;
  onSelect: (type: AnalysisType) => void;
  onClose: () => void;
}

export function MethodMenu({ title, onSelect, onClose }: MethodMenuProps): ReactNode {
  const { t } = useLocalizer();
  const items = ANALYSIS_TYPES.map((type) => ({
    label: t(`analyses:${type}.name`),
    description: t(`analyses:${type}.purpose`),
    icon: METHOD_ICONS[type],
    onPress: () => onSelect(type),
  }));
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
