import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Banner } from './Banner';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { getDiscardConfirmation } from './getDiscardConfirmation';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

const MAX_TEXT_LENGTH = 100;

interface TextPromptFormProps {
  label: string;
  initialText: string;
  /** Receives trimmed, non-empty text. If it rejects, the sheet shows an error and stays open. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function TextPromptForm({
  label,
  initialText,
  onSave,
  onClose,
  onDirtyChange,
}: TextPromptFormProps): ReactNode {
  const { t } = useLocalizer();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const isValid = trimmedText !== '' && [...trimmedText].length <= MAX_TEXT_LENGTH;
  const { submit, isSubmitting, hasFailed } = useSubmission(async () => {
    if (!isValid) return;
    await onSave(trimmedText);
    onClose();
  });

  function handleTextChange(nextText: string): void {
    setText(nextText);
    onDirtyChange(nextText !== initialText);
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        onChangeText={handleTextChange}
        onSubmitEditing={() => submit()}
        returnKeyType="done"
        errorMessage={isValid ? undefined : t('common:textLengthError', { max: MAX_TEXT_LENGTH })}
      />
      {hasFailed && <Banner tone="danger" message={t('common:saveError')} />}
      <Button
        label={t('common:actions.save')}
        isDisabled={!isValid}
        isBusy={isSubmitting}
        onPress={() => submit()}
      />
    </>
  );
}

interface TextPromptSheetProps extends Omit<TextPromptFormProps, 'onDirtyChange'> {
  title: string;
}

/** Asks for one short text, such as a file's name or a measurement's label. */
export function TextPromptSheet({ title, ...formProps }: TextPromptSheetProps): ReactNode {
  const localizer = useLocalizer();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { onClose } = formProps;
  return (
    <>
      <Sheet
        title={title}
        canSwipeToClose={!isDirty}
        onRequestClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <TextPromptForm {...formProps} onDirtyChange={setIsDirty} />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...getDiscardConfirmation(localizer)}
          onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirmingDiscard(false))}
        />
      )}
    </>
  );
}
