import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/tokens/colors';

interface FileHeadingProps {
  icon: LucideIcon;
  tone: Tone;
  name: string;
  /** One line each. Empty ones are left out. */
  captions?: string[];
  /** Shown after the text. */
  children: ReactNode;
}

export function FileHeading({
  icon,
  tone,
  name,
  captions = [],
  children,
}: FileHeadingProps): ReactNode {
  return (
    <View className="flex-row items-start gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="min-h-touch flex-1 justify-center">
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        {captions.filter(Boolean).map((caption) => (
          <AppText key={caption} variant="caption" color="textMuted">
            {caption}
          </AppText>
        ))}
      </View>
      {children}
    </View>
  );
}
