import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/tokens/colors';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon?: LucideIcon;
  tone?: Tone;
  /** An alternative to `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or not-found state. */
export function StatusMessage({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 py-6"
    >
      {icon ? (
        <IconTile icon={icon} tone={tone} size={72} className="rounded-full" />
      ) : (
        illustration
      )}
      <View className="w-full max-w-sm gap-1 px-4">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}
