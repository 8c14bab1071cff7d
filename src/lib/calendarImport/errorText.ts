import { isApiError } from '@/lib/api/errors';

/** Names the cause of a failed preview or import, in the user's words. */
export function describeImportError(error: unknown): string {
  if (!isApiError(error)) {
    return 'That file couldn’t be opened. Save it to this phone and try again.';
  }
  switch (error.code) {
    case 'file_invalid':
      return error.message;
    case 'request_too_large':
      return 'This file is larger than 5 MB. Export a shorter date range and try again.';
    case 'network':
      return 'Daybraid can’t be reached. Check your connection and try again.';
    case 'timeout':
      return 'The connection is too slow right now. Try again on a faster one.';
    case 'rate_limited':
      return 'Too many tries. Wait a minute and try again.';
    case 'account_needs_reauth':
    case 'session_invalid':
      return 'Your Google account is signed out. Reconnect it and try again.';
    case 'upstream_unavailable':
      return 'Google is busy or isn’t answering. Try again in a few minutes.';
    default:
      return 'Something went wrong on our side. Try again in a few minutes.';
  }
}
