import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Account } from '@/lib/model';
import { useSyncStatus } from '@/lib/planner';
import { formatCount } from '@/lib/text';
import { useTheme } from '@/lib/theme';

import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Keeps the bar visible before the first calendar or list is complete. */
const MIN_FRACTION = 0.08;

export function FirstSyncProgress({ account }: { account: Account }): ReactElement {
  const { solid } = useTheme().getAccent(account.color);
  const progress = useSyncStatus((status) => status.firstSyncs[account.id]);
  const fraction = progress?.sourceCount ? progress.completedSourceCount / progress.sourceCount : 0;
  const label = `Syncing ${account.label}`;

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <ActivityIndicator aria-hidden color={solid} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {label}
          </Text>
          <Text variant="detail" color="muted" isTabular>
            {progress?.itemCount
              ? `${formatCount(progress.itemCount, 'item')} so far`
              : 'Today comes first'}
          </Text>
        </View>
        <ProgressBar fraction={Math.max(fraction, MIN_FRACTION)} accentColor={account.color} />
      </View>
    </Card>
  );
}
