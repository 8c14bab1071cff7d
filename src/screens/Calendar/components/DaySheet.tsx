import { router, useIsFocused } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { type EventEntry, EventRow } from '@/components/EventRow';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { TaskRow } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { type DayAgenda, getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import type { Instant, Task } from '@/lib/model';
import { useAccountProfile } from '@/lib/planner';
import { useAccountFilter } from '@/lib/selection';
import { formatItemCounts } from '@/lib/text';

import { useBlockTime } from '../hooks/useBlockTime';
import type { PageStatus } from '../hooks/useCalendarContent';
import { PageStatusBanner } from './PageStatusBanner';

/** A sheet's rows are not virtualized, so a full day shows them in batches. */
const BATCH_SIZE = 15;

type DaySheetProps = {
  agenda: DayAgenda;
  status: PageStatus;
  onRetry: () => void;
  onTimeBlocked: (start: Instant) => void;
  onClose: () => void;
};

/** One day's tasks and events as lists. It steps aside while an item is open. */
export function DaySheet({
  agenda,
  status,
  onRetry,
  onTimeBlocked,
  onClose,
}: DaySheetProps): ReactElement {
  const { date, eventCount, allDayEvents, timedEvents, openTasks, completedTasks } = agenda;
  const isFocused = useIsFocused();
  const formatter = useDateFormatter();
  const today = useToday();
  const blockTime = useBlockTime();
  const filteredAccount = useAccountProfile(useAccountFilter());
  const tasks = [...openTasks, ...completedTasks];

  function addItem(): void {
    onClose();
    router.push({ pathname: '/item/new', params: { date } });
  }

  async function addTimeBlock(task: Task): Promise<void> {
    const start = await blockTime(task, agenda);
    if (start !== null) onTimeBlocked(start);
  }

  function renderBlockAccessory(task: Task): ReactElement | null {
    if (task.completed) return null;
    const block = timedEvents.find(({ item }) => item.linkedTaskId === task.id);
    if (block) {
      return (
        <View className="pl-2 pr-3.5">
          <Chip label={formatter.formatTime(block.interval.start)} tone="primary" />
        </View>
      );
    }
    if (date < today) return null;
    return (
      <View className="pr-1">
        <IconButton
          variant="plain"
          icon={CalendarClock}
          color="primary"
          label={`Block time for ${getDisplayTitle(task)}`}
          onPress={() => void addTimeBlock(task)}
        />
      </View>
    );
  }

  return (
    <Sheet
      isOpen={isFocused}
      onClose={onClose}
      title={formatter.formatMediumDate(date, today)}
      subtitle={formatItemCounts(eventCount, openTasks.length)}
      headerAccessory={
        <Button label="Add" icon={Plus} variant="tinted" size="small" onPress={addItem} />
      }
    >
      <PageStatusBanner status={status} dayCount={1} onRetry={onRetry} />
      {status === 'ready' && eventCount + tasks.length === 0 && (
        <EmptyState
          icon={Coffee}
          title="Nothing planned – add something?"
          message={filteredAccount && `Only ${filteredAccount.label} is shown.`}
        />
      )}
      <RowSection title="All day" rows={allDayEvents.map(renderEvent)} />
      <RowSection
        title="Tasks"
        rows={tasks.map((task) => (
          <TaskRow key={task.id} task={task} accessory={renderBlockAccessory(task)} />
        ))}
      />
      <RowSection title="Events" rows={timedEvents.map(renderEvent)} />
    </Sheet>
  );
}

function renderEvent(entry: EventEntry): ReactElement {
  return <EventRow key={entry.item.id} entry={entry} />;
}

function RowSection({ title, rows }: { title: string; rows: ReactElement[] }): ReactElement | null {
  const [shownCount, setShownCount] = useState(BATCH_SIZE);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="overline" className="px-0.5">
        {title}
      </Text>
      <ListCard>
        {rows.slice(0, shownCount)}
        {rows.length > shownCount && (
          <Button
            label={`Show more (${rows.length - shownCount})`}
            variant="link"
            size="medium"
            onPress={() => setShownCount(shownCount + BATCH_SIZE)}
          />
        )}
      </ListCard>
    </View>
  );
}
