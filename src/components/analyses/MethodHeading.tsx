import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';
import { useLocalizer } from '@/i18n/useLocalizer';

import { METHOD_ICONS } from './methodIcons';

interface MethodHeadingProps {
  type: AnalysisType;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function MethodHeading({ type, children }: MethodHeadingProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={METHOD_ICONS[type]} size={48} />
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {t(`analyses:${type}.name`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`analyses:${type}.purpose`)}
        </AppText>
      </View>
      {children}
    </View>
  );
}
