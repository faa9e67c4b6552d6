import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ToothField } from '@/domain/analysis/analysisField';
import { getToothArch, isRightTooth } from '@/domain/dentition/tooth';
import { type ChartRow, formatRowCaption, getChartRows } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';

import { FieldMessages } from './FieldMessages';
import { ToothWidthField } from './ToothWidthField';
import { ArchChart } from '../chart/ArchChart';
import { SideLabels } from '../chart/SideLabels';

const TOOTH_HEIGHTS = { phone: 60, tablet: 116 };

function RowCaption({ row }: { row: ChartRow }): ReactNode {
  const localizer = useLocalizer();
  const lengthsMm = useAnalysisForm(({ values }) => values.lengthsMm);
  return formatRowCaption(localizer, row, lengthsMm);
}

function QuadrantRow({ fields }: { fields: ToothField[] }): ReactNode {
  const { t } = useLocalizer();
  return (
    <>
      <AppText role="heading" variant="caption" weight="semibold" className="px-1">
        {t(`analyses:quadrant.${fields[0].quadrant}`)}
      </AppText>
      <View className="flex-row">
        {fields.map((field) => (
          <View key={field.id} className="flex-1">
            <ToothWidthField field={field} toothHeight={TOOTH_HEIGHTS.phone} />
          </View>
        ))}
      </View>
      <FieldMessages fields={fields} />
      <DashedDivider />
    </>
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
            isInputAbove={getToothArch(field.fdi) === 'upper'}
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
        <Card key={row.arch} className="gap-2 px-2 py-3">
          <SideLabels />
          <QuadrantRow fields={row.fields.filter(({ fdi }) => isRightTooth(fdi))} />
          <QuadrantRow fields={row.fields.filter(({ fdi }) => !isRightTooth(fdi))} />
          <AppText variant="caption" weight="semibold" className="text-center">
            <RowCaption row={row} />
          </AppText>
        </Card>
      ))}
      {children}
    </View>
  );
}
