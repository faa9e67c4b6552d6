import { STUDY_ERROR_CODES } from '@/domain/dicom/studyError';
import { parseImportErrorCode } from '@/domain/media/importErrorCode';
import { MODEL_ERROR_CODES } from '@/domain/mesh/modelError';
import type { Localizer } from '@/i18n/localizer';

/** Estimates are rounded up to this step, so that the text does not change at each report. */
const SECONDS_STEP = 5;

export function formatRemainingTime({ t }: Localizer, remainingSeconds: number): string {
  const seconds = Math.max(Math.ceil(remainingSeconds / SECONDS_STEP), 1) * SECONDS_STEP;
  return seconds < 60
    ? t('files:progress.secondsLeft', { seconds })
    : t('files:progress.minutesLeft', { minutes: Math.round(seconds / 60) });
}

/** `error` is the error code of a failed MediaFile. */
export function formatFailureTitle({ t }: Localizer, error: string | null): string {
  if (error === 'unsupported_compression') return t('files:failure.compressionTitle');
  if (error === 'not_in_archive') return t('files:failure.notRestoredTitle');
  if (MODEL_ERROR_CODES.some((code) => code === error)) return t('files:failure.modelTitle');
  if (STUDY_ERROR_CODES.some((code) => code === error)) return t('files:failure.studyTitle');
  return t('files:failure.importTitle');
}

export function formatFailureCause({ t }: Localizer, error: string | null): string {
  return t(`files:failure.cause.${parseImportErrorCode(error)}`);
}
