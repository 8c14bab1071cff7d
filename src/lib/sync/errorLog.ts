import { DrizzleQueryError } from 'drizzle-orm';

import { isApiError } from '@/lib/api/errors';

/** A background run has no caller to throw to. API errors are expected, and are retried. */
export function logUnexpectedError(error: unknown): void {
  if (isApiError(error)) return;
  // Drizzle's own message quotes the query's parameters, which hold the user's content.
  console.error('Sync failed:', error instanceof DrizzleQueryError ? error.cause : error);
}
