import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/tokens/colors';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or not-found state. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 p-6"
    >
      <IconTile icon={icon} tone={tone} size={72} className="rounded-full" />
      <View className="max-w-80 gap-1">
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
