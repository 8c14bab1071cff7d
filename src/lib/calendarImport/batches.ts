import type { ApiClient } from '@/lib/api/client';
import { ApiError, isApiError } from '@/lib/api/errors';
import type { Source } from '@/lib/model';

import type { ImportEvent, ImportOutcome, ImportOutcomes } from './types';

const MAX_BATCH_EVENT_COUNT = 25;
/** At up to 3 bytes a character, this stays under the server's 2 MB limit for a JSON body. */
const MAX_BATCH_JSON_LENGTH = 600_000;

/** With a backoff that doubles from 1 s, six retries outlast Google's per-minute quota. */
const MAX_QUOTA_RETRY_COUNT = 6;
const MAX_CONNECTION_RETRY_COUNT = 2;

/** The leading events of `queue` that fit into one request: at least one. */
function takeBatch(queue: readonly ImportEvent[]): ImportEvent[] {
  let jsonLength = 0;
  return queue.slice(0, MAX_BATCH_EVENT_COUNT).filter((event, index) => {
    jsonLength += JSON.stringify(event).length;
    return index === 0 || jsonLength <= MAX_BATCH_JSON_LENGTH;
  });
}

/** Resolves to at least one outcome. A batch that is answered only with `retry` rejects. */
export async function sendBatch(
  api: ApiClient,
  { id: sourceId, accountId }: Source,
  events: ImportEvent[],
): Promise<ImportOutcomes> {
  const outcomes = new Map<string, ImportOutcome>();
  try {
    const { results } = await api.importEvents({ accountId, sourceId, events });
    for (const { uid, status } of results) {
      if (status !== 'retry') outcomes.set(uid, status);
    }
  } catch (error) {
    // Only a batch of one oversized event can exceed the limit, and it never will fit.
    if (!isApiError(error, 'request_too_large')) throw error;
    events.forEach(({ uid }) => outcomes.set(uid, 'rejected'));
  }
  if (outcomes.size === 0) {
    throw new ApiError('upstream_unavailable', `All ${events.length} results have status "retry"`);
  }
  return outcomes;
}

/** Sending a batch again is safe: the server skips the events that the calendar already has. */
export function shouldRetryBatch(retryCount: number, error: unknown): boolean {
  if (isApiError(error, 'upstream_unavailable', 'rate_limited')) {
    return retryCount < MAX_QUOTA_RETRY_COUNT;
  }
  return (
    isApiError(error, 'network', 'timeout', 'internal') && retryCount < MAX_CONNECTION_RETRY_COUNT
  );
}

/** An event without an outcome goes to the end of the queue, so that it delays no other. */
export async function sendInBatches(
  events: readonly ImportEvent[],
  send: (batch: ImportEvent[]) => Promise<ImportOutcomes>,
): Promise<void> {
  let queue = events;
  while (queue.length > 0) {
    const batch = takeBatch(queue);
    const outcomes = await send(batch);
    queue = [...queue.slice(batch.length), ...batch.filter(({ uid }) => !outcomes.has(uid))];
  }
}
