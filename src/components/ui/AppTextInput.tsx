import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { TYPE_SCALE } from '@/tokens/typography';

import { mergeClassNames } from './mergeClassNames';
import { useTheme } from './ThemeScope';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

export function AppTextInput({
  isInvalid = false,
  className,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // iOS derives the cursor and a translucent highlight from it; Android fills the highlight.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.selection}
      selectionHandleColor={colors.primary}
      {...inputProps}
      className={mergeClassNames(
        'min-h-touch rounded-control border bg-card px-3 py-2 font-regular text-text',
        isInvalid ? 'border-danger focus:border-danger' : 'border-inputBorder focus:border-primary',
        className,
      )}
      // No lineHeight: on iOS it shifts the text of a single-line input off center.
      style={[{ fontSize: TYPE_SCALE.body.fontSize }, style]}
    />
  );
}
