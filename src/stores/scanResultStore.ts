import { createStore } from 'zustand';

import type { ScanSource } from '@/domain/analysis/scanSource';

/** Lengths on their way from the measuring screen to an analysis form, by patient id. */
const scanResultStore = createStore<Partial<Record<string, ScanSource[]>>>(() => ({}));

export function sendScanResult(patientId: string, sources: ScanSource[]): void {
  scanResultStore.setState({ [patientId]: sources }, true);
}

/** Returns the result that was sent for `patientId`, once. */
export function receiveScanResult(patientId: string): ScanSource[] | undefined {
  const sources = scanResultStore.getState()[patientId];
  scanResultStore.setState({}, true);
  return sources;
}
