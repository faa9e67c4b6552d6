import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { parseThreshold, THRESHOLD_LIMITS } from '@/domain/volume/threshold';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The numeric keyboard of iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ThresholdSheetProps {
  threshold: number;
  isHounsfield: boolean;
  onSubmit: (threshold: number) => void;
  onClose: () => void;
}

function ThresholdForm({
  threshold,
  isHounsfield,
  onSubmit,
  onClose,
}: ThresholdSheetProps): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const [text, setText] = useState(String(threshold));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = parseThreshold(text);
  const errorMessage = t('reconstruction:threshold.error', {
    minimum: formatDecimal(THRESHOLD_LIMITS.minimum, 0),
    maximum: formatDecimal(THRESHOLD_LIMITS.maximum, 0),
  });

  function submitThreshold(): void {
    setIsSubmitted(true);
    if (value === null) return;
    onSubmit(value);
    onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t(
          isHounsfield
            ? 'reconstruction:threshold.field'
            : 'reconstruction:threshold.unitlessField',
        )}
        value={text}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        errorMessage={isSubmitted && value === null ? errorMessage : undefined}
        onChangeText={setText}
        onSubmitEditing={submitThreshold}
      />
      {isHounsfield && (
        <AppText variant="caption" color="textMuted">
          {t('reconstruction:threshold.hint')}
        </AppText>
      )}
      <Button label={t('reconstruction:threshold.rebuild')} onPress={submitThreshold} />
    </>
  );
}

export function ThresholdSheet(props: ThresholdSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet title={t('reconstruction:threshold.label')} onRequestClose={props.onClose}>
      <ThresholdForm {...props} />
    </Sheet>
  );
}
