import type { AppDependencies } from '@/interfaces/AppDependencies';

import { recoverStorage } from './files/recoverStorage';
import type { ServiceContext } from './ServiceContext';

/** Runs once per launch, before any screen reads a record. */
export async function openServiceContext({
  openRepository,
  fileStore,
  createId,
}: Pick<AppDependencies, 'openRepository' | 'fileStore' | 'createId'>): Promise<ServiceContext> {
  const context = { repository: await openRepository(), fileStore, createId };
  await recoverStorage(context);
  return context;
}
