import type { ItemChanges, NewItem } from '@/lib/items/types';
import type { Instant, Item, TimedEventTime } from '@/lib/model';

import { fromLocalDateTime, toEventTime, toLocalDateTime } from './schedule';
import { hasFieldChanged, type ItemFormValues } from './validation';
import { createValuesFromItem } from './values';

/** Pasted text can hold line breaks, which a title cannot. */
function normalizeTitle(title: string): string {
  return title.trim().replace(/\s*\n\s*/g, ' ');
}

/** `values` must have passed `validateItemForm`. */
export function toNewItem(values: ItemFormValues, timeZone: string): NewItem {
  const { kind, notes, groupId, priority } = values;
  const sourceId = values.sourceIds[kind];
  if (sourceId === null) throw new RangeError(`values.sourceIds.${kind} is null`);

  const fields = { sourceId, title: normalizeTitle(values.title), notes, groupId, priority };
  if (kind === 'task') return { ...fields, kind, due: values.due };

  const time = toEventTime(values.schedule, timeZone);
  if (!time) throw new RangeError('values.schedule is incomplete or does not end after its start');
  return { ...fields, kind, time, location: values.location.trim() };
}

/**
 * Keeps the zone of `base`, and its exact start or end where the form still shows it: a wall-clock
 * time has no seconds, and occurs twice on the night that DST ends.
 */
function mergeTime(base: TimedEventTime, edited: TimedEventTime, timeZone: string): TimedEventTime {
  function selectInstant(field: 'start' | 'end'): Instant {
    const shownInstant = fromLocalDateTime(toLocalDateTime(base[field], timeZone), timeZone);
    return edited[field] === shownInstant ? base[field] : edited[field];
  }
  const merged = { ...base, start: selectInstant('start'), end: selectInstant('end') };
  return merged.end > merged.start ? merged : { ...edited, timezone: base.timezone };
}

/**
 * Returns only the fields that the user changed. The form shows HTML notes as text and times to
 * the minute, so sending an untouched field back would alter it in Google.
 */
export function toItemChanges(base: Item, values: ItemFormValues, timeZone: string): ItemChanges {
  const savedValues = createValuesFromItem(base, timeZone);
  const hasChanged = (field: keyof ItemFormValues) => hasFieldChanged(field, values, savedValues);

  const changes: ItemChanges = {};
  if (hasChanged('title')) changes.title = normalizeTitle(values.title);
  if (hasChanged('location')) changes.location = values.location.trim();
  if (hasChanged('notes')) changes.notes = values.notes;
  if (hasChanged('due')) changes.due = values.due;
  if (hasChanged('groupId')) changes.groupId = values.groupId;
  if (hasChanged('priority')) changes.priority = values.priority;

  const time = hasChanged('schedule') ? toEventTime(values.schedule, timeZone) : null;
  if (time && base.kind === 'event') {
    changes.time = time.allDay || base.time.allDay ? time : mergeTime(base.time, time, timeZone);
  }
  return changes;
}
