import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ItemMeta } from '@/components/ItemMeta';
import { PriorityFlag } from '@/components/PriorityFlag';
import { DueDate } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useTaskActions } from '@/components/useTaskActions';
import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import type { EventTime, Item } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useAccountProfile, usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

import type { BriefEntry } from '../rows';

type BriefItemProps = { entry: BriefEntry; rank: number | null };

export function BriefItem({ entry, rank }: BriefItemProps): ReactElement {
  // A narrow screen has room for two actions in a line, so "Open" moves beside the title.
  const isNarrow = useIsNarrow();
  const { item } = entry;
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
        {isNarrow && openButton}
      </View>
      <View
        className={`flex-row flex-wrap items-center gap-x-1.5 ${rank === null || isNarrow ? '' : 'pl-7'}`}
      >
        <ItemActions item={item} />
        {!isNarrow && openButton}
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
          {item.kind === 'event' && (
            <Text variant="detail" color="muted" isTabular className="shrink">
              {formatTime(item.time)}
            </Text>
          )}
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

function ItemActions({ item }: { item: Item }): ReactElement {
  const planner = usePlanner();
  const today = useToday();
  const { moveTasks } = useTaskActions();
  const title = getDisplayTitle(item);
  const isFocus = item.focusDate === today;

  return (
    <>
      <Button
        label="Do first"
        role="checkbox"
        aria-checked={isFocus}
        aria-label={`Do first: ${title}`}
        icon={Pin}
        variant={isFocus ? 'primary' : 'tinted'}
        size="small"
        onPress={() => void reportFailure(planner.items.setFocus(isFocus ? null : item.id, today))}
      />
      {item.kind === 'task' && item.due !== today && (
        <Button
          label="Move to today"
          aria-label={`Move to today: ${title}`}
          variant="neutral"
          size="small"
          onPress={() => void moveTasks([item], today, 'today')}
        />
      )}
      {item.kind === 'task' && (
        <Button
          label="Move to tomorrow"
          aria-label={`Move to tomorrow: ${title}`}
          variant="neutral"
          size="small"
          onPress={() => void moveTasks([item], addDays(today, 1), 'tomorrow')}
        />
      )}
    </>
  );
}
