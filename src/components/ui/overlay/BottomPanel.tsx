import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '@/tokens/layout';

import { useFocusReveal } from './useFocusReveal';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const MIN_TOP_GAP = 12;

// The library's own handle and background have English accessibility labels.
function PanelHandle(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

function PanelBackground(): ReactNode {
  return <View pointerEvents="none" className="absolute inset-0 rounded-t-sheet bg-card" />;
}

interface BottomPanelProps {
  canSwipeToClose: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function BottomPanel({
  canSwipeToClose,
  onClose,
  footer,
  children,
}: BottomPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { scrollProps, contentProps } = useFocusReveal();
  const [maxHeight, setMaxHeight] = useState<number>();
  return (
    <>
      <View
        pointerEvents="box-none"
        onLayout={({ nativeEvent }) =>
          setMaxHeight(nativeEvent.layout.height - insets.top - MIN_TOP_GAP)
        }
        className="flex-1"
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          // With topInset a full-height sheet has position 0, to which the library does not move it
          // when the keyboard shrinks the container.
          maxDynamicContentSize={maxHeight}
          enablePanDownToClose={canSwipeToClose}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          onClose={onClose}
          handleComponent={PanelHandle}
          backgroundComponent={PanelBackground}
        >
          <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
            <View
              {...contentProps}
              className="gap-4 px-4"
              style={{ paddingBottom: (footer ? 0 : insets.bottom) + 16 }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer && (
        <View
          className="gap-3 border-t border-border bg-card px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {footer}
        </View>
      )}
    </>
  );
}
