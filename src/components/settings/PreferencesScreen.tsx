import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BackupGroup } from '@/components/backup/BackupGroup';
import { PrivacyGroup } from '@/components/privacy/PrivacyGroup';
import { TabHeader, TabScreen } from '@/components/shell/TabScreen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

import { AboutGroup } from './AboutGroup';
import { GeneralGroup } from './GeneralGroup';
import { StorageGroup } from './StorageGroup';

export function PreferencesScreen(): ReactNode {
  const { t } = useLocalizer();
  const { isWide } = useWindowLayout();
  const columnClassName = clsx('gap-6', isWide && 'flex-1');
  return (
    <TabScreen>
      <ScrollView contentContainerClassName="items-center pb-6">
        <View className={clsx('w-full max-w-6xl', isWide ? 'px-6' : 'px-4')}>
          <TabHeader title={t('common:tabs.settings')} />
          <View className={clsx('gap-6', isWide && 'flex-row')}>
            <View className={columnClassName}>
              <GeneralGroup />
              <BackupGroup />
            </View>
            <View className={columnClassName}>
              <PrivacyGroup />
              <StorageGroup />
              <AboutGroup />
            </View>
          </View>
        </View>
      </ScrollView>
    </TabScreen>
  );
}
