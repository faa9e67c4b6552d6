import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';

import { AppText } from './AppText';
import { Button } from './Button';
import { DialogTitle } from './DialogTitle';
import { CenteredPanel } from './overlay/CenteredPanel';
import { Overlay } from './overlay/Overlay';

export interface Confirmation {
  title: string;
  message: string;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Overlay label={title} onRequestClose={() => onAnswer(false)}>
      <CenteredPanel maxWidth={420}>
        <View className="gap-2">
          <DialogTitle title={title} />
          <AppText color="textMuted">{message}</AppText>
        </View>
        {details}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            label={cancelLabel ?? t('common:actions.cancel')}
            onPress={() => onAnswer(false)}
            className="grow"
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            className="grow"
          />
        </View>
      </CenteredPanel>
    </Overlay>
  );
}
