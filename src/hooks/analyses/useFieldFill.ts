import { formatFieldList } from '@/helpers/analyses/fieldText';
import type { AnalysisValues } from '@/helpers/analyses/methodDescription';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisFormStore } from '@/providers/analysisFormContext';
import { useDialogs } from '@/providers/DialogProvider';

/** Returns a function that fills the form's empty fields, and asks before changing the others. */
export function useFieldFill(): (source: AnalysisValues) => Promise<void> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { requestConfirmation } = useDialogs();
  const store = useAnalysisFormStore();

  return async ({ lengthsMm, scanSources }) => {
    const { method, values, actions } = store.getState();
    const replacedFields = method.fields.filter(
      ({ id }) => lengthsMm[id] && values.lengthsMm[id] && lengthsMm[id] !== values.lengthsMm[id],
    );
    const isConfirmed =
      replacedFields.length === 0 ||
      (await requestConfirmation({
        title: t('analyses:replace.title'),
        message: t('analyses:replace.message', {
          fields: formatFieldList(localizer, replacedFields),
        }),
        confirmLabel: t('analyses:replace.confirm'),
        cancelLabel: t('analyses:replace.cancel'),
      }));
    const keptLengthsMm = isConfirmed ? {} : store.getState().values.lengthsMm;
    actions.fillFields({ ...lengthsMm, ...keptLengthsMm }, scanSources);
  };
}
