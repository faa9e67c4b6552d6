import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/i18n/useLocalizer';

interface PatientNotesProps {
  notes: string;
  /** Centers the text, and sets it smaller. */
  isCompact?: boolean;
}

/** Shows the first lines of `notes`, and all of them in a sheet when pressed. */
export function PatientNotes({ notes, isCompact = false }: PatientNotesProps): ReactNode {
  const { t } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('patients:detail.showNotes')}
        onPress={() => setIsSheetOpen(true)}
        className="-my-3 min-h-touch py-3 active:opacity-70"
      >
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color={isCompact ? 'text' : 'textMuted'}
          numberOfLines={2}
          className={clsx(isCompact && 'text-center')}
        >
          {notes}
        </AppText>
      </Pressable>
      {isSheetOpen && (
        <Sheet title={t('patients:form.notes')} onRequestClose={() => setIsSheetOpen(false)}>
          <AppText selectable>{notes}</AppText>
        </Sheet>
      )}
    </>
  );
}
