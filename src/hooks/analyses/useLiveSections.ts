import type { ResultSection } from '@/helpers/analyses/resultSection';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';

/** The results of the form's current inputs, or their placeholders while it is incomplete. */
export function useLiveSections(): ResultSection[] {
  const localizer = useLocalizer();
  const method = useAnalysisForm((state) => state.method);
  const inputs = useAnalysisForm((state) => state.inputs);
  const results = useAnalysisForm((state) => state.results);
  return results
    ? method.getSections(localizer, results, inputs)
    : method.getPendingSections(localizer, inputs);
}
