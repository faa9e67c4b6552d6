import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getChartRows } from '@/helpers/analyses/chartLayout';

interface ChartArrangementProps {
  fields: AnalysisField[];
  toothChart: ReactNode;
  spaceGrid?: ReactNode;
  renderResults: (isBesideChart: boolean) => ReactNode;
}

/** Stacks its parts, except that on a tablet the results go beside a chart of one row. */
export function ChartArrangement({
  fields,
  toothChart,
  spaceGrid,
  renderResults,
}: ChartArrangementProps): ReactNode {
  const { isTablet } = useWindowLayout();
  if (isTablet && getChartRows(fields).length === 1) {
    return (
      <>
        <View className="flex-row gap-3">
          <View className="flex-1">{toothChart}</View>
          <View className="flex-1">{renderResults(true)}</View>
        </View>
        {spaceGrid}
      </>
    );
  }
  return (
    <>
      {toothChart}
      {spaceGrid}
      {renderResults(false)}
    </>
  );
}
