import { clsx } from 'clsx';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useLocalizer } from '@/i18n/useLocalizer';

export function DisclaimerNotices({ isHorizontal = false }: { isHorizontal?: boolean }): ReactNode {
  const { t } = useLocalizer();
  const notices = [
    {
      icon: Stethoscope,
      title: t('common:disclaimer.title'),
      message: t('common:disclaimer.notice'),
    },
    {
      icon: ShieldCheck,
      title: t('common:disclaimer.privacyTitle'),
      message: t('common:disclaimer.privacyMessage'),
    },
  ];
  return (
    <View className={clsx('gap-2', isHorizontal && 'flex-row')}>
      {notices.map(({ icon, title, message }) => (
        <Card key={title} className={clsx('gap-2', isHorizontal && 'flex-1')}>
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} size={36} />
            <AppText weight="semibold" className="flex-1">
              {title}
            </AppText>
          </View>
          <AppText color="textMuted">{message}</AppText>
        </Card>
      ))}
    </View>
  );
}
