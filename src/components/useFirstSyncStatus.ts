import { useSyncStatus } from '@/lib/planner';

/** Unless this is `ready`, an account's first sync is unfinished and a day may lack items. */
export function useFirstSyncStatus(): 'ready' | 'syncing' | 'syncInterrupted' {
  return useSyncStatus(({ firstSyncs, isSyncing }) => {
    if (Object.keys(firstSyncs).length === 0) return 'ready';
    return isSyncing ? 'syncing' : 'syncInterrupted';
  });
}
