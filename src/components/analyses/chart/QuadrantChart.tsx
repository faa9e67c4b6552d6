import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ToothField } from '@/domain/analysis/analysisField';
import { isRightTooth } from '@/domain/dentition/tooth';
import type { ChartRow } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ToothChartProps } from './ArchChart';

interface QuadrantChartProps extends ToothChartProps {
  /** Returns what is shown below the teeth of one quadrant. */
  renderFooter?: (fields: ToothField[]) => ReactNode;
}

/** One card per arch and one row per quadrant, for a window that a whole arch does not fit. */
export function QuadrantChart({
  rows,
  renderTooth,
  renderCaption,
  renderFooter,
}: QuadrantChartProps): ReactNode {
  const { t } = useLocalizer();

  function renderQuadrant(row: ChartRow, side: 'right' | 'left'): ReactNode {
    const fields = row.fields.filter(({ fdi }) => isRightTooth(fdi) === (side === 'right'));
    return (
      <View className="gap-1.5">
        <AppText
          role="heading"
          variant="micro"
          color="textMuted"
          className={clsx('-mb-1 px-1', side === 'left' && 'text-right')}
        >
          {t(`analyses:chart.${side}`)}
        </AppText>
        <View className="flex-row">
          {fields.map((field) => (
            <View key={field.id} className="flex-1">
              {renderTooth(field)}
            </View>
          ))}
        </View>
        {renderFooter?.(fields)}
      </View>
    );
  }

  return rows.map((row) => (
    <Card key={row.arch} className="gap-1.5 px-2 py-2.5">
      <AppText role="heading" variant="caption" weight="semibold" className="px-1">
        {renderCaption(row)}
      </AppText>
      {renderQuadrant(row, 'right')}
      {renderQuadrant(row, 'left')}
    </Card>
  ));
}
