import type { ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/services';

import type { ImportEvent, SkippedEvent } from './types';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportFile = { name: string; events: ImportEvent[]; skippedEvents: SkippedEvent[] };

/** Has the server parse `file`. Times without a zone are read in `timezone`. */
export async function previewFile(
  api: ApiClient,
  file: PickedFile,
  timezone: string,
): Promise<ImportFile> {
  // The server closes the connection on an oversized body, which would read as a network error.
  if (file.size !== null && file.size > MAX_FILE_BYTES) {
    throw new ApiError('request_too_large', `file.size ${file.size} exceeds ${MAX_FILE_BYTES}`);
  }
  const form = new FormData();
  form.append('timezone', timezone);
  form.append('file', file.formPart);
  return { name: file.name, ...(await api.previewImport(form)) };
}
