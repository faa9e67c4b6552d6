import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { ThemeScope, useTheme } from '../ThemeScope';
import { useIsTopOverlay } from './OverlayHost';

interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal layer above the keyboard. The backdrop and Android's back button request closing. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const { scheme } = useTheme();
  const isTopOverlay = useIsTopOverlay();
  const handleHardwareBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    // KeyboardAvoidingView reacts only to a keyboard that opens after it mounts.
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleHardwareBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <ThemeScope
        scheme={scheme}
        role="dialog"
        aria-label={label}
        aria-modal={isTopOverlay}
        aria-hidden={!isTopOverlay}
        className="absolute inset-0"
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onRequestClose()}
          className="absolute inset-0 bg-backdrop"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}
        >
          <View pointerEvents="box-none" className="flex-1">
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Portal>
  );
}
