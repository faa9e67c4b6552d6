import type { AppDependencies } from '@/interfaces/AppDependencies';

import { createRequiredContext } from './createRequiredContext';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('Dependencies');
