import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/tokens/colors';

interface OverlayLabelProps {
  text: string;
  color?: ColorName;
}

/** Text above an image. Its background keeps it legible on white bone. */
export function OverlayLabel({ text, color = 'textMuted' }: OverlayLabelProps): ReactNode {
  return (
    <View className="rounded bg-background px-1">
      <AppText isNumeric variant="micro" weight="semibold" color={color}>
        {text}
      </AppText>
    </View>
  );
}
