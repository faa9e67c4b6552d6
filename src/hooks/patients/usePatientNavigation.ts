import { type Href, router } from 'expo-router';

import { useWindowLayout } from '@/components/ui/useWindowLayout';

interface PatientNavigation {
  /** Whether a patient's detail is shown beside the list instead of on its own screen. */
  isSplitView: boolean;
  /** Opens the detail from the patient list. */
  openPatient(patientId: string): void;
  /** Closes the current stack screen and shows the detail. */
  returnToPatient(patientId: string): void;
}

export function usePatientNavigation(): PatientNavigation {
  const { isWide, isShort } = useWindowLayout();
  const isSplitView = isWide && !isShort;

  function getPatientHref(patientId: string): Href {
    return isSplitView ? { pathname: '/', params: { patientId } } : `/patients/${patientId}`;
  }

  return {
    isSplitView,
    openPatient: (patientId) =>
      isSplitView ? router.setParams({ patientId }) : router.navigate(getPatientHref(patientId)),
    returnToPatient: (patientId) => router.dismissTo(getPatientHref(patientId)),
  };
}
