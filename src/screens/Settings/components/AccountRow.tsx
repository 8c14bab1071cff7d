import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AccountAvatar } from '@/components/AccountLabel';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAccountSyncText } from '@/components/useAccountSyncText';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { Account } from '@/lib/model';
import { useSyncStatus } from '@/lib/planner';

/** Reconnect goes under a longer address, which the user must read to pick the account in Google. */
const MAX_INLINE_EMAIL_LENGTH = 20;

type AccountRowProps = { account: Account; onReconnect: () => void };

/** The pressable area lies behind the content, so that Reconnect is not nested inside it. */
export function AccountRow({ account, onReconnect }: AccountRowProps): ReactElement {
  const syncText = useAccountSyncText(account);
  const hasFailed = useSyncStatus((status) => !status.isOffline && account.id in status.failures);
  const isSignedOut = account.status === 'needs_reauth';
  const statusText = hasFailed ? 'Didn’t sync' : syncText;
  const isStacked = useIsNarrow() || account.email.length > MAX_INLINE_EMAIL_LENGTH;

  const reconnectButton = (
    <Button
      variant="warning"
      size="small"
      label="Reconnect"
      aria-label={`Reconnect ${account.label}`}
      onPress={onReconnect}
    />
  );

  return (
    <View className="min-h-[62px] flex-row flex-wrap content-center items-center gap-x-1.5 px-3.5 py-2">
      <Pressable
        role="button"
        aria-label={`${account.label}, ${account.email}, ${isSignedOut ? 'Signed out' : statusText}`}
        onPress={() => router.push(`/settings/account/${account.id}`)}
        className="active:bg-fill"
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden className="pointer-events-none flex-1 flex-row items-center gap-3">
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
      </View>
      {isSignedOut && !isStacked && reconnectButton}
      <View className="pointer-events-none">
        <Icon icon={ChevronRight} size={18} color="muted" />
      </View>
      {isSignedOut && isStacked && (
        <View pointerEvents="box-none" className="w-full items-start pl-13">
          {reconnectButton}
        </View>
      )}
    </View>
  );
}
