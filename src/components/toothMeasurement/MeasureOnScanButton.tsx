import { router, useIsFocused } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/Button';
import { getSourceLengths } from '@/domain/analysis/scanSource';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';
import { useFieldFill } from '@/hooks/analyses/useFieldFill';
import { useLocalizer } from '@/i18n/useLocalizer';
import { receiveScanResult } from '@/stores/scanResultStore';

interface MeasureOnScanButtonProps {
  type: AnalysisType;
  patientId: string;
}

/** Opens the measuring screen from an analysis form, and fills the form with what it sends back. */
export function MeasureOnScanButton({ type, patientId }: MeasureOnScanButtonProps): ReactNode {
  const { t } = useLocalizer();
  const isFocused = useIsFocused();
  const fillFields = useFieldFill();

  const fillFromScans = useEffectEvent(() => {
    const scanSources = receiveScanResult(patientId);
    if (scanSources) void fillFields({ lengthsMm: getSourceLengths(scanSources), scanSources });
  });
  useEffect(() => {
    if (isFocused) fillFromScans();
  }, [isFocused]);

  return (
    <Button
      variant="soft"
      icon={Ruler}
      label={t('toothMeasurement:measureOnScan')}
      onPress={() => router.navigate({ pathname: '/models/measure', params: { type, patientId } })}
    />
  );
}
