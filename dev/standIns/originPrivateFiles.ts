type EntryHandle = FileSystemFileHandle | FileSystemDirectoryHandle;

/** Keeps the app's files apart from those of expo-sqlite in the origin private file system. */
export const ROOT_DIRECTORY_NAME = 'documents';

export async function resolveParent(
  path: string,
  options: { create: boolean },
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const segments = [ROOT_DIRECTORY_NAME, ...path.split('/')];
  let parent = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1))
    parent = await parent.getDirectoryHandle(segment, options);
  return { parent, name: segments[segments.length - 1] };
}

export async function findEntry(path: string): Promise<EntryHandle | null> {
  try {
    const { parent, name } = await resolveParent(path, { create: false });
    return await parent.getFileHandle(name).catch(() => parent.getDirectoryHandle(name));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

export async function listChildren(entry: EntryHandle | null): Promise<EntryHandle[]> {
  const children: EntryHandle[] = [];
  if (entry?.kind === 'directory') for await (const child of entry.values()) children.push(child);
  return children;
}

export async function getEntrySizeBytes(entry: EntryHandle | null): Promise<number> {
  if (entry?.kind === 'file') return (await entry.getFile()).size;
  const childSizes = await Promise.all((await listChildren(entry)).map(getEntrySizeBytes));
  return childSizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}
