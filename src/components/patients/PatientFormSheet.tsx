import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardConfirmation } from '@/hooks/navigation/useDiscardConfirmation';
import { type PatientFormOptions, usePatientForm } from '@/hooks/patients/usePatientForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PatientInputs } from './PatientInputs';

interface PatientFormSheetProps extends PatientFormOptions {
  /** Called when the form is dismissed, and before `onSaved`. */
  onClose: () => void;
}

export function PatientFormSheet({ patient, onSaved, onClose }: PatientFormSheetProps): ReactNode {
  const { t } = useLocalizer();
  const confirmDiscard = useDiscardConfirmation();
  const { control, isDirty, submit, isSubmitting, hasFailed } = usePatientForm({
    patient,
    onSaved: (savedPatient) => {
      onClose();
      onSaved(savedPatient);
    },
  });

  async function handleCloseRequest(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(patient ? 'patients:form.editTitle' : 'patients:form.createTitle')}
      canSwipeToClose={!isDirty}
      onRequestClose={handleCloseRequest}
      footer={
        <>
          {hasFailed && <Banner tone="danger" message={t('common:saveError')} />}
          <Button label={t('common:actions.save')} isBusy={isSubmitting} onPress={() => submit()} />
        </>
      }
    >
      <PatientInputs control={control} autoFocus={!patient} />
    </Sheet>
  );
}
