import type { StudyErrorCode } from '@/domain/dicom/studyError';
import { assertEntryCount, assertStudySize } from '@/domain/dicom/studyLimits';
import type { FileType } from '@/domain/media/classifyFile';
import type { FileStore } from '@/interfaces/FileStore';

export interface StagedFile {
  /** The user's name for the file. Never use it as a path. */
  name: string;
  path: string;
  sizeBytes: number;
  type: FileType;
  /** Set if the file is a zip, or an entry of one, that could not be unpacked. */
  errorCode?: StudyErrorCode;
}

/** The temporary files of one import, and its totals, which throw as soon as they pass a limit. */
export class ImportStaging {
  readonly fileStore: FileStore;
  private readonly directory: string;
  private pathCount = 0;
  private entryCount = 0;
  private unpackedSizeBytes = 0;

  constructor(fileStore: FileStore, directory: string) {
    this.fileStore = fileStore;
    this.directory = directory;
  }

  createPath(): string {
    return `${this.directory}/file${this.pathCount++}.bin`;
  }

  addEntries(entryCount: number): void {
    this.entryCount += entryCount;
    assertEntryCount(this.entryCount);
  }

  addUnpackedBytes(sizeBytes: number): void {
    this.unpackedSizeBytes += sizeBytes;
    assertStudySize(this.unpackedSizeBytes);
  }
}
