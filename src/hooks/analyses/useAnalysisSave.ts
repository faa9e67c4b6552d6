import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useSubmission } from '@/components/ui/useSubmission';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormStore } from '@/providers/analysisFormContext';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { selectIsDirty } from '@/stores/analysisFormSelectors';
import { selectPatientTab } from '@/stores/patientTabStore';

import { useSaveAnalysisMutation } from './analysisQueries';
import { useDiscardConfirmation } from '../navigation/useDiscardConfirmation';

interface AnalysisSave {
  saveToPatient: (patientId: string) => Promise<void>;
  isSaving: boolean;
  hasFailed: boolean;
}

/** Saves the form and shows its result. Until then, leaving a changed form asks first. */
export function useAnalysisSave(type: AnalysisType, existingAnalysisId?: string): AnalysisSave {
  const { t } = useLocalizer();
  const { showToast } = useDialogs();
  const { createId } = useServiceContext();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const store = useAnalysisFormStore();
  const isDirty = useAnalysisForm(selectIsDirty);
  const saveMutation = useSaveAnalysisMutation();
  // One id per form, so that no repeated save can add a second record.
  const [analysisId] = useState(() => existingAnalysisId ?? createId());
  const isSaved = saveMutation.isSuccess;

  const { submit, isSubmitting, hasFailed } = useSubmission(async (patientId: string) => {
    const { values } = store.getState();
    await saveMutation.mutateAsync({ analysisId, patientId, type, values });
    selectPatientTab(patientId, 'analyses');
    showToast(t('analyses:form.saved'));
  });

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    if (isSubmitting) return;
    if (await confirmDiscard()) navigation.dispatch(data.action);
    else store.getState().actions.requestFocus();
  });

  // An effect, because usePreventRemove blocks navigation until the render in which isSaved is set.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/analyses/${analysisId}`);
  }, [isSaved, analysisId]);

  return { saveToPatient: submit, isSaving: isSubmitting || isSaved, hasFailed };
}
