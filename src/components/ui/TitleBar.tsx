import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';

import { AppText } from './AppText';
import { Button } from './Button';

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
  const { t } = useLocalizer();
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <Button
        isIconOnly
        variant="outline"
        icon={ChevronLeft}
        label={t('common:actions.back')}
        onPress={() => onBackPress()}
      />
      <View className="ml-1 flex-1">
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={maxTitleLineCount}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
