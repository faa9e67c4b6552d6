import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getFieldArch, sortFieldsAlongArches } from '@/domain/scan/fieldGeometry';
import type { ArchScans, Scan } from '@/domain/scan/scan';
import { useServiceContext } from '@/providers/servicesContext';
import {
  loadFieldInProgress,
  loadFieldPoints,
  saveFieldPoints,
} from '@/services/measurements/fieldMeasurements';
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

/** Saves the run's points after each change. */
export function useRunAutosave({ scans, runStore }: StartedRun): {
  hasFailed: boolean;
  retrySave: () => void;
} {
  const context = useServiceContext();
  const { mutate, isError } = useMutation({
    mutationFn: () => saveFieldPoints(context, scans, runStore.getState()),
    // Mutations of one scope run in sequence, so no field is inserted twice.
    scope: { id: 'fieldPoints' },
  });
  useEffect(
    () =>
      runStore.subscribe(({ fieldPoints, firstPoint }, previous) => {
        if (fieldPoints !== previous.fieldPoints || firstPoint !== previous.firstPoint) mutate();
      }),
    [runStore, mutate],
  );
  return { hasFailed: isError, retrySave: () => mutate() };
}
