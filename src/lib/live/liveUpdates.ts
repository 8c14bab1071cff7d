import type { Schemas } from '@/lib/api/types';
import { createRetryTimer } from '@/lib/concurrency/retryTimer';
import { systemTimers, type Timers } from '@/lib/concurrency/timers';
import type { Planner } from '@/lib/planner/createPlanner';
import { logUnexpectedError } from '@/lib/sync/errorLog';

import { openConnection } from './connection';
import type { OpenSocket } from './socket';

type LiveUpdatesOptions = {
  planner: Planner;
  openSocket: OpenSocket;
  timers?: Timers;
};

/** Halves a delay at most, so that phones do not all return at once after a server restart. */
function addJitter(timers: Timers): Timers {
  return {
    schedule: (callback, delayMs) => timers.schedule(callback, delayMs * (1 - Math.random() / 2)),
  };
}

/**
 * Holds one connection for the current session, and syncs what the server reports as changed.
 * Returns the function that stops it.
 */
export function startLiveUpdates({
  planner,
  openSocket,
  timers = systemTimers,
}: LiveUpdatesOptions): () => void {
  const { apiUrl, session, sync } = planner;
  const reconnectTimer = createRetryTimer(addJitter(timers), connect);
  let sessionToken: string | null = null;
  let closeConnection: (() => void) | null = null;
  // The sync engine syncs by itself whenever live updates start, so only a later gap needs a sync.
  let hasMissedMessages = false;
  let isStopped = false;

  function handleMessage({ type, accountId, sourceIds }: Schemas['LiveMessage']): void {
    if (type === 'ready') {
      reconnectTimer.reset();
      if (hasMissedMessages) void sync.syncAll();
      hasMissedMessages = false;
    } else if (type === 'groups_changed') {
      void sync.syncGroups();
    } else if (type === 'sources_changed' && accountId && sourceIds) {
      void sync.syncSources(accountId, sourceIds);
    }
  }

  function connect(): void {
    if (sessionToken === null) return;
    closeConnection = openConnection({
      apiUrl,
      sessionToken,
      openSocket,
      timers,
      onMessage: handleMessage,
      onLost(cause) {
        closeConnection = null;
        hasMissedMessages = true;
        // The refused request of a sync is what asks the user to reconnect.
        if (cause === 'session_invalid') void sync.syncAll();
        else reconnectTimer.schedule();
      },
    });
  }

  function disconnect(): void {
    reconnectTimer.reset();
    closeConnection?.();
    closeConnection = null;
  }

  function followSession(): void {
    session.getToken().then((token) => {
      if (isStopped || token === sessionToken) return;
      disconnect();
      sessionToken = token;
      connect();
    }, logUnexpectedError);
  }

  // Signing in, signing out and an expired session each change the accounts after the token.
  const unsubscribe = planner.subscribeToCommits((topics) => {
    if (topics.has('accounts')) followSession();
  });
  followSession();

  return () => {
    isStopped = true;
    unsubscribe();
    disconnect();
  };
}
