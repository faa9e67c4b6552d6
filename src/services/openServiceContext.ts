import type { AppDependencies } from '@/interfaces/AppDependencies';

import type { ServiceContext } from './ServiceContext';

/** Runs once per launch, before any screen reads a record. */
export async function openServiceContext({
  openRepository,
  fileStore,
  createId,
}: Pick<AppDependencies, 'openRepository' | 'fileStore' | 'createId'>): Promise<ServiceContext> {
  return { repository: await openRepository(), fileStore, createId };
}
