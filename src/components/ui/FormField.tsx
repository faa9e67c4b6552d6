import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface FormFieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Shows a label above a control and its error below. */
export function FormField({ label, errorMessage, children }: FormFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText variant="caption" weight="semibold" color="textMuted">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
