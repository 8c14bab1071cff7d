import { createStore } from 'zustand/vanilla';

export type FirstSyncProgress = {
  sourceCount: number;
  completedSourceCount: number;
  itemCount: number;
  /** The days around today are stored. */
  hasFirstPage: boolean;
};

/** `source`: the server answered, but a calendar or list could not be read. */
export type SyncFailure = 'unreachable' | 'server' | 'source';

export type SyncStatus = {
  /** The device has no connection, or the last request did not reach the server. */
  isOffline: boolean;
  isSyncing: boolean;
  /** By account id. An account leaves when its first sync is complete. */
  firstSyncs: Record<string, FirstSyncProgress>;
  /** By account id. An account leaves with its next successful sync. */
  failures: Record<string, SyncFailure>;
};

export type StatusTracker = ReturnType<typeof createStatusTracker>;

function setEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  if ((record[key] ?? null) === value) return record;
  const { [key]: _previous, ...others } = record;
  return value === null ? others : { ...others, [key]: value };
}

export function createStatusTracker() {
  const store = createStore<SyncStatus>(() => ({
    isOffline: false,
    isSyncing: false,
    firstSyncs: {},
    failures: {},
  }));
  let activeRunCount = 0;
  let isConnected = true;

  return {
    store,
    isConnected: () => isConnected,
    setConnected(hasConnection: boolean): void {
      isConnected = hasConnection;
      store.setState({ isOffline: !isConnected });
    },
    /** A response that was under way when the connection ended does not bring it back. */
    setServerReachable: (isReachable: boolean) =>
      store.setState({ isOffline: !isConnected || !isReachable }),
    setFailure: (accountId: string, failure: SyncFailure | null) =>
      store.setState(({ failures }) => ({ failures: setEntry(failures, accountId, failure) })),
    setFirstSync: (accountId: string, progress: FirstSyncProgress | null) =>
      store.setState(({ firstSyncs }) => ({
        firstSyncs: setEntry(firstSyncs, accountId, progress),
      })),

    async trackRun(run: () => Promise<void>): Promise<void> {
      activeRunCount += 1;
      store.setState({ isSyncing: true });
      try {
        await run();
      } finally {
        activeRunCount -= 1;
        store.setState({ isSyncing: activeRunCount > 0 });
      }
    },
  };
}
