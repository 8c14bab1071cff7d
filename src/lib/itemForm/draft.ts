import { addDays } from '@/lib/date';
import type { Draft } from '@/lib/drafts/types';

import {
  DEFAULT_END_TIME,
  DEFAULT_START_TIME,
  fromLocalDateTime,
  type LocalDateTime,
  type Schedule,
  toLocalDateTime,
} from './schedule';
import type { ItemFormValues } from './validation';

type DraftTimes = Pick<Draft, 'allDay' | 'start' | 'end'>;

function parseSchedule({ allDay, start, end }: DraftTimes, timeZone: string): Schedule {
  if (allDay) {
    return {
      allDay,
      start: start === null ? null : { date: start, time: DEFAULT_START_TIME },
      end: end === null ? null : { date: addDays(end, -1), time: DEFAULT_END_TIME },
    };
  }
  const parse = (text: string | null) =>
    text === null ? null : toLocalDateTime(Date.parse(text), timeZone);
  return { allDay, start: parse(start), end: parse(end) };
}

function serializeSchedule({ allDay, start, end }: Schedule, timeZone: string): DraftTimes {
  if (allDay) return { allDay, start: start && start.date, end: end && addDays(end.date, 1) };
  const serialize = (dateTime: LocalDateTime | null) =>
    dateTime && new Date(fromLocalDateTime(dateTime, timeZone)).toISOString();
  return { allDay, start: serialize(start), end: serialize(end) };
}

export function createValuesFromDraft(
  draft: Draft,
  defaultSourceIds: ItemFormValues['sourceIds'],
  timeZone: string,
): ItemFormValues {
  const { type: kind, title, due, location, notes, groupId, priority } = draft;
  return {
    kind,
    title,
    schedule: parseSchedule(draft, timeZone),
    due,
    location,
    notes,
    sourceIds: { ...defaultSourceIds, [kind]: draft.sourceId ?? defaultSourceIds[kind] },
    groupId,
    priority,
  };
}

/** Returns `draft` with the form's `values`, valid or not, for storing. */
export function applyValuesToDraft(draft: Draft, values: ItemFormValues, timeZone: string): Draft {
  const { kind, schedule, sourceIds, ...fields } = values;
  return {
    ...draft,
    ...fields,
    ...serializeSchedule(schedule, timeZone),
    type: kind,
    sourceId: sourceIds[kind],
  };
}
