import { ceilToQuarterHour, HOUR_MS } from '@/lib/date';
import type { CalendarEvent, Instant, Interval } from '@/lib/model';

import type { AllDayEntry, DayAgenda, TimedEntry } from './dayAgenda';

const IMMINENT_LEAD_MS = HOUR_MS;

export type EventPhase = 'upcoming' | 'imminent' | 'ongoing' | 'ended';

export type TimelineRow =
  | { kind: 'allDayEvent'; key: string; entry: AllDayEntry }
  | { kind: 'timedEvent'; key: string; entry: TimedEntry }
  | { kind: 'gap'; key: string; interval: Interval }
  | { kind: 'now'; key: string };

export function getEventPhase({ start, end }: Interval, now: Instant): EventPhase {
  if (now >= end) return 'ended';
  if (now >= start) return 'ongoing';
  return start - now <= IMMINENT_LEAD_MS ? 'imminent' : 'upcoming';
}

/** Whether the event's row shows Join: from an hour before the call until its end. */
export function shouldShowJoin({ conferenceUrl, time }: CalendarEvent, now: Instant): boolean {
  if (conferenceUrl === '' || time.allDay) return false;
  const phase = getEventPhase(time, now);
  return phase === 'imminent' || phase === 'ongoing';
}

/** What is left of the free blocks between the day's first and last event. */
function listRemainingGaps({ timedEvents, freeBlocks }: DayAgenda, now: Instant): Interval[] {
  const first = timedEvents[0];
  const last = timedEvents[timedEvents.length - 1];
  if (!first || !last) return [];

  return freeBlocks
    .filter(({ start, end }) => start >= first.interval.start && end <= last.interval.start)
    .flatMap((block) => {
      if (block.start >= now) return block;
      // An imminent event's own row says how much time is left.
      if (block.end - now <= IMMINENT_LEAD_MS) return [];
      return { start: ceilToQuarterHour(now), end: block.end };
    });
}

/** All-day events, then timed events, free gaps and the current-time line in time order. */
export function buildTimeline(agenda: DayAgenda, now: Instant): TimelineRow[] {
  const { allDayEvents, timedEvents, bounds } = agenda;
  const showsNow = timedEvents.length > 0 && now >= bounds.start && now < bounds.end;

  // The sort is stable, so rows with one start keep this order: event, current time, gap.
  const timedRows: { start: Instant; row: TimelineRow }[] = timedEvents.map((entry) => ({
    start: entry.interval.start,
    row: { kind: 'timedEvent', key: entry.item.id, entry },
  }));
  if (showsNow) timedRows.push({ start: now, row: { kind: 'now', key: 'now' } });
  for (const interval of listRemainingGaps(agenda, now)) {
    timedRows.push({
      start: interval.start,
      row: { kind: 'gap', key: `gap-${interval.end}`, interval },
    });
  }

  return [
    ...allDayEvents.map((entry): TimelineRow => ({
      kind: 'allDayEvent',
      key: entry.item.id,
      entry,
    })),
    ...timedRows.sort((a, b) => a.start - b.start).map(({ row }) => row),
  ];
}
