import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { formatFieldTitle } from '@/helpers/analyses/fieldText';
import { joinDetails } from '@/helpers/joinDetails';
import type { FieldResult } from '@/helpers/toothMeasurement/fieldResults';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The length that was just measured, which may have left the view as the camera moved on. */
export function LastResult({ field, lengthMm, warning }: FieldResult): ReactNode {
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
