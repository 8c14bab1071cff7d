import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ItemMeta, MetaText } from '@/components/ItemMeta';
import { PriorityFlag } from '@/components/PriorityFlag';
import { DueDate } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useHasLargeText, useIsNarrow } from '@/components/useIsNarrow';
import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import type { EventTime } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useAccountProfile } from '@/lib/planner';

import type { BriefEntry } from '../rows';
import { ItemActions } from './ItemActions';

const MIN_THREE_ACTION_WIDTH = 385;

type BriefItemProps = { entry: BriefEntry; rank: number | null };

export function BriefItem({ entry, rank }: BriefItemProps): ReactElement {
  const { item } = entry;
  const isNarrow = useIsNarrow(MIN_THREE_ACTION_WIDTH);
  const hasLargeText = useHasLargeText();
  // A narrow screen has room for two actions in a line. With large text, the title needs the width.
  const isOpenBesideTitle = isNarrow && !hasLargeText;
  const openButton = (
    <Button
      label="Open"
      aria-label={`Open: ${getDisplayTitle(item)}`}
      variant="mutedLink"
      size="small"
      onPress={() => openItem(item.id)}
    />
  );

  return (
    <View className="gap-0.5 px-3.5 pb-2 pt-3">
      <View className="flex-row items-center gap-2">
        {rank !== null && (
          <Text variant="section" color="primary" className="min-w-5">
            {rank}
          </Text>
        )}
        <ItemSummary entry={entry} />
        {isOpenBesideTitle && openButton}
      </View>
      <View
        className={`flex-row flex-wrap items-center gap-x-2 ${rank === null || isNarrow ? '' : 'pl-7'}`}
      >
        <ItemActions item={item} />
        {!isOpenBesideTitle && openButton}
      </View>
    </View>
  );
}

function ItemSummary({ entry }: { entry: BriefEntry }): ReactElement {
  const { item } = entry;
  const today = useToday();
  const formatter = useDateFormatter();
  const isSignedOut = useAccountProfile(item.accountId)?.status === 'needs_reauth';

  function formatTime(time: EventTime): string {
    const isMultiDay = 'dayCount' in entry && entry.dayCount !== 1;
    if (isMultiDay) return formatter.formatEventTime(time, today);
    return time.allDay ? 'All day' : formatter.formatTimeRange(time);
  }

  return (
    <View accessible className="flex-1 flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text
          variant="row"
          color={isSignedOut ? 'muted' : 'foreground'}
          numberOfLines={2}
          className="text-left"
        >
          {getDisplayTitle(item)}
        </Text>
        <ItemMeta item={item} accountIds={entry.accountIds}>
          {item.kind === 'event' && <MetaText>{formatTime(item.time)}</MetaText>}
          {'hasOverlap' in entry && entry.hasOverlap && <Chip label="Clash" tone="danger" />}
          {item.kind === 'task' && item.due !== null && item.due < today && (
            <DueDate due={item.due} />
          )}
        </ItemMeta>
      </View>
      <PriorityFlag priority={item.priority} />
    </View>
  );
}
