import type { ServiceContext } from '@/services/ServiceContext';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServiceContext] =
  createRequiredContext<ServiceContext>('Services');
