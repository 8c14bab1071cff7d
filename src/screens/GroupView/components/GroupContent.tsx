import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ListedGroupContext } from '@/components/GroupChip';
import { GroupHeading } from '@/components/GroupHeading';
import { GroupMenu } from '@/components/GroupMenu';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { StatusBanners } from '@/components/StatusBanners';
import { useGroupActions } from '@/components/useGroupActions';
import { splitGroupItems, summarizeGroup } from '@/lib/agenda';
import { useNow, useTimezone } from '@/lib/clock';
import type { Group } from '@/lib/model';
import { goBack } from '@/lib/navigation';
import { useGroupItems } from '@/lib/planner';

import { AddItemsSheet } from './AddItemsSheet';
import { GroupItemList } from './GroupItemList';

export function GroupContent({ group }: { group: Group }): ReactElement {
  const now = useNow();
  const timeZone = useTimezone();
  const { data: items, isPending, isError, refetch } = useGroupItems(group.id);
  const [isAdding, setIsAdding] = useState(false);

  const { sections, summary } = useMemo(
    () => ({
      sections: items && splitGroupItems(items, now, timeZone),
      summary: items && summarizeGroup(items, now, timeZone),
    }),
    [items, now, timeZone],
  );

  function renderContent(): ReactElement {
    if (sections && summary?.itemCount) return <GroupItemList sections={sections} />;
    return (
      <ScrollView contentContainerClassName="grow p-4">
        {isError && <ErrorState onRetry={() => void refetch()} className="mb-12 grow" />}
        {isPending && <SkeletonRows rowCount={5} />}
        {!isError && items && (
          <EmptyState
            icon={FolderOpen}
            title="Nothing in this group yet"
            message="Add events and tasks that you already have, or type a new one."
            className="mb-12 grow"
          />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader trailing={<GroupMenu group={group} variant="round" onDelete={goBack} />} />
      }
      footer={<GroupFooter group={group} onAddExisting={() => setIsAdding(true)} />}
    >
      <View className="gap-3 px-4 pb-2 pt-1">
        <GroupHeading group={group} summary={summary} isLoading={isPending} isTitle />
        {summary && summary.itemCount > 0 && (
          <ProgressBar fraction={summary.progress} accentColor={group.color} />
        )}
        <StatusBanners />
      </View>
      <ListedGroupContext value={group.id}>{renderContent()}</ListedGroupContext>
      <AddItemsSheet group={group} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

type GroupFooterProps = { group: Group; onAddExisting: () => void };

function GroupFooter({ group, onAddExisting }: GroupFooterProps): ReactElement {
  const { toggleArchived } = useGroupActions();
  if (group.archived) {
    return (
      <Banner
        icon={Archive}
        message="This group is archived"
        action={{ label: 'Restore', onPress: () => void toggleArchived(group) }}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Add existing" variant="tinted" className="grow" onPress={onAddExisting} />
      <Button
        label="Quick add"
        className="grow"
        onPress={() => router.push({ pathname: '/quick-add', params: { groupId: group.id } })}
      />
    </View>
  );
}
