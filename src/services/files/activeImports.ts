import type { MediaFile } from '@/domain/media/mediaFile';

interface ActiveImport {
  record: MediaFile;
  controller: AbortController;
  completion: Promise<void>;
}

const activeImports = new Set<ActiveImport>();

/** Runs the import of `record`, and lets cancelImports abort it until it settles. */
export function trackImport(
  record: MediaFile,
  run: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const activeImport: ActiveImport = {
    record,
    controller,
    completion: run(controller.signal).finally(() => activeImports.delete(activeImport)),
  };
  activeImports.add(activeImport);
  return activeImport.completion;
}

/** Resolves once the matching imports have stopped and removed their records and files. */
export async function cancelImports(isMatch: (record: MediaFile) => boolean): Promise<void> {
  const matches = [...activeImports].filter(({ record }) => isMatch(record));
  if (matches.length === 0) return;
  for (const { controller } of matches) controller.abort();
  await Promise.allSettled(matches.map(({ completion }) => completion));
  // The import of a directory may have started the import of a model before it stopped.
  await cancelImports(isMatch);
}

export function cancelAllImports(): Promise<void> {
  return cancelImports(() => true);
}
