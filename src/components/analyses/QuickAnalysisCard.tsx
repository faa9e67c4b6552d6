import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DashedRule } from '@/components/ui/DashedRule';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { type AnalysisType, getMethod } from '@/helpers/analyses/analysisMethods';
import { getToothFields } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DentitionPreview } from './chart/DentitionPreview';
import { MethodHeading } from './MethodHeading';

function MethodSummary({ type }: { type: AnalysisType }): ReactNode {
  const { t } = useLocalizer();
  const { isTablet } = useWindowLayout();
  const topics = isTablet ? (['inputs', 'outputs'] as const) : (['inputs'] as const);
  return (
    <View className="gap-1.5">
      {topics.map((topic) => (
        <AppText key={topic} variant="caption">
          <AppText variant="caption" weight="semibold" color="primary">
            {`${t(`analyses:quick.${topic}`)}: `}
          </AppText>
          {t(`analyses:${type}.${topic}`)}
        </AppText>
      ))}
    </View>
  );
}

interface QuickAnalysisCardProps {
  type: AnalysisType;
  className: string;
}

/** Opens the form of `type` without a patient. On a tablet it draws the teeth to measure. */
export function QuickAnalysisCard({ type, className }: QuickAnalysisCardProps): ReactNode {
  const { t } = useLocalizer();
  const { isExpanded, isTablet } = useWindowLayout();
  const isPreviewBeside = isTablet && !isExpanded;
  const measuredTeeth = getToothFields(getMethod(type).fields).map(({ fdi }) => fdi);
  return (
    <PressableCard
      aria-label={t(`analyses:${type}.name`)}
      accessibilityHint={t(`analyses:${type}.purpose`)}
      onPress={() => router.navigate({ pathname: '/analyses/new', params: { type } })}
      className={clsx('p-4', isPreviewBeside ? 'gap-4' : 'flex-col items-stretch', className)}
    >
      {isTablet && (
        <View className={clsx(isPreviewBeside && 'flex-1 self-stretch')}>
          <DentitionPreview highlightedTeeth={measuredTeeth} />
        </View>
      )}
      <View className={clsx('gap-2.5', isPreviewBeside && 'flex-1')}>
        <MethodHeading type={type}>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </MethodHeading>
        <DashedRule />
        <MethodSummary type={type} />
      </View>
    </PressableCard>
  );
}
