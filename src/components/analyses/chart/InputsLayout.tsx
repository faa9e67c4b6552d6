import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getChartRows, getSpaceFields } from '@/helpers/analyses/chartLayout';

interface InputsLayoutProps {
  fields: AnalysisField[];
  toothChart: ReactNode;
  /** Rendered only when `fields` has a space. */
  spaceGrid: ReactNode;
  /** In a column, puts the spaces above the tooth chart. */
  isSpaceGridFirst?: boolean;
}

/** Puts the spaces below the tooth chart, or on a tablet beside a chart of one row. */
export function InputsLayout({
  fields,
  toothChart,
  spaceGrid,
  isSpaceGridFirst,
}: InputsLayoutProps): ReactNode {
  const { isWide, isShort } = useWindowLayout();
  const isSideBySide = isWide && !isShort && getChartRows(fields).length === 1;
  const columnClassName = clsx(isSideBySide && 'flex-1');
  return (
    <View
      className={clsx('gap-3', isSideBySide ? 'flex-row' : isSpaceGridFirst && 'flex-col-reverse')}
    >
      <View className={columnClassName}>{toothChart}</View>
      {getSpaceFields(fields).length > 0 && <View className={columnClassName}>{spaceGrid}</View>}
    </View>
  );
}
