import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Shows the first lines of `notes`, and all of them in a sheet when pressed. */
export function PatientNotes({ notes }: { notes: string }): ReactNode {
  const { t } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('patients:detail.showNotes')}
        onPress={() => setIsSheetOpen(true)}
        className="-my-3 py-3 active:opacity-70"
      >
        <AppText color="textMuted" numberOfLines={2}>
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
