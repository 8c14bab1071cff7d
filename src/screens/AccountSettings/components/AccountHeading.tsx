import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountAvatar } from '@/components/AccountLabel';
import { Text } from '@/components/Text';
import { useAccountSyncText } from '@/components/useAccountSyncText';
import type { Account } from '@/lib/model';

export function AccountHeading({ account }: { account: Account }): ReactElement {
  const syncText = useAccountSyncText(account);
  return (
    <View className="gap-2 px-0.5 pt-1">
      <View className="flex-row items-center gap-3">
        <AccountAvatar account={account} />
        <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
          {account.label}
        </Text>
      </View>
      <View>
        <Text>{account.email}</Text>
        <Text variant="detail" color="muted">
          {syncText}
        </Text>
      </View>
    </View>
  );
}
