import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormActions } from '@/providers/analysisFormContext';

import { ActiveFieldDetail } from './ActiveFieldDetail';
import { FormStatus } from './FormStatus';
import { Keypad } from './Keypad';

/** The keypad below the form. Without an active field it collapses to the form's status. */
export function DockedKeypadPanel(): ReactNode {
  const { t } = useLocalizer();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const { selectField } = useAnalysisFormActions();
  const isOpen = useAnalysisForm((state) => state.activeField !== null);

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom + 8 }}>
      <View className="mt-1.5 min-h-touch flex-row items-center px-4">
        <View className="flex-1">
          <FormStatus />
        </View>
        {isOpen && (
          <Button
            isIconOnly
            variant="plain"
            icon={ChevronDown}
            label={t('analyses:keypad.hide')}
            onPress={() => selectField(null)}
            className="-mr-2"
          />
        )}
      </View>
      {isOpen && (
        <View className="mt-1.5 flex-row gap-4 px-4">
          {isWide && (
            <View className="flex-1 flex-row items-center justify-center gap-3">
              <ActiveFieldDetail />
            </View>
          )}
          <View className="flex-1 self-end">
            <Keypad isCompact />
          </View>
        </View>
      )}
    </View>
  );
}
