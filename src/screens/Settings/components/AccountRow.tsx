import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AccountAvatar } from '@/components/AccountLabel';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAccountSyncText } from '@/components/useAccountSyncText';
import type { Account } from '@/lib/model';
import { useSyncStatus } from '@/lib/planner';

type AccountRowProps = { account: Account; onReconnect: () => void };

export function AccountRow({ account, onReconnect }: AccountRowProps): ReactElement {
  const syncText = useAccountSyncText(account);
  const hasFailed = useSyncStatus((status) => !status.isOffline && account.id in status.failures);
  const isSignedOut = account.status === 'needs_reauth';
  const statusText = hasFailed ? 'Didn’t sync' : syncText;

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${account.label}, ${account.email}, ${isSignedOut ? 'Signed out' : statusText}`}
        onPress={() => router.push(`/settings/account/${account.id}`)}
        className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2 active:bg-fill"
      >
        <AccountAvatar account={account} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="row" numberOfLines={1} className="shrink">
              {account.label}
            </Text>
            {!isSignedOut && (
              <Text variant="detail" color={hasFailed ? 'warning' : 'muted'}>
                {statusText}
              </Text>
            )}
          </View>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {account.email}
          </Text>
        </View>
        <View className="-ml-1.5">
          <Icon icon={ChevronRight} size={18} color="muted" />
        </View>
      </Pressable>
      {isSignedOut && (
        <Banner
          isFlush
          icon={Unplug}
          tone="warning"
          message={`${account.label} is signed out`}
          action={{
            label: 'Reconnect',
            'aria-label': `Reconnect ${account.label}`,
            onPress: onReconnect,
          }}
        />
      )}
    </View>
  );
}
