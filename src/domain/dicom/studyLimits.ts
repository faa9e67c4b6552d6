import { StudyError, type StudyErrorCode } from './studyError';

const MAX_STUDY_SIZE_BYTES = 4 * 1024 ** 3;
export const MAX_STUDY_ENTRY_COUNT = 20_000;
const MAX_DIRECTORY_DEPTH = 16;
export const MAX_FRAME_SIDE = 8192;
/** A zip inside a zip. */
const MAX_ARCHIVE_DEPTH = 2;

function createLimitAssertion(
  code: StudyErrorCode,
  parameterName: string,
  maximum: number,
): (value: number) => void {
  return (value) => {
    if (value > maximum) throw new StudyError(code, `${parameterName} ${value} exceeds ${maximum}`);
  };
}

export const assertStudySize = createLimitAssertion(
  'study_too_large',
  'sizeBytes',
  MAX_STUDY_SIZE_BYTES,
);
export const assertEntryCount = createLimitAssertion(
  'too_many_entries',
  'entryCount',
  MAX_STUDY_ENTRY_COUNT,
);
export const assertDirectoryDepth = createLimitAssertion(
  'directory_too_deep',
  'directoryDepth',
  MAX_DIRECTORY_DEPTH,
);
export const assertArchiveDepth = createLimitAssertion(
  'archive_too_deep',
  'archiveDepth',
  MAX_ARCHIVE_DEPTH,
);
export const assertFrameSide = createLimitAssertion('frame_too_large', 'frameSide', MAX_FRAME_SIDE);
