import Video from 'lucide-react-native/icons/video';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  type Entry,
  getDisplayTitle,
  getEventPhase,
  shouldShowJoin,
  type TimedEntry,
} from '@/lib/agenda';
import { useNow, useTimezone, useToday } from '@/lib/clock';
import { addDays, type DateFormatter, formatTimeUntil, getEventDateRange } from '@/lib/date';
import { getJoinUrl } from '@/lib/links';
import type { CalendarEvent, EventTime, Instant } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useAccountProfile, useItem } from '@/lib/planner';

import { Button } from './Button';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { ItemMeta, MetaText } from './ItemMeta';
import { PriorityFlag } from './PriorityFlag';
import { TaskCheckbox } from './TaskCheckbox';
import { Text } from './Text';
import { TimeColumn } from './TimeColumn';
import { useDateFormatter } from './useDateFormatter';
import { useIsNarrow } from './useIsNarrow';
import { useOpenUrl } from './useOpenUrl';

/** An agenda's entry, or a plain one that belongs to no particular day. */
export type EventEntry = Entry<CalendarEvent> & Partial<Omit<TimedEntry, keyof Entry>>;

type EventRowProps = {
  entry: EventEntry;
  /** Adds the date, for a list that is not one day's. */
  showsDate?: boolean;
  /** A control of its own at the end of the row. */
  accessory?: ReactNode;
};

function getTimeTexts(
  { item: { time }, interval, coversDay, dayNumber = 1, dayCount = 1 }: EventEntry,
  formatter: DateFormatter,
): { startText: string; endText?: string } {
  if (time.allDay || coversDay) return { startText: 'All day' };
  const { start, end } = interval ?? time;
  const hasEnd = dayNumber === dayCount && end > start;
  return {
    startText: formatter.formatTime(start),
    endText: hasEnd ? formatter.formatTime(end) : undefined,
  };
}

function getTimeNote(
  { item: { time }, coversDay, dayNumber = 1, dayCount = 1 }: EventEntry,
  now: Instant,
  formatter: DateFormatter,
): string | null {
  if (dayCount > 1) {
    return !time.allDay && !coversDay && dayNumber === dayCount
      ? `until ${formatter.formatTime(time.end)}`
      : `Day ${dayNumber} of ${dayCount}`;
  }
  if (time.allDay || coversDay) return null;
  const phase = getEventPhase(time, now);
  if (phase === 'imminent') return formatTimeUntil(time.start, now);
  return phase === 'ongoing' ? 'now' : null;
}

/** Opens the event on press. Shows Join around a call, and the task's checkbox on a time block. */
export const EventRow = memo(function EventRow({
  entry,
  showsDate = false,
  accessory,
}: EventRowProps): ReactElement {
  const { item: event } = entry;
  const now = useNow();
  const formatter = useDateFormatter();
  const account = useAccountProfile(event.accountId);

  const title = getDisplayTitle(event);
  const isSignedOut = account?.status === 'needs_reauth';
  const hasEnded = !event.time.allDay && getEventPhase(event.time, now) === 'ended';
  const timeNote = getTimeNote(entry, now, formatter);

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => openItem(event.id)}
        className="min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
      >
        <TimeColumn
          {...getTimeTexts(entry, formatter)}
          accentColor={isSignedOut ? undefined : account?.color}
        />
        <View className="flex-1 gap-0.5">
          <Text
            variant="row"
            color={hasEnded || isSignedOut ? 'muted' : 'foreground'}
            numberOfLines={2}
            className="text-left"
          >
            {title}
          </Text>
          <ItemMeta item={event} accountIds={entry.accountIds}>
            {showsDate && <EventDates time={event.time} />}
            {timeNote !== null && <MetaText>{timeNote}</MetaText>}
            {entry.hasOverlap && <Chip label="Clash" tone="danger" />}
          </ItemMeta>
        </View>
        <PriorityFlag priority={event.priority} />
      </Pressable>
      {account && shouldShowJoin(event, now) && (
        <JoinButton event={event} accountEmail={account.email} />
      )}
      {event.linkedTaskId !== null && <LinkedTaskCheckbox taskId={event.linkedTaskId} />}
      {accessory}
    </View>
  );
});

function JoinButton({
  event,
  accountEmail,
}: {
  event: CalendarEvent;
  accountEmail: string;
}): ReactElement {
  const openUrl = useOpenUrl();
  const isNarrow = useIsNarrow();
  const label = `Join ${getDisplayTitle(event)}`;
  const joinCall = (): void => openUrl(getJoinUrl(event, accountEmail));
  return (
    <View className="-ml-2 mr-3">
      {isNarrow ? (
        <IconButton icon={Video} label={label} color="primary" onPress={joinCall} />
      ) : (
        <Button
          label="Join"
          aria-label={label}
          icon={Video}
          variant="tinted"
          size="small"
          onPress={joinCall}
        />
      )}
    </View>
  );
}

function EventDates({ time }: { time: EventTime }): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();
  const { startDate, endDate } = getEventDateRange(time, useTimezone());
  const dates = [...new Set([startDate, addDays(endDate, -1)])];
  return (
    <MetaText>
      {dates.map((date) => formatter.formatRelativeDate(date, today)).join(' – ')}
    </MetaText>
  );
}

function LinkedTaskCheckbox({ taskId }: { taskId: string }): ReactElement | null {
  const { data: task } = useItem(taskId);
  return task?.kind === 'task' ? <TaskCheckbox task={task} /> : null;
}
