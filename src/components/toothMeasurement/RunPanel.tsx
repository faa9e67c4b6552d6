import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QUADRANTS } from '@/domain/dentition/tooth';
import type { MeasuringRun } from '@/stores/measuringRunStore';

import { FieldList, type FieldListProps } from './FieldList';
import { RunSummary } from './RunSummary';

interface RunPanelProps extends FieldListProps {
  run: MeasuringRun;
  /** Below the model, each side of the arch has its own column. */
  isBesideModel: boolean;
}

/** The summary and the fields of one arch, on a window with room for both. */
export function RunPanel({ run, isBesideModel, results, ...listProps }: RunPanelProps): ReactNode {
  const quadrantResults = QUADRANTS.map((quadrant) =>
    results.filter(({ field }) => field.quadrant === quadrant),
  ).filter(({ length }) => length > 0);
  const columns = isBesideModel ? [results] : quadrantResults;
  return (
    <Card className={clsx('mb-3 mr-4 gap-2 pb-1', isBesideModel ? 'w-72' : 'ml-4 max-h-[45%]')}>
      <RunSummary run={run} />
      <ScrollView className="-mx-2" contentContainerClassName="flex-row gap-4 pb-1">
        {columns.map((columnResults, index) => (
          <View key={index} className="flex-1">
            <FieldList {...listProps} results={columnResults} />
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
