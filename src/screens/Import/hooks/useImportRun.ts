import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError } from '@/lib/api/errors';
import { sendBatch, sendInBatches, shouldRetryBatch } from '@/lib/calendarImport/batches';
import { describeImportError } from '@/lib/calendarImport/errorText';
import type { ImportEvent, ImportOutcomes } from '@/lib/calendarImport/types';
import type { Source } from '@/lib/model';
import { usePlanner } from '@/lib/planner';

export type ImportRun = {
  outcomes: ImportOutcomes;
  isRunning: boolean;
  /** A batch has failed and is about to be sent again. */
  isRetrying: boolean;
  /** Why the run ended early, in the user's words. Null when it finished or was stopped. */
  errorMessage: string | null;
  stop: () => void;
  /** Sends the events that have no outcome yet. */
  resume: () => void;
};

/** Imports `events` into `calendar`, from mount until it is done, stopped or unmounted. */
export function useImportRun(calendar: Source, events: readonly ImportEvent[]): ImportRun {
  const planner = usePlanner();
  const [outcomes, setOutcomes] = useState<ImportOutcomes>(new Map());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  /** The events that the current attempt started with, or null between attempts. */
  const [queue, setQueue] = useState<readonly ImportEvent[] | null>(events);

  const { mutateAsync, failureCount } = useMutation({
    mutationFn: async ({ batch, signal }: { batch: ImportEvent[]; signal: AbortSignal }) => {
      if (signal.aborted) throw new ApiError('canceled', 'The import was stopped');
      return sendBatch(planner.api, calendar, batch);
    },
    retry: shouldRetryBatch,
    // The first outcome wins: a stopped attempt's last batch can overlap the next attempt's first.
    onSuccess: (added) => setOutcomes((previous) => new Map([...added, ...previous])),
  });

  useEffect(() => {
    if (queue === null) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    void sendInBatches(queue, (batch) => mutateAsync({ batch, signal }))
      .then(() => null, describeImportError)
      .then((message) => {
        void planner.sync.syncSources(calendar.accountId, [calendar.id]);
        if (signal.aborted) return;
        setErrorMessage(message);
        setQueue(null);
      });
    return () => controller.abort();
  }, [queue, mutateAsync, planner, calendar]);

  return {
    outcomes,
    isRunning: queue !== null,
    isRetrying: failureCount > 0,
    errorMessage,
    stop: () => setQueue(null),
    resume(): void {
      setErrorMessage(null);
      setQueue(events.filter(({ uid }) => !outcomes.has(uid)));
    },
  };
}
