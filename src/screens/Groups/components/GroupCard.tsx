import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { GroupMenu } from '@/components/GroupMenu';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useIsNarrow';
import { useItemDateText } from '@/components/useItemDateText';
import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import type { Item } from '@/lib/model';
import type { SummarizedGroup } from '@/lib/planner';

export function GroupCard({ summary }: { summary: SummarizedGroup }): ReactElement {
  const { group, itemCount, progress, nextItem } = summary;
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(`/groups/${group.id}`)}
        className="gap-2.5 px-4 py-3.5 active:opacity-60"
      >
        <GroupHeading group={group} summary={summary} className="pr-8" />
        <ProgressBar fraction={progress} accentColor={group.color} />
        {nextItem ? (
          <NextItemLine item={nextItem} />
        ) : (
          <Text variant="detail" color="muted">
            {itemCount === 0 ? 'Open it to add events and tasks' : 'All done'}
          </Text>
        )}
      </Pressable>
      <View className="absolute right-1 top-3">
        <GroupMenu group={group} variant="plain" />
      </View>
    </Card>
  );
}

function NextItemLine({ item }: { item: Item }): ReactElement {
  const today = useToday();
  const dateText = useItemDateText(item);
  const hasLargeText = useHasLargeText();
  const isOverdue = item.kind === 'task' && item.due !== null && item.due < today;
  const title = (
    <Text variant="detail" color="muted" numberOfLines={1} className="shrink">
      {getDisplayTitle(item)}
    </Text>
  );

  return (
    <View>
      <View className="flex-row gap-1">
        <Text
          variant="detail"
          weight="semibold"
          color={isOverdue ? 'danger' : 'muted'}
          className="shrink-0 pr-1"
        >
          {isOverdue ? 'Overdue' : 'Next'}
        </Text>
        {!hasLargeText && title}
        <Text
          variant="detail"
          color="muted"
          numberOfLines={1}
          className={hasLargeText ? 'shrink' : 'max-w-[55%] shrink-0'}
        >
          {`· ${dateText}`}
        </Text>
      </View>
      {hasLargeText && title}
    </View>
  );
}
