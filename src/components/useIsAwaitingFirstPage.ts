import { useSyncStatus } from '@/lib/planner';

/** True while a new account is syncing and none of its items has arrived yet. */
export function useIsAwaitingFirstPage(): boolean {
  return useSyncStatus(
    ({ firstSyncs, isSyncing }) =>
      isSyncing && Object.values(firstSyncs).some(({ hasFirstPage }) => !hasFirstPage),
  );
}
