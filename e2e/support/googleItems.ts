import { addDays } from '@/lib/date';
import type { ClockTime, PlainDate } from '@/lib/model';

import { TIMEZONE, toDateTime, TODAY } from './time';

/** A resource in Google's own JSON. Fields that are not listed here pass through. */
type Resource = { id?: string; [field: string]: unknown };

type EventDateTime = { date?: string; dateTime?: string; timeZone?: string };

export type GoogleEvent = Resource & {
  summary?: string;
  status?: string;
  start?: EventDateTime;
  end?: EventDateTime;
};

export type GoogleTask = Resource & {
  title?: string;
  notes?: string;
  due?: string;
  status?: string;
  deleted?: boolean;
};

export type GoogleCalendar = { entry: Resource; events?: GoogleEvent[] };
export type GoogleTaskList = { list: Resource; tasks?: GoogleTask[] };

export function buildEvent(
  summary: string,
  start: ClockTime,
  end: ClockTime,
  date = TODAY,
): GoogleEvent {
  return {
    summary,
    start: { dateTime: toDateTime(start, date), timeZone: TIMEZONE },
    end: { dateTime: toDateTime(end, date), timeZone: TIMEZONE },
  };
}

export function buildAllDayEvent(summary: string, date = TODAY, dayCount = 1): GoogleEvent {
  return { summary, start: { date }, end: { date: addDays(date, dayCount) } };
}

export function buildTask(title: string, due: PlainDate | null = TODAY): GoogleTask {
  return due ? { title, due: `${due}T00:00:00.000Z` } : { title };
}
