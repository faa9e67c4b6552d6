import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';

import { FadeInView } from '../FadeInView';
import { ThemeScope, useTheme } from '../ThemeScope';
import { useIsTopOverlay } from './OverlayHost';
import { useModalLayer } from './useModalLayer';

interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal layer above the keyboard. The backdrop and Android's back button request closing. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const { scheme } = useTheme();
  const isTopOverlay = useIsTopOverlay();
  // This dismisses the keyboard: KeyboardAvoidingView reacts only to one that opens after it mounts.
  useModalLayer(onRequestClose);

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
        <FadeInView style={StyleSheet.absoluteFill}>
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
        </FadeInView>
      </ThemeScope>
    </Portal>
  );
}
