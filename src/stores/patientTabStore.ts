import { create } from 'zustand';

export const PATIENT_TABS = ['analyses', 'files'] as const;
export type PatientTab = (typeof PATIENT_TABS)[number];

const usePatientTabStore = create<Record<string, PatientTab>>(() => ({}));

/** Returns the tab that Patient detail shows for `patientId`. */
export function usePatientTab(patientId: string): PatientTab {
  return usePatientTabStore((tabsByPatientId) => tabsByPatientId[patientId] ?? 'analyses');
}

export function selectPatientTab(patientId: string, tab: PatientTab): void {
  usePatientTabStore.setState({ [patientId]: tab });
}
