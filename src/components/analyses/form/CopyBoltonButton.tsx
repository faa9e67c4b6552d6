import { clsx } from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLatestBoltonAnalysis } from '@/hooks/analyses/analysisQueries';
import { useFieldFill } from '@/hooks/analyses/useFieldFill';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Shows the date of the analysis that it copies, or why it is disabled. */
export function CopyBoltonButton({ patientId }: { patientId: string }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const bolton = useLatestBoltonAnalysis(patientId);
  const fillFields = useFieldFill();
  const labelColor = bolton ? 'primary' : 'textMuted';
  const detail = bolton ? formatDate(bolton.createdAt) : t('analyses:copy.unavailable');
  return (
    <Pressable
      role="button"
      aria-label={t('analyses:copy.action')}
      accessibilityHint={detail}
      disabled={!bolton}
      onPress={() => bolton && fillFields(bolton.values)}
      className={clsx(
        'min-h-touch flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-control px-4 py-1 active:opacity-70',
        bolton ? 'bg-primarySoft' : 'bg-fill',
      )}
    >
      <View className="max-w-full flex-row items-center gap-2">
        <Icon icon={Copy} color={labelColor} size={18} />
        <AppText weight="semibold" color={labelColor} className="shrink">
          {t('analyses:copy.action')}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    </Pressable>
  );
}
