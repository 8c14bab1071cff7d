import type { Schemas } from '@/lib/api/types';
import type { EventTime, Item } from '@/lib/model';

import type { ItemChanges } from './types';

export function parseEventTime({ allDay, start, end, timezone }: Schemas['EventTime']): EventTime {
  return allDay
    ? { allDay, startDate: start, endDate: end }
    : { allDay, start: Date.parse(start), end: Date.parse(end), timezone };
}

function serializeEventTime(time: EventTime): Schemas['EventTime'] {
  if (time.allDay) return { allDay: true, start: time.startDate, end: time.endDate, timezone: '' };
  return {
    allDay: false,
    start: new Date(time.start).toISOString(),
    end: new Date(time.end).toISOString(),
    timezone: time.timezone,
  };
}

export function serializeChanges({ time, ...fields }: ItemChanges): Schemas['ItemFields'] {
  return time ? { ...fields, time: serializeEventTime(time) } : fields;
}

/** The fields whose change in Google makes an edit conflict. */
export function getContentFields(item: Item): ItemChanges {
  const { title, notes } = item;
  return item.kind === 'event'
    ? { title, notes, time: item.time, location: item.location }
    : { title, notes, due: item.due, completed: item.completed };
}
