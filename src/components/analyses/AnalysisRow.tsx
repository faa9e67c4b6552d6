import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PressableCard } from '@/components/ui/PressableCard';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import { readAnalysis } from '@/helpers/analyses/analysis';
import { joinDetails } from '@/helpers/joinDetails';
import { useAnalysisDeletion } from '@/hooks/analyses/useAnalysisDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';

import { METHOD_ICONS } from './methodIcons';
import { VerdictBadge } from './results/VerdictBadge';

function UnreadableAnalysisRow({ record }: { record: AnalysisRecord }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const requestDeletion = useAnalysisDeletion(record);
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconTile icon={TriangleAlert} tone="danger" size={40} />
      <View className="flex-1">
        <AppText weight="semibold">{t('analyses:list.unreadableTitle')}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails([formatDate(record.createdAt), t('analyses:list.unreadableMessage')])}
        </AppText>
      </View>
      <Button
        isIconOnly
        variant="outline"
        icon={Trash}
        label={t('common:actions.delete')}
        onPress={requestDeletion}
      />
    </Card>
  );
}

export function AnalysisRow({ record }: { record: AnalysisRecord }): ReactNode {
  const localizer = useLocalizer();
  const { isExpanded } = useWindowLayout();
  const analysis = readAnalysis(record);
  if (!analysis) return <UnreadableAnalysisRow record={record} />;
  const { summary, verdict } = analysis.method.getHeadline(
    localizer,
    analysis.results,
    analysis.inputs,
  );

  return (
    <PressableCard onPress={() => router.navigate(`/analyses/${analysis.id}`)}>
      <IconTile icon={METHOD_ICONS[analysis.type]} size={40} />
      <View
        className={
          isExpanded
            ? 'flex-1 flex-row flex-wrap items-center justify-between gap-1'
            : 'flex-1 items-start gap-1'
        }
      >
        <View className="max-w-full">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText weight="semibold">{localizer.t(`analyses:${analysis.type}.name`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {localizer.formatDate(analysis.createdAt)}
            </AppText>
          </View>
          <AppText variant="caption" color="textMuted">
            {summary}
          </AppText>
        </View>
        {verdict && <VerdictBadge {...verdict} />}
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </PressableCard>
  );
}
