import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FontGate } from './FontGate';

/** Replaces AppShell after a rendering error, so it uses none of the shell's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalizer();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <FontGate>
        <Screen>
          <ErrorState
            title={t('common:crash.title')}
            message={t('common:crash.message')}
            onRetry={retry}
          />
        </Screen>
      </FontGate>
    </ThemeScope>
  );
}
