import type { FilePicker, PickedEntry } from '@/interfaces/FilePicker';

/** Returns no entries when the user cancels the picker. */
export async function pickEntries(
  filePicker: FilePicker,
  kind: PickedEntry['kind'],
): Promise<PickedEntry[]> {
  if (kind === 'file') return filePicker.pickFiles();
  const directory = await filePicker.pickDirectory();
  return directory ? [directory] : [];
}
