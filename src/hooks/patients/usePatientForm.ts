import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { useSubmission } from '@/components/ui/useSubmission';
import { DuplicateChartNumberError } from '@/domain/patient/chartNumber';
import type { Patient, PatientFields } from '@/domain/patient/patient';
import { patientFormSchema, type PatientFormValues } from '@/domain/patient/patientForm';

import { useSavePatientMutation } from './patientQueries';

export type PatientFormControl = Control<PatientFormValues, unknown, PatientFields>;

export interface PatientFormOptions {
  /** The patient to edit. Without it, the form creates one. */
  patient?: Patient;
  onSaved: (patient: Patient) => void;
}

interface PatientForm {
  control: PatientFormControl;
  isDirty: boolean;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  hasFailed: boolean;
}

export function usePatientForm({ patient, onSaved }: PatientFormOptions): PatientForm {
  const saveMutation = useSavePatientMutation(patient);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(patientFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: patient?.name ?? '',
      chartNumber: patient?.chartNumber ?? '',
      birthDate: patient?.birthDate ?? null,
      sex: patient?.sex ?? 'unspecified',
      notes: patient?.notes ?? '',
    },
  });

  async function saveFields(fields: PatientFields): Promise<void> {
    try {
      onSaved(await saveMutation.mutateAsync(fields));
    } catch (error) {
      if (!(error instanceof DuplicateChartNumberError)) throw error;
      setError('chartNumber', { message: 'chartNumberDuplicate' }, { shouldFocus: true });
    }
  }

  const submission = useSubmission(() => handleSubmit(saveFields)());
  return { control, isDirty: formState.isDirty, ...submission };
}
