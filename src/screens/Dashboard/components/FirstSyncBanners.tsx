import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FirstSyncProgress } from '@/components/FirstSyncProgress';
import { useAccounts, useSyncStatus } from '@/lib/planner';

/** One line for each account whose first sync is still running. */
export function FirstSyncBanners(): ReactElement {
  const { data: accounts = [] } = useAccounts();
  const firstSyncs = useSyncStatus((status) => status.firstSyncs);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return (
    <>
      {accounts
        .filter(({ id }) => isSyncing && id in firstSyncs)
        .map((account) => (
          <View key={account.id} className="px-4 pb-2">
            <FirstSyncProgress account={account} />
          </View>
        ))}
    </>
  );
}
