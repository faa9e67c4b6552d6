import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ViewerProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

/** A progress card, centered above its siblings. */
export function ViewerProgress({ label, fraction, onCancel }: ViewerProgressProps): ReactNode {
  const { t, formatPercent } = useLocalizer();
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center p-6">
      <Card className="w-full max-w-80 gap-3">
        <View className="flex-row gap-3">
          <AppText weight="semibold" className="flex-1">
            {label}
          </AppText>
          <AppText isNumeric color="textMuted">
            {formatPercent(fraction * 100, 0)}
          </AppText>
        </View>
        <ProgressBar label={label} fraction={fraction} />
        <Button variant="outline" label={t('common:actions.cancel')} onPress={() => onCancel()} />
      </Card>
    </View>
  );
}
