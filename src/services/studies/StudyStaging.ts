import type { ContentType } from '@/domain/dicom/identifyContent';
import type { StudyErrorCode } from '@/domain/dicom/studyError';
import { assertEntryCount, assertStudySize } from '@/domain/dicom/studyLimits';
import type { FileStore } from '@/interfaces/FileStore';

export interface StagedFile {
  path: string;
  sizeBytes: number;
  /** An error code if the file is a zip, or an entry of one, that could not be unpacked. */
  content: ContentType | StudyErrorCode;
}

/** The temporary files of one import, and its totals, which throw as soon as they pass a limit. */
export class StudyStaging {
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
    return `${this.directory}/unpacked${this.pathCount++}.bin`;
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
