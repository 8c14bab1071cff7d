import { isApiError } from '@/lib/api/errors';

/** A background run has no caller to throw to. API errors are expected, and are retried. */
export function logUnexpectedError(error: unknown): void {
  if (!isApiError(error)) console.error('Sync failed with an unexpected error', error);
}
