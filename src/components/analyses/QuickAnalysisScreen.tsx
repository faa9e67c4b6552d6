import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { TabHeader, TabScreen } from '@/components/shell/TabScreen';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { ANALYSIS_TYPES, type AnalysisType, getMethod } from '@/helpers/analyses/analysisMethods';
import { getToothFields } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DentitionPreview } from './chart/DentitionPreview';
import { MethodHeading } from './MethodHeading';

function listMeasuredTeeth(type: AnalysisType): number[] {
  return getToothFields(getMethod(type).fields).map(({ fdi }) => fdi);
}

export function QuickAnalysisScreen(): ReactNode {
  const { t } = useLocalizer();
  const { isWide, isShort } = useWindowLayout();
  return (
    <TabScreen>
      <ScrollView contentContainerClassName="px-4 pb-4">
        <TabHeader title={t('common:tabs.quickAnalysis')} />
        <AppText color="textMuted">{t('analyses:quick.message')}</AppText>
        <View className="mt-4 flex-row flex-wrap gap-3">
          {ANALYSIS_TYPES.map((type) => (
            <PressableCard
              key={type}
              aria-label={t(`analyses:${type}.name`)}
              accessibilityHint={t(`analyses:${type}.purpose`)}
              onPress={() => router.navigate({ pathname: '/analyses/new', params: { type } })}
              className={clsx('flex-col items-stretch gap-4 p-4', isWide ? 'w-2/5 grow' : 'w-full')}
            >
              {isWide && !isShort && (
                <DentitionPreview highlightedTeeth={listMeasuredTeeth(type)} />
              )}
              <MethodHeading type={type}>
                <Icon icon={ChevronRight} color="textMuted" size={18} />
              </MethodHeading>
            </PressableCard>
          ))}
        </View>
      </ScrollView>
    </TabScreen>
  );
}
