import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/shell/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MeasurementTool } from '@/hooks/measurements/useMeasurementTool';
import { useLocalizer } from '@/i18n/useLocalizer';

import { SavedMeasurementRow } from './SavedMeasurementRow';

interface SavedMeasurementsSheetProps {
  tool: MeasurementTool;
  /** Returns text to show after the distance, such as the plane and slice. */
  formatDetail?: (measurement: Measurement) => string;
  /** Brings `measurement` into view. The sheet has already selected it in `tool`. */
  onShow: (measurement: Measurement) => void;
  onClose: () => void;
}

export function SavedMeasurementsSheet({
  tool,
  formatDetail,
  onShow,
  onClose,
}: SavedMeasurementsSheetProps): ReactNode {
  const { t } = useLocalizer();

  function showMeasurement(measurement: Measurement): void {
    onClose();
    tool.selectMeasurement(measurement);
    onShow(measurement);
  }

  return (
    <Sheet title={t('viewer:saved.title')} onRequestClose={onClose}>
      <QueryContent query={tool.savedQuery}>
        {(measurements) => (
          <View className="gap-2">
            {measurements.length === 0 && (
              <StatusMessage
                icon={Ruler}
                title={t('viewer:saved.emptyTitle')}
                message={t('viewer:saved.emptyMessage')}
              />
            )}
            {measurements.map((measurement) => (
              <SavedMeasurementRow
                key={measurement.id}
                measurement={measurement}
                detail={formatDetail?.(measurement)}
                onShowPress={() => tool.requestDiscard(() => showMeasurement(measurement))}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}
