import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServiceContext } from '@/providers/servicesContext';
import { saveFieldPoints } from '@/services/measurements/fieldMeasurements';

import type { StartedRun } from './useStartRunMutation';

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
