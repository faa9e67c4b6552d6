import type { FileStore } from '@/interfaces/FileStore';
import type { Repository } from '@/interfaces/Repository';

/** The first parameter of each service that reads or writes records and files. */
export interface ServiceContext {
  repository: Repository;
  fileStore: FileStore;
  createId(): string;
}
