import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  toClockTime,
  toInstant,
  toPlainDate,
} from '@/lib/date';
import type { ClockTime, EventTime, Instant, Interval, PlainDate } from '@/lib/model';

/** A wall-clock date and time in the form's zone. */
export type LocalDateTime = { date: PlainDate; time: ClockTime };

/**
 * An event's time as the form shows it. An all-day `end.date` is inclusive, and the clock times
 * are kept for when `allDay` is switched off. Only a draft can lack `start` or `end`.
 */
export type Schedule = { allDay: boolean; start: LocalDateTime | null; end: LocalDateTime | null };

export const DEFAULT_START_TIME = '09:00';
export const DEFAULT_END_TIME = '10:00';
export const DEFAULT_DURATION_MS = HOUR_MS;

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return { date: toPlainDate(instant, timeZone), time: toClockTime(instant, timeZone) };
}

export function fromLocalDateTime({ date, time }: LocalDateTime, timeZone: string): Instant {
  return toInstant(date, time, timeZone);
}

export function createTimedSchedule({ start, end }: Interval, timeZone: string): Schedule {
  return {
    allDay: false,
    start: toLocalDateTime(start, timeZone),
    end: toLocalDateTime(end, timeZone),
  };
}

export function createAllDaySchedule(firstDate: PlainDate, lastDate = firstDate): Schedule {
  return {
    allDay: true,
    start: { date: firstDate, time: DEFAULT_START_TIME },
    end: { date: lastDate, time: DEFAULT_END_TIME },
  };
}

export function toSchedule(time: EventTime, timeZone: string): Schedule {
  return time.allDay
    ? createAllDaySchedule(time.startDate, addDays(time.endDate, -1))
    : createTimedSchedule(time, timeZone);
}

/** Null unless `schedule` is complete and ends after it starts. */
export function toEventTime({ allDay, start, end }: Schedule, timeZone: string): EventTime | null {
  if (!start || !end) return null;
  if (allDay) {
    if (end.date < start.date) return null;
    return { allDay, startDate: start.date, endDate: addDays(end.date, 1) };
  }
  const interval = {
    start: fromLocalDateTime(start, timeZone),
    end: fromLocalDateTime(end, timeZone),
  };
  return interval.end > interval.start ? { allDay, ...interval, timezone: timeZone } : null;
}

/** Keeps the length. An end that is not after the start stays, since the user is correcting that. */
export function moveStart(schedule: Schedule, start: LocalDateTime, timeZone: string): Schedule {
  const time = toEventTime(schedule, timeZone);
  if (!time && schedule.end) return { ...schedule, start };

  if (schedule.allDay) {
    const dayCount = time?.allDay ? countDaysBetween(time.startDate, time.endDate) : 1;
    const date = addDays(start.date, dayCount - 1);
    return { allDay: true, start, end: { date, time: schedule.end?.time ?? DEFAULT_END_TIME } };
  }
  const durationMs = time && !time.allDay ? time.end - time.start : DEFAULT_DURATION_MS;
  const startInstant = fromLocalDateTime(start, timeZone);
  return createTimedSchedule({ start: startInstant, end: startInstant + durationMs }, timeZone);
}

export function setAllDay(schedule: Schedule, allDay: boolean): Schedule {
  const { end } = schedule;
  if (end?.time !== '00:00') return { ...schedule, allDay };
  // An event that ends at midnight does not touch the date of that midnight.
  return { ...schedule, allDay, end: { ...end, date: addDays(end.date, allDay ? -1 : 1) } };
}
