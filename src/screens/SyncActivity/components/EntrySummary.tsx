import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountLabel } from '@/components/AccountLabel';
import { PRIORITY_LABELS } from '@/components/PriorityFlag';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { formatTitle } from '@/lib/agenda';
import { useNow, useToday } from '@/lib/clock';
import { formatTimeSince } from '@/lib/date';
import { type ActivityEntry, useAccountProfile, useGroups } from '@/lib/planner';

import { describeOperation, listChangeLines } from '../entryText';

/** What was changed, in which account and when. */
export function EntrySummary({ entry }: { entry: ActivityEntry }): ReactElement {
  const account = useAccountProfile(entry.accountId);
  const now = useNow();
  const lines = listChangeLines(entry, {
    formatter: useDateFormatter(),
    today: useToday(),
    groups: useGroups().data ?? [],
    priorityLabels: PRIORITY_LABELS,
  });

  return (
    <View className="gap-2.5 px-3.5 py-3">
      <View className="gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {formatTitle(entry.title)}
        </Text>
        {account && (
          <AccountLabel
            account={account}
            numberOfLines={2}
            detail={`${describeOperation(entry)} · ${formatTimeSince(entry.createdAt, now)}`}
          />
        )}
      </View>
      {lines.length > 0 && (
        <View className="gap-1 rounded-lg bg-fill px-3 py-2">
          {lines.map(({ label, value }) => (
            <View key={label} className="flex-row gap-2">
              <Text variant="detail" color="muted" className="min-w-14">
                {label}
              </Text>
              <Text selectable variant="detail" numberOfLines={4} className="flex-1">
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
