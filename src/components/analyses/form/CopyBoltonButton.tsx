import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLatestBoltonAnalysis } from '@/hooks/analyses/analysisQueries';
import { useFieldFill } from '@/hooks/analyses/useFieldFill';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CopyBoltonButton({ patientId }: { patientId: string }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const bolton = useLatestBoltonAnalysis(patientId);
  const fillFields = useFieldFill();
  return (
    <View className="max-w-md flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Button
        variant="soft"
        icon={Copy}
        label={t('analyses:copy.action')}
        isDisabled={!bolton}
        onPress={() => bolton && fillFields(bolton.values)}
        className="grow"
      />
      <AppText variant="caption" color="textMuted" className="mr-1">
        {bolton ? formatDate(bolton.createdAt) : t('analyses:copy.unavailable')}
      </AppText>
    </View>
  );
}
