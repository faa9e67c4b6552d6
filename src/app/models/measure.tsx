import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  type ToothMeasurementParams,
  ToothMeasurementScreen,
} from '@/components/toothMeasurement/ToothMeasurementScreen';

export default function ToothMeasurementRoute(): ReactNode {
  const { type, patientId, fileId } = useLocalSearchParams<ToothMeasurementParams>();
  return (
    <ToothMeasurementScreen
      key={`${type}/${patientId}`}
      type={type}
      patientId={patientId}
      fileId={fileId}
    />
  );
}
