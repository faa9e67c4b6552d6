import type { ReactNode } from 'react';

import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ToothField } from '@/domain/analysis/analysisField';
import { getToothArch } from '@/domain/dentition/tooth';
import { type ChartRow, formatRowCaption, getChartRows } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';

import { FieldMessages } from './FieldMessages';
import { ProbabilityStepper } from './ProbabilityStepper';
import { ToothWidthField } from './ToothWidthField';
import { ArchChart } from '../chart/ArchChart';
import { QuadrantChart } from '../chart/QuadrantChart';

const TOOTH_HEIGHTS = { quadrant: 34, phone: 52, tablet: 112 };

function RowCaption({ row }: { row: ChartRow }): ReactNode {
  const localizer = useLocalizer();
  return useAnalysisForm(({ values }) => formatRowCaption(localizer, row, values.lengthsMm));
}

/** Whole arches where their inputs fit across the window, and otherwise one row per quadrant. */
export function ToothWidthChart({ fields }: { fields: ToothField[] }): ReactNode {
  const { isWide, isTablet, isTextEnlarged } = useWindowLayout();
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
        <ProbabilityStepper />
      </ArchChart>
    );
  }

  return (
    <QuadrantChart
      rows={rows}
      renderCaption={(row) => <RowCaption row={row} />}
      renderTooth={(field) => (
        <ToothWidthField
          field={field}
          toothHeight={TOOTH_HEIGHTS.quadrant}
          numberPosition={isTextEnlarged && !isWide ? 'below' : 'beside'}
        />
      )}
      renderFooter={(quadrantFields) => <FieldMessages fields={quadrantFields} />}
    />
  );
}
