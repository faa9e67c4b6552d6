import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Banner } from './Banner';
import { Button } from './Button';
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
}

function TextPromptForm({ label, initialText, onSave, onClose }: TextPromptFormProps): ReactNode {
  const { t } = useLocalizer();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const isValid = trimmedText !== '' && [...trimmedText].length <= MAX_TEXT_LENGTH;
  const { submit, isSubmitting, hasFailed } = useSubmission(async () => {
    if (!isValid) return;
    await onSave(trimmedText);
    onClose();
  });

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        onChangeText={setText}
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

/** Asks for one short text, such as a file's name or a measurement's label. */
export function TextPromptSheet({
  title,
  ...formProps
}: TextPromptFormProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onRequestClose={formProps.onClose}>
      <TextPromptForm {...formProps} />
    </Sheet>
  );
}
