import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type {
  AnalysisFormActions,
  AnalysisFormState,
  AnalysisFormStore,
} from '@/stores/analysisFormStore';

import { createRequiredContext } from './createRequiredContext';

export const [AnalysisFormContext, useAnalysisFormStore] =
  createRequiredContext<AnalysisFormStore>('AnalysisForm');

/** Re-renders the caller only when the selection changes, by shallow comparison. */
export function useAnalysisForm<Selection>(
  selector: (state: AnalysisFormState) => Selection,
): Selection {
  return useStore(useAnalysisFormStore(), useShallow(selector));
}

export function useAnalysisFormActions(): AnalysisFormActions {
  return useAnalysisFormStore().getState().actions;
}
