import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NonShrinkingView } from '@/components/viewer/NonShrinkingView';
import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getFieldArch } from '@/domain/scan/fieldGeometry';
import { formatFieldDescription, formatFieldTitle } from '@/helpers/analyses/fieldText';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { MeasuringRun } from '@/stores/measuringRunStore';

function getStepTexts(
  localizer: Localizer,
  run: MeasuringRun,
): { title: string; description: string; hint: string } {
  const { t } = localizer;
  const { activeField, fields } = run;
  if (!run.isFinished) {
    return {
      title: formatFieldTitle(localizer, activeField),
      description: formatFieldDescription(localizer, activeField),
      hint: t(`toothMeasurement:hint.${run.firstPoint ? 'secondPoint' : activeField.kind}`),
    };
  }
  const measuredCount = fields.filter(({ id }) => run.fieldPoints[id]).length;
  const state = measuredCount === fields.length ? 'complete' : 'partial';
  return {
    title: t(`toothMeasurement:${state}.title`),
    description: t('toothMeasurement:progress', { measuredCount, fieldCount: fields.length }),
    hint: t(`toothMeasurement:${state}.hint`),
  };
}

function getSegmentClassName(run: MeasuringRun, field: AnalysisField): string {
  if (field === run.activeField && !run.isFinished) return 'bg-warning';
  return run.fieldPoints[field.id] ? 'bg-primary' : 'bg-border';
}

interface RunSummaryProps {
  run: MeasuringRun;
  /** A control beside the text. */
  children?: ReactNode;
}

/** Names the field to measure, says what to tap, and shows the progress along its arch. */
export function RunSummary({ run, children }: RunSummaryProps): ReactNode {
  const { title, description, hint } = getStepTexts(useLocalizer(), run);
  const archFields = run.fields.filter(
    (field) => getFieldArch(field) === getFieldArch(run.activeField),
  );
  return (
    <View className="gap-2">
      <NonShrinkingView aria-live="polite">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText
              variant="caption"
              weight="semibold"
              color={run.isFinished ? 'primary' : 'warning'}
            >
              {description}
            </AppText>
          </View>
          {children}
        </View>
        <AppText variant="caption" color="textMuted" className="mt-0.5">
          {hint}
        </AppText>
      </NonShrinkingView>
      <View aria-hidden className="flex-row gap-1">
        {archFields.map((field) => (
          <View
            key={field.id}
            className={clsx('h-1.5 flex-1 rounded-full', getSegmentClassName(run, field))}
          />
        ))}
      </View>
    </View>
  );
}
