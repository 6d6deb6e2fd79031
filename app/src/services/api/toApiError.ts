import { reportError } from '../crashReports';
import { ApiError } from './ApiError';

/** Anything that is not a coded failure is a bug of ours, and is reported. */
export function toApiError(caught: unknown): ApiError {
  if (caught instanceof ApiError) return caught;
  reportError(caught);
  return new ApiError('unexpected');
}
