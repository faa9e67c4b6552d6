import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ToothField } from '@/domain/analysis/analysisField';
import { getToothArch, isRightTooth } from '@/domain/dentition/tooth';
import { type ChartRow, formatRowCaption, getChartRows } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';

import { FieldMessages } from './FieldMessages';
import { ToothWidthField } from './ToothWidthField';
import { ArchChart } from '../chart/ArchChart';

const TOOTH_HEIGHTS = { quadrant: 34, phone: 52, tablet: 112 };

function RowCaption({ row }: { row: ChartRow }): ReactNode {
  const localizer = useLocalizer();
  const lengthsMm = useAnalysisForm(({ values }) => values.lengthsMm);
  return formatRowCaption(localizer, row, lengthsMm);
}

function QuadrantRow({ row, side }: { row: ChartRow; side: 'right' | 'left' }): ReactNode {
  const { t } = useLocalizer();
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
            <ToothWidthField
              field={field}
              toothHeight={TOOTH_HEIGHTS.quadrant}
              numberPosition="beside"
            />
          </View>
        ))}
      </View>
      <FieldMessages fields={fields} />
    </View>
  );
}

interface ToothWidthChartProps {
  fields: ToothField[];
  /** Further controls, shown below the teeth. */
  children?: ReactNode;
}

/** Whole arches where their inputs fit across the window, and otherwise one row per quadrant. */
export function ToothWidthChart({ fields, children }: ToothWidthChartProps): ReactNode {
  const { isWide, isShort } = useWindowLayout();
  const isTablet = isWide && !isShort;
  const rows = getChartRows(fields);

  if (isTablet || rows.length === 1) {
    return (
      <ArchChart
        rows={rows}
        renderCaption={(row) => <RowCaption row={row} />}
        renderTooth={(field) => (
          <ToothWidthField
            field={field}
            toothHeight={TOOTH_HEIGHTS[isTablet ? 'tablet' : 'phone']}
            numberPosition={getToothArch(field.fdi) === 'upper' ? 'above' : 'below'}
          />
        )}
      >
        <FieldMessages fields={fields} />
        {children}
      </ArchChart>
    );
  }

  return (
    <View className="gap-3">
      {rows.map((row) => (
        <Card key={row.arch} className="gap-1.5 px-2 py-2.5">
          <AppText role="heading" variant="caption" weight="semibold" className="px-1">
            <RowCaption row={row} />
          </AppText>
          <QuadrantRow row={row} side="right" />
          <QuadrantRow row={row} side="left" />
        </Card>
      ))}
      {children}
    </View>
  );
}
