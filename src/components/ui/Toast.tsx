import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';

/** Keeps the toast above the tab bar and above an ActionBar. */
const BOTTOM_OFFSET = 92;

export interface ToastProps {
  message: string;
  isError: boolean;
}

/** The border separates a toast in the light theme from the viewers, which are always dark. */
export function Toast({ message, isError }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FadeInView
      pointerEvents="none"
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View className="max-w-full flex-row items-center gap-2 rounded-control border border-inputBorder bg-text px-4 py-3">
        <Icon icon={isError ? CircleAlert : CircleCheck} color="background" size={18} />
        <AppText
          role={isError ? 'alert' : 'status'}
          weight="medium"
          color="background"
          className="max-w-md shrink"
        >
          {message}
        </AppText>
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 16, right: 16, alignItems: 'center' },
});
