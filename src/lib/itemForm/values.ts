import { ceilToQuarterHour, isPlainDate, toInstant, toPlainDate } from '@/lib/date';
import type { Instant, Item } from '@/lib/model';
import { toNoteText } from '@/lib/notes';

import {
  createAllDaySchedule,
  createTimedSchedule,
  DEFAULT_DURATION_MS,
  DEFAULT_START_TIME,
  moveStart,
  toSchedule,
} from './schedule';
import type { ItemFormValues } from './validation';

/** The query of /item/new. `start` and `end` are epoch milliseconds. */
export type NewItemParams = Partial<
  Record<'kind' | 'date' | 'start' | 'end' | 'groupId' | 'title', string>
>;

type NewItemContext = { now: Instant; timeZone: string; sourceIds: ItemFormValues['sourceIds'] };

export function createValuesFromItem(item: Item, timeZone: string): ItemFormValues {
  const isEvent = item.kind === 'event';
  return {
    kind: item.kind,
    title: item.title,
    schedule: isEvent ? toSchedule(item.time, timeZone) : { allDay: false, start: null, end: null },
    due: isEvent ? null : item.due,
    location: isEvent ? item.location : '',
    notes: toNoteText(item.notes, item.kind),
    sourceIds: { event: null, task: null, [item.kind]: item.sourceId },
    groupId: item.groupId,
    priority: item.priority,
  };
}

function parseInstant(text: string | undefined): Instant | null {
  return text !== undefined && /^\d{1,13}$/.test(text) ? Number(text) : null;
}

/** A link can carry anything, so a malformed parameter is ignored. */
export function createValuesFromParams(
  params: NewItemParams,
  { now, timeZone, sourceIds }: NewItemContext,
): ItemFormValues {
  const kind = params.kind === 'task' ? 'task' : 'event';
  const today = toPlainDate(now, timeZone);
  const date = isPlainDate(params.date) ? params.date : today;
  const defaultStart =
    date === today ? ceilToQuarterHour(now) : toInstant(date, DEFAULT_START_TIME, timeZone);
  const start = parseInstant(params.start) ?? defaultStart;
  const requestedEnd = parseInstant(params.end) ?? start;
  const end = requestedEnd > start ? requestedEnd : start + DEFAULT_DURATION_MS;

  return {
    kind,
    title: typeof params.title === 'string' ? params.title : '',
    schedule: createTimedSchedule({ start, end }, timeZone),
    due: kind === 'task' ? date : null,
    location: '',
    notes: '',
    sourceIds,
    groupId: typeof params.groupId === 'string' && params.groupId !== '' ? params.groupId : null,
    priority: 0,
  };
}

/** Carries the date over to the other kind. An event keeps its clock times and its length. */
export function switchKind(
  values: ItemFormValues,
  kind: Item['kind'],
  timeZone: string,
): ItemFormValues {
  const { schedule, due } = values;
  if (kind === values.kind) return values;
  if (kind === 'task') return { ...values, kind, due: schedule.start?.date ?? due };
  if (due === null || due === schedule.start?.date) return { ...values, kind };
  return {
    ...values,
    kind,
    schedule: schedule.start
      ? moveStart(schedule, { ...schedule.start, date: due }, timeZone)
      : createAllDaySchedule(due),
  };
}
