import type { ReactNode } from 'react';

import { useSettings } from '@/providers/SettingsProvider';

import { DisclaimerScreen } from './DisclaimerScreen';

/** Shows the disclaimer in place of every route until it is accepted. */
export function DisclaimerGate({ children }: { children: ReactNode }): ReactNode {
  return useSettings().settings.disclaimerAccepted ? children : <DisclaimerScreen />;
}
