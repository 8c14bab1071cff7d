import { toInstant } from '@/lib/date';
import type { CalendarEvent, ClockTime, Instant, Interval, PlainDate, Task } from '@/lib/model';

export const TEST_TIME_ZONE = 'America/Chicago';
/** A Tuesday. */
export const TEST_DATE = '2027-01-12';

export function createInstant(time: ClockTime, date: PlainDate = TEST_DATE): Instant {
  return toInstant(date, time, TEST_TIME_ZONE);
}

export function createInterval(
  start: ClockTime,
  end: ClockTime,
  date: PlainDate = TEST_DATE,
): Interval {
  return { start: createInstant(start, date), end: createInstant(end, date) };
}

function createItemFields(id: string) {
  return {
    id,
    sourceId: 'source',
    accountId: 'work',
    remoteId: `remote-${id}`,
    etag: 'etag',
    title: id,
    notes: '',
    webUrl: '',
    groupId: null,
    priority: 0,
    focusDate: null,
    pendingOp: 'none',
    updatedAt: 0,
  } as const;
}

/** An open task that is due on `TEST_DATE`. */
export function createTask(id: string, overrides: Partial<Task> = {}): Task {
  return {
    ...createItemFields(id),
    kind: 'task',
    due: TEST_DATE,
    completed: false,
    completedAt: null,
    parentTitle: null,
    isAssigned: false,
    ...overrides,
  };
}

export function createEvent(
  id: string,
  interval: Interval,
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    ...createItemFields(id),
    kind: 'event',
    time: { allDay: false, timezone: TEST_TIME_ZONE, ...interval },
    location: '',
    conferenceUrl: '',
    iCalUID: `${id}@google.com`,
    seriesId: null,
    originalStart: null,
    isFree: false,
    isWithheld: false,
    isOwnCopy: true,
    guests: [],
    reply: null,
    readOnlyReason: null,
    linkedTaskId: null,
    ...overrides,
  };
}

export function createAllDayEvent(
  id: string,
  startDate: PlainDate,
  endDate: PlainDate,
): CalendarEvent {
  return createEvent(id, { start: 0, end: 0 }, { time: { allDay: true, startDate, endDate } });
}
