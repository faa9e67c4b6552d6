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
  const { isWide, isExpanded, isShort } = useWindowLayout();
  const hasTwoColumns = isExpanded || (isWide && isShort);
  return (
    <TabScreen>
      <ScrollView contentContainerClassName="grow px-4 pb-4">
        <TabHeader title={t('common:tabs.quickAnalysis')} />
        <AppText color="textMuted">{t('analyses:quick.message')}</AppText>
        <View className={clsx('mt-4 gap-3', hasTwoColumns ? 'flex-row flex-wrap' : 'grow')}>
          {ANALYSIS_TYPES.map((type) => (
            <QuickAnalysisCard
              key={type}
              type={type}
              className={clsx(isWide && 'grow', hasTwoColumns && 'w-2/5')}
            />
          ))}
        </View>
      </ScrollView>
    </TabScreen>
  );
}
