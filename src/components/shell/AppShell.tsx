import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PrivacyGate } from '@/components/privacy/PrivacyGate';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { DialogProvider } from '@/providers/DialogProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { LocalQueryProvider } from '@/providers/LocalQueryProvider';
import { SettingsProvider } from '@/providers/SettingsProvider';

import { DatabaseGate } from './DatabaseGate';
import { DisclaimerGate } from './DisclaimerGate';
import { FontGate } from './FontGate';

/** The launch sequence, outermost first: settings, fonts, database, app lock, disclaimer. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <LocalQueryProvider>
        <SettingsProvider>
          <LanguageProvider>
            <AppearanceProvider>
              <FontGate>
                <DatabaseGate>
                  <PrivacyGate>
                    <DialogProvider>
                      <DisclaimerGate>{children}</DisclaimerGate>
                    </DialogProvider>
                  </PrivacyGate>
                </DatabaseGate>
              </FontGate>
            </AppearanceProvider>
          </LanguageProvider>
        </SettingsProvider>
      </LocalQueryProvider>
    </GestureHandlerRootView>
  );
}
