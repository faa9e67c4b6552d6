import type { ReactNode } from 'react';
import { Controller, type FieldError } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { SEXES } from '@/domain/patient/patient';
import { PATIENT_LIMITS, type PatientErrorCode } from '@/domain/patient/patientForm';
import type { PatientFormControl } from '@/hooks/patients/usePatientForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { BirthDateField } from './BirthDateField';

interface PatientInputsProps {
  control: PatientFormControl;
  autoFocus: boolean;
}

export function PatientInputs({ control, autoFocus }: PatientInputsProps): ReactNode {
  const { t } = useLocalizer();
  const { isWide } = useWindowLayout();
  const sexOptions = SEXES.map((sex) => ({ value: sex, label: t(`patients:sex.${sex}`) }));

  function translateError(error?: FieldError): string | undefined {
    return error && t(`patients:errors.${error.message as PatientErrorCode}`, PATIENT_LIMITS);
  }

  function renderTextField(
    name: 'name' | 'chartNumber' | 'notes',
    inputProps: Partial<TextFieldProps>,
  ): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`patients:form.${name}`)}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            errorMessage={translateError(fieldState.error)}
            {...inputProps}
          />
        )}
      />
    );
  }

  return (
    <>
      {renderTextField('name', { autoFocus, autoCapitalize: 'words', autoCorrect: false })}
      {renderTextField('chartNumber', {
        placeholder: t('patients:form.optional'),
        autoCapitalize: 'characters',
        autoCorrect: false,
      })}
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <BirthDateField
            value={field.value}
            onChange={field.onChange}
            errorMessage={translateError(fieldState.error)}
          />
        )}
      />
      <FormField label={t('patients:form.sex')}>
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <ChipGroup
              label={t('patients:form.sex')}
              options={sexOptions}
              chipClassName={isWide ? undefined : 'w-2/5'}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FormField>
      {renderTextField('notes', {
        placeholder: t('patients:form.optional'),
        multiline: true,
        textAlignVertical: 'top',
        className: 'h-24',
      })}
    </>
  );
}
