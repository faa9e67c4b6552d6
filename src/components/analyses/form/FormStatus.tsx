import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { formatFieldDescription, formatFieldTitle } from '@/helpers/analyses/fieldText';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';
import { selectSaveStatus } from '@/stores/analysisFormSelectors';

import { VerdictBadge } from '../results/VerdictBadge';

function ActiveFieldName({ isBrief = false }: { isBrief?: boolean }): ReactNode {
  const localizer = useLocalizer();
  const name = useAnalysisForm(({ activeField: field }) => {
    if (!field) return localizer.t('analyses:form.selectField');
    if (field.kind === 'space') return formatFieldDescription(localizer, field);
    if (isBrief) return formatFieldTitle(localizer, field);
    return joinDetails([String(field.fdi), formatFieldDescription(localizer, field)]);
  });
  return (
    <AppText variant="caption" weight="semibold">
      {name}
    </AppText>
  );
}

function EntryProgress(): ReactNode {
  const { t } = useLocalizer();
  const counts = useAnalysisForm(({ requiredFields, missingFields }) => ({
    enteredCount: requiredFields.length - missingFields.length,
    requiredCount: requiredFields.length,
  }));
  return (
    <AppText variant="caption" weight="semibold" color="textMuted">
      {t('analyses:form.progress', counts)}
    </AppText>
  );
}

/**
 * The form's progress, and the reason when Save is disabled. On a phone it also names the active
 * field, which with enlarged text takes the place of the progress.
 */
export function FormStatus(): ReactNode {
  const localizer = useLocalizer();
  const { isTablet, isTextEnlarged } = useWindowLayout();
  const status = useAnalysisForm((state) => selectSaveStatus(state, localizer));
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {isTextEnlarged && !isTablet ? <ActiveFieldName isBrief /> : <EntryProgress />}
        <VerdictBadge {...status} />
      </View>
      {!isTextEnlarged && !isTablet && <ActiveFieldName />}
    </View>
  );
}
