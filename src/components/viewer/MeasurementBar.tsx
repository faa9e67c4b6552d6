import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import { calculateDistanceMm } from '@/domain/measurement/measurement';
import { findMeasuredField, formatMeasurementLabel } from '@/helpers/formatMeasurementLabel';
import { formatLengthError } from '@/helpers/toothMeasurement/formatLengthError';
import type { MeasurementTool } from '@/hooks/measurements/useMeasurementTool';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

/** At a font scale of 1. */
export const MEASUREMENT_BAR_HEIGHT = 54;

interface MeasurementBarProps {
  tool: MeasurementTool;
  /** Qualifies the distance, as for an uncalibrated image. */
  warning?: string;
}

/** The next step of the measure tool, or the draft's distance with Save. */
export function MeasurementBar({ tool, warning }: MeasurementBarProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMm } = localizer;
  const { showErrorToast } = useDialogs();
  const { fontScale } = useWindowDimensions();
  const [isLabelSheetOpen, setIsLabelSheetOpen] = useState(false);
  const { draft, savedQuery } = tool;
  const [pointA, pointB] = draft?.points ?? [];
  const original = draft?.original;
  const savedLabel = original && formatMeasurementLabel(localizer, original);
  const defaultLabel = t('viewer:measure.defaultLabel', {
    number: (savedQuery.data?.length ?? 0) + 1,
  });

  function handleSavePress(): void {
    const field = original && findMeasuredField(original);
    if (!field) return setIsLabelSheetOpen(true);
    const lengthError = formatLengthError(localizer, field, calculateDistanceMm(pointA, pointB));
    if (lengthError !== null) showErrorToast(lengthError);
    else tool.saveDraft(original.label).catch(() => showErrorToast(t('common:changeError')));
  }

  return (
    <Card
      className="w-full max-w-md flex-row items-center gap-1 py-1 pr-1"
      style={{ minHeight: MEASUREMENT_BAR_HEIGHT * fontScale }}
    >
      <View aria-live="polite" className="flex-1">
        {pointB ? (
          <>
            <AppText isNumeric role="status" variant="heading" color="warning">
              {formatMm(calculateDistanceMm(pointA, pointB))}
            </AppText>
            <AppText variant="micro" color={warning ? 'warning' : 'textMuted'} numberOfLines={2}>
              {warning ?? savedLabel ?? t('viewer:measure.adjustHint')}
            </AppText>
          </>
        ) : (
          <AppText weight="medium">
            {t(pointA ? 'viewer:measure.secondPointHint' : 'viewer:measure.firstPointHint')}
          </AppText>
        )}
      </View>
      {pointB && draft?.isChanged && (
        <Button label={t('common:actions.save')} onPress={handleSavePress} />
      )}
      {draft && (
        <Button
          isIconOnly
          variant="plain"
          icon={X}
          label={t(draft.isChanged ? 'viewer:measure.discard' : 'viewer:measure.deselect')}
          onPress={() => tool.discardDraft()}
        />
      )}
      {isLabelSheetOpen && (
        <TextPromptSheet
          title={t('viewer:measure.saveTitle')}
          label={t('viewer:measure.label')}
          initialText={savedLabel ?? defaultLabel}
          onSave={tool.saveDraft}
          onClose={() => setIsLabelSheetOpen(false)}
        />
      )}
    </Card>
  );
}
