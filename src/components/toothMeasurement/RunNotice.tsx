import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { formatFieldList, formatFieldTitle } from '@/helpers/analyses/fieldText';
import { joinDetails } from '@/helpers/joinDetails';
import type { FieldResult } from '@/helpers/toothMeasurement/fieldResults';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { MeasuringRun } from '@/stores/measuringRunStore';

/** The length that was just measured, which may have left the view as the camera moved on. */
function LastResult({ field, lengthMm, warning }: FieldResult): ReactNode {
  const localizer = useLocalizer();
  if (lengthMm === undefined) return null;
  const text = joinDetails([formatFieldTitle(localizer, field), localizer.formatMm(lengthMm)]);
  return (
    <View pointerEvents="none" className="w-full max-w-md items-center">
      {warning === undefined ? (
        <Card className="flex-row items-center gap-2 rounded-full px-3 py-1.5">
          <Icon icon={Check} color="primary" size={16} />
          <AppText
            role="status"
            aria-live="polite"
            variant="caption"
            weight="semibold"
            className="shrink"
          >
            {text}
          </AppText>
        </Card>
      ) : (
        <Banner tone="warning" message={`${text}. ${warning}`} className="w-full" />
      )}
    </View>
  );
}

interface RunNoticeProps {
  run: MeasuringRun;
  results: FieldResult[];
}

/** Shows the last result during the run, and the lengths to check at its end. */
export function RunNotice({ run, results }: RunNoticeProps): ReactNode {
  const localizer = useLocalizer();
  if (!run.isFinished) {
    const lastResult = results.find(({ field }) => field === run.changes.at(-1)?.field);
    return lastResult && <LastResult {...lastResult} />;
  }
  const flaggedFields = results.filter(({ warning }) => warning).map(({ field }) => field);
  if (flaggedFields.length === 0) return null;
  const fields = formatFieldList(localizer, flaggedFields);
  return (
    <Banner
      tone="warning"
      message={localizer.t('toothMeasurement:warning.summary', { fields })}
      className="w-full max-w-md"
    />
  );
}
