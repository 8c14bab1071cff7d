import { useDateFormatter } from '@/components/useDateFormatter';
import { type DayAgenda, DEFAULT_BLOCK_MINUTES, findFirstSlot } from '@/lib/agenda';
import { ceilToQuarterHour, MINUTE_MS, toClockTime, toInstant } from '@/lib/date';
import type { Instant, Task, TimedEventTime } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { offerUndo } from '@/lib/toast';

const BLOCK_MS = DEFAULT_BLOCK_MINUTES * MINUTE_MS;

function suggestStart({ bounds, daytimeBounds, freeBlocks }: DayAgenda, now: Instant): Instant {
  const isToday = bounds.start <= now && now < bounds.end;
  const earliestStart = isToday ? ceilToQuarterHour(now) : daytimeBounds.start;
  return findFirstSlot(freeBlocks, earliestStart, BLOCK_MS)?.start ?? earliestStart;
}

/** Asks for a start, suggesting the first free one. Resolves to it, or to null when cancelled. */
export function useBlockTime(): (task: Task, agenda: DayAgenda) => Promise<Instant | null> {
  const { clock, dateTimePicker } = useServices();
  const planner = usePlanner();
  const formatter = useDateFormatter();

  return async (task, agenda) => {
    const timezone = clock.getTimezone();
    const clockTime = await dateTimePicker.pickTime({
      title: `Block ${DEFAULT_BLOCK_MINUTES} minutes from`,
      value: toClockTime(suggestStart(agenda, clock.getNow()), timezone),
    });
    if (clockTime === null) return null;

    const start = toInstant(agenda.date, clockTime, timezone);
    const time: TimedEventTime = { allDay: false, start, end: start + BLOCK_MS, timezone };
    await offerUndo(
      `Time blocked at ${formatter.formatTime(start)}`,
      planner.items.createTimeBlocks([{ task, time }]),
    );
    return start;
  };
}
