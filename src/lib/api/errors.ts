import { AxiosError, isAxiosError } from 'axios';

import type { Schemas } from './types';

export type ApiErrorCode = Schemas['ErrorCode'] | 'network' | 'timeout' | 'canceled';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** With no `codes`, any API error matches. */
export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

/** Returns any error that did not come from axios unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['Error']> | undefined>(error)) return error;
  if (error.response) {
    const { status, data } = error.response;
    // A proxy in front of the server answers without an error body.
    const fallbackCode = status === 413 ? 'request_too_large' : 'upstream_unavailable';
    return new ApiError(data?.code ?? fallbackCode, data?.message ?? error.message);
  }
  switch (error.code) {
    case AxiosError.ERR_CANCELED:
      return new ApiError('canceled', error.message);
    case AxiosError.ECONNABORTED:
    case AxiosError.ETIMEDOUT:
      return new ApiError('timeout', error.message);
    default:
      return new ApiError('network', error.message);
  }
}
