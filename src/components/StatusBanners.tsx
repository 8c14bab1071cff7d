import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccounts, usePendingOperationCount, usePlanner, useSyncStatus } from '@/lib/planner';
import { showToast } from '@/lib/toast';

import { Banner } from './Banner';
import { useConnectAccount } from './useConnectAccount';

type StatusBannersProps = {
  /** Limits the account banners to this account. */
  accountId?: string;
  className?: string;
};

/** The offline, signed-out and failed-sync banners. Renders nothing while all is well. */
export function StatusBanners({
  accountId,
  className = '',
}: StatusBannersProps): ReactElement | null {
  const planner = usePlanner();
  const accounts = useAccounts().data?.filter(({ id }) => !accountId || id === accountId) ?? [];
  const isOffline = useSyncStatus((status) => status.isOffline);
  const failures = useSyncStatus((status) => status.failures);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const { connectAccount } = useConnectAccount((message) => showToast({ message }));

  const signedOutAccounts = accounts.filter(({ status }) => status === 'needs_reauth');
  // The sync that ends an outage is still running when the offline banner leaves.
  const failedAccounts = accounts.filter(
    ({ id, status }) =>
      status === 'active' && failures[id] && !(isSyncing && failures[id] === 'unreachable'),
  );
  // One account at a time, so that five signed-out accounts do not fill the screen.
  const [signedOutAccount] = signedOutAccounts;
  if (!isOffline && !signedOutAccount && failedAccounts.length === 0) return null;

  return (
    <View className={`gap-1.5 ${className}`}>
      {isOffline && <OfflineBanner />}
      {signedOutAccount && (
        <Banner
          icon={Unplug}
          tone="warning"
          message={
            signedOutAccounts.length === 1
              ? `${signedOutAccount.label} is signed out`
              : `${signedOutAccount.label} and ${signedOutAccounts.length - 1} more are signed out`
          }
          action={{
            label: 'Reconnect',
            'aria-label': `Reconnect ${signedOutAccount.label}`,
            onPress: () => void connectAccount(signedOutAccount),
          }}
        />
      )}
      {!isOffline && failedAccounts.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`${failedAccounts.map(({ label }) => label).join(', ')} didn’t finish syncing`}
          action={{ label: 'Retry', onPress: () => void planner.sync.syncAll() }}
        />
      )}
    </View>
  );
}

function OfflineBanner(): ReactElement {
  const { data: pendingCount = 0 } = usePendingOperationCount();
  return (
    <Banner
      icon={CloudOff}
      message="Offline – changes will sync"
      detail={pendingCount > 0 ? `${pendingCount} waiting` : undefined}
    />
  );
}
