import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountLabel } from '@/components/AccountLabel';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { getSourceName } from '@/lib/accounts/sourceNames';
import { getDisplayTitle } from '@/lib/agenda';
import { useLocale, useNow, useTimezone, useToday } from '@/lib/clock';
import { countDaysBetween, toPlainDate } from '@/lib/date';
import { describeDuration, describeForeignTime } from '@/lib/itemDetails';
import type { EventTime, Item, Task } from '@/lib/model';
import { useAccountProfile, useSources } from '@/lib/planner';
import { formatCount } from '@/lib/text';

/** A longer title is set smaller, so that it leaves room for the details. */
const MAX_LARGE_TITLE_LENGTH = 60;

export function ItemHeading({ item }: { item: Item }): ReactElement {
  const account = useAccountProfile(item.accountId);
  const source = useSources().data?.find(({ id }) => id === item.sourceId);
  const title = getDisplayTitle(item);
  const isMuted = account?.status !== 'active' || (item.kind === 'task' && item.completed);

  return (
    <View className="gap-1 px-0.5 pb-1">
      <View className="min-h-6 flex-row items-center justify-between gap-2">
        {account && (
          <AccountLabel account={account} detail={source && getSourceName(source, account)} />
        )}
        {item.pendingOp !== 'none' && (
          <View className="shrink-0">
            <Chip label="Waiting to sync" />
          </View>
        )}
      </View>
      <Text
        role="heading"
        selectable
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
        color={isMuted ? 'muted' : 'foreground'}
      >
        {title}
      </Text>
      {item.kind === 'event' ? <EventTimes time={item.time} /> : <TaskDates task={item} />}
    </View>
  );
}

function EventTimes({ time }: { time: EventTime }): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();
  const timeZone = useTimezone();
  const { languageTag: locale, uses24HourClock } = useLocale();
  const durationText = describeDuration(time, useNow());
  const foreignTimeText = describeForeignTime(time, { locale, timeZone, uses24HourClock });

  return (
    <View>
      <Text variant="row">{formatter.formatEventTime(time, today)}</Text>
      {[durationText, foreignTimeText].filter(Boolean).map((text) => (
        <Text key={text} variant="detail" color="muted">
          {text}
        </Text>
      ))}
    </View>
  );
}

function TaskDates({ task: { due, completed, completedAt } }: { task: Task }): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();
  const timeZone = useTimezone();
  const overdueDayCount = due === null || completed ? 0 : countDaysBetween(due, today);

  function describeDue(): string {
    if (due === null) return 'No due date';
    return `Due ${due === today ? 'today' : formatter.formatMediumDate(due, today)}`;
  }

  return (
    <View>
      <Text variant="row">{describeDue()}</Text>
      {overdueDayCount > 0 && (
        <Text variant="detail" color="danger">
          {`${formatCount(overdueDayCount, 'day')} overdue`}
        </Text>
      )}
      {completed && (
        <Text variant="detail" color="primary">
          {completedAt === null
            ? 'Done'
            : `Done · ${formatter.formatRelativeDate(toPlainDate(completedAt, timeZone), today)}`}
        </Text>
      )}
    </View>
  );
}
