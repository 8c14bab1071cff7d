import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Item } from '@/lib/model';
import { useAccountProfiles } from '@/lib/planner';

import { AccountLabel } from './AccountLabel';
import { GroupChip } from './GroupChip';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

type ItemMetaProps = {
  item: Item;
  /** Every account that holds a copy; defaults to the item's own. */
  accountIds?: string[];
  /** Shown after the group chip. */
  children?: ReactNode;
};

/** The line under a row's title: accounts, group and sync state. */
export function ItemMeta({
  item,
  accountIds = [item.accountId],
  children,
}: ItemMetaProps): ReactElement {
  const accounts = useAccountProfiles().filter(({ id }) => accountIds.includes(id));
  const isSignedOut = accounts.some(
    ({ id, status }) => id === item.accountId && status !== 'active',
  );

  return (
    <View className="min-h-5 flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5 overflow-hidden">
      {accounts.map((account) => (
        <AccountLabel
          key={account.id}
          account={account}
          detail={isSignedOut && account.id === item.accountId ? 'signed out' : undefined}
        />
      ))}
      {item.groupId !== null && <GroupChip groupId={item.groupId} />}
      {children}
      {item.pendingOp !== 'none' && (
        <View className="flex-row items-center gap-1">
          <Icon icon={CloudUpload} size={14} color="muted" />
          <Text variant="detail" color="muted">
            Waiting
          </Text>
        </View>
      )}
    </View>
  );
}

/** A text of the line, after a dot. The dot sits in the gap, so a wrapped line's start clips it. */
export function MetaText({
  color = 'muted',
  children,
}: {
  color?: TextColor;
  children: string;
}): ReactElement {
  return (
    <View className="shrink justify-center">
      <View className="absolute -left-1.5 h-0.5 w-0.5 rounded-full bg-muted" />
      <Text variant="detail" color={color} className="text-left">
        {children}
      </Text>
    </View>
  );
}
