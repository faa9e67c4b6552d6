import type { PickedFile } from '@/interfaces/FilePicker';
import { FileNotFoundError } from '@/interfaces/FileStore';

const blobsByUri = new Map<string, Blob>();

/** Gives `blob` a URI that browserFileStore.copyPickedFile can resolve. */
export function createPickedFile(name: string, blob: Blob): PickedFile {
  const uri = `picked://${blobsByUri.size}`;
  blobsByUri.set(uri, blob);
  return { kind: 'file', name, sizeBytes: blob.size, uri };
}

export function getPickedBlob({ uri }: PickedFile): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new FileNotFoundError(uri);
  return blob;
}
