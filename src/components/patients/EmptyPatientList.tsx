import { clsx } from 'clsx';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionCard } from '@/components/ui/ActionCard';
import { ArchIllustration } from '@/components/ui/ArchIllustration';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useTheme } from '@/components/ui/ThemeScope';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

function CircledArch({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full bg-primarySoft"
      style={{ width: size, height: size, paddingBottom: size * 0.08 }}
    >
      <ArchIllustration width={size * 0.74} lineColor={colors.primary} />
    </View>
  );
}

export function EmptyPatientList({ onAddPress }: { onAddPress: () => void }): ReactNode {
  const { t } = useLocalizer();
  const { isWide, isShort } = useWindowLayout();
  const cardClassName = clsx(isWide && 'flex-1');
  return (
    <StatusMessage
      illustration={!isShort && <CircledArch size={isWide ? 280 : 176} />}
      title={t('patients:list.emptyTitle')}
      message={t('patients:list.emptyMessage')}
    >
      <Button icon={Plus} label={t('patients:list.add')} onPress={onAddPress} />
      <View className={clsx('mt-4 w-full max-w-2xl gap-2', isWide && 'flex-row')}>
        <ActionCard
          icon={Calculator}
          label={t('patients:shortcuts.analysis')}
          description={t('patients:shortcuts.analysisDescription')}
          onPress={() => router.navigate('/quick-analysis')}
          className={cardClassName}
        />
        <ActionCard
          icon={ArchiveRestore}
          label={t('patients:shortcuts.restore')}
          description={t('patients:shortcuts.restoreDescription')}
          onPress={() => router.navigate('/settings')}
          className={cardClassName}
        />
      </View>
    </StatusMessage>
  );
}
