import { assertDirectoryDepth, assertEntryCount } from '@/domain/dicom/studyLimits';
import { isMacOsMetadata } from '@/domain/media/classifyFile';
import type { ReportProgress } from '@/domain/task/progress';
import type { PickedEntry, PickedFile } from '@/interfaces/FilePicker';

/** Returns the files in `entries` and below them. Rejects past the entry and depth limits. */
export async function listPickedFiles(
  entries: PickedEntry[],
  reportProgress: ReportProgress,
): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  let entryCount = entries.filter((entry) => entry.kind === 'file').length;

  async function collectFiles(siblings: PickedEntry[], depth: number): Promise<void> {
    assertEntryCount(entryCount);
    for (const entry of siblings) {
      if (entry.kind === 'file') {
        files.push(entry);
        continue;
      }
      assertDirectoryDepth(depth);
      await reportProgress(0);
      const children = await entry.listEntries();
      entryCount += children.length;
      await collectFiles(
        children.filter(({ name }) => !isMacOsMetadata(name)),
        depth + 1,
      );
    }
  }

  await collectFiles(entries, 0);
  return files;
}
