import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useConnectAccount } from '@/components/useConnectAccount';
import { MAX_ACCOUNT_COUNT, useAccounts, useSyncStatus } from '@/lib/planner';
import { useTheme } from '@/lib/theme';

import { AccountRow } from './AccountRow';

export function AccountsSection(): ReactElement {
  const { colors } = useTheme();
  const { data: accounts = [] } = useAccounts();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { connectAccount, isConnecting, errorMessage } = useConnectAccount();

  return (
    <>
      <SectionHeader
        variant="overline"
        title={`Connected accounts · ${accounts.length} of ${MAX_ACCOUNT_COUNT}`}
      />
      <ListCard>
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            onReconnect={() => void connectAccount(account)}
          />
        ))}
        {isOffline ? (
          <Banner
            isFlush
            icon={CloudOff}
            message="Offline – adding an account needs a connection"
          />
        ) : (
          <ListRow
            icon={Plus}
            tone="primary"
            label="Add Google account"
            accessory={isConnecting && <ActivityIndicator aria-hidden color={colors.primary} />}
            onPress={() => void connectAccount()}
          />
        )}
        {errorMessage !== null && (
          <Banner isFlush icon={TriangleAlert} tone="danger" message={errorMessage} />
        )}
      </ListCard>
    </>
  );
}
