import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useWindowLayout } from './useWindowLayout';

interface TitleBarProps {
  title?: string;
  /** Set it to 1 for a file name, which would wrap in the middle of a word. */
  maxTitleLineCount?: number;
  subtitle?: string;
  onBackPress: () => void;
  /** The screen's actions, shown at the end of the row. */
  children?: ReactNode;
}

export function TitleBar({
  title,
  maxTitleLineCount = 2,
  subtitle,
  onBackPress,
  children,
}: TitleBarProps): ReactNode {
  const { isTextEnlarged, isWide } = useWindowLayout();
  const hasSubtitleRow = isTextEnlarged && !isWide && Boolean(children);
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" color="textMuted" numberOfLines={isTextEnlarged ? 2 : 1}>
      {subtitle}
    </AppText>
  );
  return (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <BackButton onPress={onBackPress} />
        <View className="ml-1 flex-1">
          {title !== undefined && (
            <AppText role="heading" variant="heading" numberOfLines={maxTitleLineCount}>
              {title}
            </AppText>
          )}
          {!hasSubtitleRow && subtitleText}
        </View>
        {children}
      </View>
      {hasSubtitleRow && subtitleText}
    </View>
  );
}
