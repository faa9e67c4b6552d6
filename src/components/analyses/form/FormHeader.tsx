import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Patient } from '@/domain/patient/patient';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';
import { joinDetails } from '@/helpers/joinDetails';
import { useAnalysisSave } from '@/hooks/analyses/useAnalysisSave';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormActions } from '@/providers/analysisFormContext';
import { selectSaveStatus } from '@/stores/analysisFormSelectors';

import { PatientPickerSheet } from './PatientPickerSheet';

interface FormHeaderProps {
  type: AnalysisType;
  patient?: Patient;
  analysisId?: string;
  /** Further actions, shown before Save. */
  children?: ReactNode;
}

export function FormHeader({ type, patient, analysisId, children }: FormHeaderProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isWide, isTextEnlarged } = useWindowLayout();
  const { requestFocus } = useAnalysisFormActions();
  const canSave = useAnalysisForm((state) => state.canSave);
  const statusLabel = useAnalysisForm((state) => selectSaveStatus(state, localizer).label);
  const { saveToPatient, isSaving, hasFailed } = useAnalysisSave(type, analysisId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`analyses:${type}.${isTextEnlarged && !isWide ? 'name' : 'title'}`);
  const subtitle = joinDetails([
    patient?.name ?? t('common:tabs.quickAnalysis'),
    isWide && patient?.chartNumber && t('patients:chart', { chartNumber: patient.chartNumber }),
  ]);

  function handlePatientPick({ id }: Patient): void {
    setIsPickerOpen(false);
    void saveToPatient(id);
  }

  function handlePickerCancel(): void {
    setIsPickerOpen(false);
    requestFocus();
  }

  return (
    <>
      <TitleBar title={title} subtitle={subtitle} onBackPress={navigateBack}>
        {children}
        <Button
          label={t('common:actions.save')}
          accessibilityHint={statusLabel}
          isDisabled={!canSave}
          isBusy={isSaving}
          onPress={() => (patient ? saveToPatient(patient.id) : setIsPickerOpen(true))}
          className="min-w-20"
        />
      </TitleBar>
      {hasFailed && <Banner tone="danger" message={t('common:saveError')} className="mx-4 mb-3" />}
      {isPickerOpen && (
        <PatientPickerSheet onPick={handlePatientPick} onCancel={handlePickerCancel} />
      )}
    </>
  );
}
