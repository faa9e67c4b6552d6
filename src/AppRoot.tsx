import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppDependencies } from '@/interfaces/AppDependencies';
import { DependenciesContext } from '@/providers/dependenciesContext';

import { routeContext } from './routeContext';

void preventAutoHideAsync();

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}
