import { Directory, Paths } from 'expo-file-system';

/** expo-print writes every PDF to this directory on both platforms, and never deletes one. */
export function getPrintCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}
