import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { ScreenHeader, ScreenTitle } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { StatusBanners } from '@/components/StatusBanners';
import { useBottomInset } from '@/components/useBottomInset';
import { useSyncActivity } from '@/lib/planner';

import { ActivityRowView } from './components/ActivityRowView';
import { buildActivityRows } from './rows';

export function SyncActivityScreen(): ReactElement {
  const bottomInset = useBottomInset();
  const { data: entries, isError, refetch } = useSyncActivity();
  const rows = useMemo(() => buildActivityRows(entries ?? []), [entries]);

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState className="mt-16" onRetry={() => void refetch()} />;
    if (!entries) {
      return (
        <View className="pt-5">
          <SkeletonRows />
        </View>
      );
    }
    return (
      <EmptyState
        icon={CloudCheck}
        title="Every change is in Google"
        message="Changes that are waiting to sync, or that need your review, show up here."
        className="mt-16"
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader />}>
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <ActivityRowView row={row} />}
        ListHeaderComponent={
          <>
            <ScreenTitle>Sync activity</ScreenTitle>
            <StatusBanners className="pt-4" />
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 16 }}
      />
    </Screen>
  );
}
