import { MediaError } from '../media/MediaError';

export type ArchiveErrorCode = 'not_archive' | 'damaged' | 'newer_version' | 'too_large';

export class ArchiveError extends MediaError<ArchiveErrorCode> {}
