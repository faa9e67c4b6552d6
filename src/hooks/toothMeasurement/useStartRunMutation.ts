import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getFieldArch, sortFieldsAlongArches } from '@/domain/scan/fieldGeometry';
import type { ArchScans, Scan } from '@/domain/scan/scan';
import { useServiceContext } from '@/providers/servicesContext';
import { loadFieldInProgress, loadFieldPoints } from '@/services/measurements/fieldMeasurements';
import { markScanArches } from '@/services/measurements/markScanArches';
import { createMeasuringRunStore, type MeasuringRunStore } from '@/stores/measuringRunStore';

export interface StartedRun {
  /** One for each arch that is measured. */
  scans: Scan[];
  runStore: MeasuringRunStore;
}

/** Marks each chosen scan with its arch, and resumes from the measurements saved on it. */
export function useStartRunMutation(
  methodFields: AnalysisField[],
): UseMutationResult<StartedRun, Error, ArchScans> {
  const context = useServiceContext();
  return useMutation({
    async mutationFn(archScans) {
      const scans = await markScanArches(context, archScans);
      const fields = sortFieldsAlongArches(
        methodFields.filter((field) => archScans[getFieldArch(field)]),
      );
      const fieldPoints = await loadFieldPoints(context, scans, fields);
      const fieldInProgress = await loadFieldInProgress(context, scans, fields);
      return { scans, runStore: createMeasuringRunStore(fields, fieldPoints, fieldInProgress) };
    },
  });
}
