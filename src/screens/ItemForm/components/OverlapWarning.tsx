import type { ReactElement } from 'react';

import { OverlapBanner } from '@/components/OverlapBanner';
import { useDateFormatter } from '@/components/useDateFormatter';
import { findNearestFreeSlot, findOverlaps } from '@/lib/agenda';
import { useNow } from '@/lib/clock';
import { createDateRange, toPlainDate } from '@/lib/date';
import type { CalendarEvent, Interval, TimedEventTime } from '@/lib/model';
import { useItemsInRange } from '@/lib/planner';

/** How many days, from the event's first, are checked for overlaps and for a free slot. */
const SEARCH_DAY_COUNT = 7;

type OverlapWarningProps = {
  time: TimedEventTime;
  /** The event being edited, which does not overlap itself. */
  event?: CalendarEvent;
  onSelectSlot: (slot: Interval) => void;
};

/** Names what `time` overlaps in any account, and offers the nearest free slot. */
export function OverlapWarning({
  time,
  event,
  onSelectSlot,
}: OverlapWarningProps): ReactElement | null {
  const now = useNow();
  const formatter = useDateFormatter();
  const timeZone = time.timezone;
  const startDate = toPlainDate(time.start, timeZone);
  const { data } = useItemsInRange(createDateRange(startDate, SEARCH_DAY_COUNT), timeZone);
  if (data?.range.startDate !== startDate) return null;

  const [entry, ...remainingEntries] = findOverlaps(time, data.events, event);
  if (!entry) return null;

  function describeSlot({ start }: Interval): string {
    const date = toPlainDate(start, timeZone);
    const timeText = formatter.formatTime(start);
    return date === startDate ? timeText : `${formatter.formatWeekday(date, 'short')} ${timeText}`;
  }

  const { range, events } = data;
  const slot = findNearestFreeSlot(time, events, { range, now, timeZone, excludedEvent: event });
  return (
    <OverlapBanner
      isFlush
      entry={entry}
      remainingCount={remainingEntries.length}
      action={
        slot ? { label: `Try ${describeSlot(slot)}`, onPress: () => onSelectSlot(slot) } : undefined
      }
    />
  );
}
