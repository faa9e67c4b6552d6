import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { ANALYSIS_TYPES } from '@/helpers/analyses/analysisMethods';
import { useLocalizer } from '@/i18n/useLocalizer';

import { METHOD_ICONS } from './methodIcons';

interface NewAnalysisButtonProps {
  patientId: string;
  className?: string;
}

export function NewAnalysisButton({ patientId, className }: NewAnalysisButtonProps): ReactNode {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = ANALYSIS_TYPES.map((type) => ({
    label: t(`analyses:${type}.name`),
    description: t(`analyses:${type}.purpose`),
    icon: METHOD_ICONS[type],
    onPress: () => router.navigate({ pathname: '/analyses/new', params: { type, patientId } }),
  }));

  return (
    <>
      <Button
        icon={Plus}
        label={t('analyses:new')}
        onPress={() => setIsMenuOpen(true)}
        className={className}
      />
      {isMenuOpen && (
        <MenuSheet title={t('analyses:new')} items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
