import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useServiceContext } from '@/providers/servicesContext';
import { saveFieldPoints } from '@/services/measurements/fieldMeasurements';

import type { StartedRun } from './useStartRunMutation';
import { useDiscardConfirmation } from '../navigation/useDiscardConfirmation';

interface RunAutosave {
  hasFailed: boolean;
  retrySave: () => void;
  /** Leaving then asks nothing, because the form keeps the lengths. */
  markLengthsAsUsed: () => void;
}

/** Saves the run's points after each change. After a failed save, leaving asks first. */
export function useRunAutosave({ scans, runStore }: StartedRun): RunAutosave {
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const areLengthsUsed = useRef(false);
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
  usePreventRemove(isError, async ({ data }) => {
    if (areLengthsUsed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    hasFailed: isError,
    retrySave: () => mutate(),
    markLengthsAsUsed: () => {
      areLengthsUsed.current = true;
    },
  };
}
