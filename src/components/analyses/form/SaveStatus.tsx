import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';
import { selectSaveStatus } from '@/stores/analysisFormSelectors';

import { VerdictBadge } from '../results/VerdictBadge';

/** The form's progress, and the reason when Save is disabled. */
export function SaveStatus(): ReactNode {
  const localizer = useLocalizer();
  const status = useAnalysisForm((state) => selectSaveStatus(state, localizer));
  const counts = useAnalysisForm(({ requiredFields, missingFields }) => ({
    enteredCount: requiredFields.length - missingFields.length,
    requiredCount: requiredFields.length,
  }));

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText variant="caption" weight="semibold" color="textMuted">
        {localizer.t('analyses:form.progress', counts)}
      </AppText>
      <VerdictBadge {...status} />
    </View>
  );
}
