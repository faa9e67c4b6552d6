import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { TabHeader, TabScreen } from '@/components/shell/TabScreen';
import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { ANALYSIS_TYPES } from '@/helpers/analyses/analysisMethods';
import { useLocalizer } from '@/i18n/useLocalizer';

import { QuickAnalysisCard } from './QuickAnalysisCard';

export function QuickAnalysisScreen(): ReactNode {
  const { t } = useLocalizer();
  const { isTablet } = useWindowLayout();
  return (
    <TabScreen>
      <ScrollView contentContainerClassName="grow px-4 pb-4">
        <TabHeader title={t('common:tabs.quickAnalysis')} />
        <AppText color="textMuted">{t('analyses:quick.message')}</AppText>
        <View className={clsx('mt-4 flex-row flex-wrap gap-3', isTablet && 'grow content-stretch')}>
          {ANALYSIS_TYPES.map((type) => (
            <QuickAnalysisCard key={type} type={type} />
          ))}
        </View>
      </ScrollView>
    </TabScreen>
  );
}
