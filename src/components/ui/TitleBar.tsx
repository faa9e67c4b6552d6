import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useWindowLayout } from './useWindowLayout';

interface TitleBarProps {
  title?: string;
  /** On a phone, a file's name and details are set smaller, so that they fit. */
  isFileTitle?: boolean;
  subtitle?: string;
  onBackPress: () => void;
  /** The screen's actions, shown at the end of the row. */
  children?: ReactNode;
}

export function TitleBar({
  title,
  isFileTitle = false,
  subtitle,
  onBackPress,
  children,
}: TitleBarProps): ReactNode {
  const { isTextEnlarged, isWide, isTablet } = useWindowLayout();
  const isDense = isFileTitle && !isTablet;
  const hasSubtitleRow = isTextEnlarged && !isWide && Boolean(children);
  const subtitleText = subtitle !== undefined && (
    <AppText
      variant={isDense ? 'micro' : 'caption'}
      color="textMuted"
      numberOfLines={isTextEnlarged || isDense ? 2 : 1}
    >
      {subtitle}
    </AppText>
  );
  return (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <BackButton onPress={onBackPress} />
        <View className="ml-1 flex-1">
          {title !== undefined && (
            <AppText
              role="heading"
              variant={isDense ? 'body' : 'heading'}
              weight="semibold"
              numberOfLines={2}
            >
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
