import { clsx } from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { DECIMAL_KEY } from '@/domain/analysis/lengthEntry';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormActions } from '@/providers/analysisFormContext';

const BACKSPACE_KEY = 'backspace';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];

function KeypadKey({ keyName }: { keyName: string }): ReactNode {
  const { t } = useLocalizer();
  const { pressKey, pressBackspace } = useAnalysisFormActions();
  const isDisabled = useAnalysisForm(({ activeField }) => activeField === null);
  const isBackspace = keyName === BACKSPACE_KEY;
  const labels: Partial<Record<string, string>> = {
    [DECIMAL_KEY]: t('analyses:keypad.decimal'),
    [BACKSPACE_KEY]: t('analyses:keypad.backspace'),
  };

  return (
    <Pressable
      role="button"
      aria-label={labels[keyName] ?? keyName}
      disabled={isDisabled}
      onPress={() => (isBackspace ? pressBackspace() : pressKey(keyName))}
      className={clsx(
        'flex-1 items-center justify-center rounded-control bg-fill active:bg-border',
        isDisabled && 'opacity-40',
      )}
    >
      {isBackspace ? (
        <Icon icon={Delete} size={22} />
      ) : (
        <AppText variant="heading" weight="medium" selectable={false}>
          {keyName === DECIMAL_KEY ? t('analyses:keypad.decimalSeparator') : keyName}
        </AppText>
      )}
    </Pressable>
  );
}

/** A compact keypad has smaller keys, and Previous and Next beside them instead of below. */
export function Keypad({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useLocalizer();
  const { selectPreviousField, selectNextField } = useAnalysisFormActions();
  const stepClassName = isCompact ? 'w-14 flex-1' : 'flex-1 px-2';

  return (
    <View className={isCompact ? 'max-h-56 grow flex-row gap-1.5' : 'gap-2'}>
      <View className={isCompact ? 'flex-1 gap-1.5' : 'gap-2'}>
        {KEY_ROWS.map((keyNames) => (
          <View
            key={keyNames[0]}
            className={clsx('flex-row', isCompact ? 'min-h-touch grow gap-1.5' : 'h-14 gap-2')}
          >
            {keyNames.map((keyName) => (
              <KeypadKey key={keyName} keyName={keyName} />
            ))}
          </View>
        ))}
      </View>
      <View className={isCompact ? 'gap-1.5' : 'h-[52px] flex-row gap-2'}>
        <Button
          variant="outline"
          icon={ArrowLeft}
          isIconOnly={isCompact}
          label={t('analyses:keypad.previous')}
          onPress={selectPreviousField}
          className={stepClassName}
        />
        <Button
          variant="soft"
          icon={ArrowRight}
          isIconOnly={isCompact}
          label={t('analyses:keypad.next')}
          onPress={selectNextField}
          className={stepClassName}
        />
      </View>
    </View>
  );
}
