import { MediaError } from '../media/MediaError';

export const MODEL_ERROR_CODES = [
  'model_not_stl',
  'model_too_large',
  'model_empty',
  'model_truncated',
  'model_malformed',
  'model_invalid_coordinate',
] as const;

type ModelErrorCode = (typeof MODEL_ERROR_CODES)[number];

export class ModelError extends MediaError<ModelErrorCode> {}
