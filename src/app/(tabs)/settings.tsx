import type { ReactNode } from 'react';

import { PreferencesScreen } from '@/components/settings/PreferencesScreen';

export default function SettingsRoute(): ReactNode {
  return <PreferencesScreen />;
}
