import type { ReactNode } from 'react';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FormField } from './FormField';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <AppTextInput aria-label={label} isInvalid={errorMessage !== undefined} {...inputProps} />
    </FormField>
  );
}
