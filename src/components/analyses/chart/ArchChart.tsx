import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ToothField } from '@/domain/analysis/analysisField';
import { isAnteriorTooth } from '@/domain/dentition/tooth';
import type { ChartRow } from '@/helpers/analyses/chartLayout';

import { SideLabels } from './SideLabels';

export interface ToothChartProps {
  rows: ChartRow[];
  renderTooth: (field: ToothField) => ReactNode;
  /** Returns the content of a text component. */
  renderCaption: (row: ChartRow) => ReactNode;
}

interface ArchChartProps extends ToothChartProps {
  /** Shown below the chart. */
  children?: ReactNode;
}

/** The arches in occlusion, with the midline and the anterior teeth marked. */
export function ArchChart({
  rows,
  renderTooth,
  renderCaption,
  children,
}: ArchChartProps): ReactNode {
  const { isWide } = useWindowLayout();
  const [{ fields: columns }] = rows;
  const anteriorIndex = columns.findIndex(({ fdi }) => isAnteriorTooth(fdi));
  const anteriorInset = `${(100 * anteriorIndex) / columns.length}%` as const;
  const captions = rows.map((row) => (
    <AppText key={row.arch} variant="caption" weight="semibold" className="text-center">
      {renderCaption(row)}
    </AppText>
  ));
  const topCaption = rows.length > 1 && captions[0];

  return (
    <Card className={clsx('grow justify-between gap-2', isWide ? 'p-3' : 'px-2 py-3')}>
      <SideLabels>{isWide && topCaption}</SideLabels>
      {!isWide && topCaption}
      <View className="gap-1.5 py-1.5">
        {anteriorIndex > 0 && (
          <View
            className="absolute inset-y-0 rounded-control bg-background"
            style={{ left: anteriorInset, right: anteriorInset }}
          />
        )}
        <View className="absolute inset-y-0 left-1/2 w-px bg-border" />
        {rows.map(({ arch, fields }) => (
          <View key={arch} className="flex-row">
            {fields.map((field) => (
              <View key={field.id} className={clsx('flex-1', isWide && 'px-px')}>
                {renderTooth(field)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {captions[captions.length - 1]}
      {children}
    </Card>
  );
}
