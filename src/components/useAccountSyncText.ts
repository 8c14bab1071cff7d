import { useNow } from '@/lib/clock';
import { formatTimeSince } from '@/lib/date';
import type { Account } from '@/lib/model';
import { useSyncStatus } from '@/lib/planner';

/** "Synced 5 min ago", or where the account stands before its first sync is complete. */
export function useAccountSyncText({ id, lastSyncedAt }: Account): string {
  const now = useNow();
  const isFirstSyncRunning = useSyncStatus(
    (status) => status.isSyncing && status.firstSyncs[id] !== undefined,
  );
  if (isFirstSyncRunning) return 'Syncing…';
  return lastSyncedAt === null ? 'Not synced yet' : `Synced ${formatTimeSince(lastSyncedAt, now)}`;
}
