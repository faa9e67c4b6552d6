import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { AnalysisField, ToothField } from '@/domain/analysis/analysisField';
import { getToothArch } from '@/domain/dentition/tooth';
import { type ChartRow, getChartRows } from '@/helpers/analyses/chartLayout';
import { formatFieldTitle } from '@/helpers/analyses/fieldText';
import { formatQuantityValue, type Quantity } from '@/helpers/analyses/quantity';
import type { ToothHighlight } from '@/helpers/analyses/toothDrawing';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';
import { MAX_CHART_FONT_SCALE } from '@/tokens/typography';

import { ArchChart } from './ArchChart';
import { NumberedTooth } from './NumberedTooth';
import { QuadrantChart } from './QuadrantChart';

const TOOTH_HEIGHTS = { phone: 52, tablet: 96 };

/** Twelve values of four characters fit across a 360-point window at this size. */
const DENSE_TEXT_STYLE = { fontSize: 10.5, letterSpacing: -0.4 };

interface ValueChartProps {
  fields: AnalysisField[];
  flaggedTeeth?: number[];
  flagHighlight?: ToothHighlight;
  getQuantity: (field: ToothField) => Quantity;
  getCaption: (row: ChartRow) => string;
}

/** A read-only tooth chart with one number per tooth. */
export function ValueChart({
  fields,
  flaggedTeeth = [],
  flagHighlight = 'flagged',
  getQuantity,
  getCaption,
}: ValueChartProps): ReactNode {
  const localizer = useLocalizer();
  const { isWide, isTablet, isTextEnlarged } = useWindowLayout();
  const rows = getChartRows(fields);
  const isNarrow = !isWide && rows.length > 1;
  const hasQuadrantRows = isNarrow && isTextEnlarged;
  const isDense = isNarrow && !isTextEnlarged;
  const Chart = hasQuadrantRows ? QuadrantChart : ArchChart;

  function renderTooth(field: ToothField): ReactNode {
    const isValueAbove = !hasQuadrantRows && getToothArch(field.fdi) === 'upper';
    const isFlagged = flaggedTeeth.includes(field.fdi);
    const valueText = formatQuantityValue(localizer, getQuantity(field));
    const label = `${formatFieldTitle(localizer, field)}: ${valueText}`;
    return (
      <View
        accessible
        role="img"
        aria-label={joinDetails([label, isFlagged && localizer.t('analyses:chart.flagged')])}
        className={clsx(isValueAbove && 'flex-col-reverse')}
      >
        <NumberedTooth
          fdi={field.fdi}
          highlight={isFlagged ? flagHighlight : 'none'}
          height={TOOTH_HEIGHTS[isTablet ? 'tablet' : 'phone']}
          numberPosition={isValueAbove ? 'above' : 'below'}
        />
        <AppText
          variant={isDense ? 'micro' : 'body'}
          weight="semibold"
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          className="text-center"
          style={isDense && DENSE_TEXT_STYLE}
        >
          {valueText}
        </AppText>
      </View>
    );
  }

  return <Chart rows={rows} renderTooth={renderTooth} renderCaption={getCaption} />;
}
