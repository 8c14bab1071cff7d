import { useEffect, useRef, useState } from 'react';

import { isApiError } from '@/lib/api/errors';
import { usePlanner } from '@/lib/planner';

type DraftRequest = {
  /** Resolves to whether a draft was made. Never rejects. */
  requestDraft: (text: string, groupId: string | undefined) => Promise<boolean>;
  cancel: () => void;
  isPending: boolean;
  /** Why the last request failed, in the user's words. */
  errorMessage: string | null;
};

function describeDraftError(error: unknown): string {
  if (isApiError(error, 'timeout')) return 'That took too long. Your text is still here.';
  if (isApiError(error, 'rate_limited'))
    return 'That’s a lot of drafts. Wait a minute, then retry.';
  return 'The draft couldn’t be made. Your text is still here.';
}

/** Runs one request at a time, and cancels it when the screen closes. */
export function useDraftRequest(): DraftRequest {
  const { drafts } = usePlanner();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestDraft(text: string, groupId: string | undefined): Promise<boolean> {
    if (controllerRef.current) return false;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await drafts.generate({ text, groupId, signal });
      return !signal.aborted;
    } catch (error) {
      if (!signal.aborted) setErrorMessage(describeDraftError(error));
      return false;
    } finally {
      controllerRef.current = null;
      setIsPending(false);
    }
  }

  return { requestDraft, cancel: () => controllerRef.current?.abort(), isPending, errorMessage };
}
