import type { ItemChanges } from '@/lib/items/types';
import { getContentFields } from '@/lib/items/wireFormat';
import type { Item } from '@/lib/model';

import type { GoogleUser } from '../../e2e/support/fakeGoogle';
import type {
  GoogleCalendar,
  GoogleEvent,
  GoogleTask,
  GoogleTaskList,
} from '../../e2e/support/googleItems';

/** `date` is a task's due date, or an event's start as an instant. */
export type Fields = {
  title: string;
  notes: string;
  date: string;
  completed: boolean;
  priority: number;
  groupId: string | null;
};

/** An item in a form that a phone and Google can be compared in. */
export type Snapshot = { kind: Item['kind']; remoteId: string | null; fields: Fields };

export type GoogleSnapshot = Snapshot & { etag: string; isDeleted: boolean; tag: string };

const TAG_PATTERN = /\s*\[grp:(\S+) p:(\d)\]$/;

/** Every title starts with a key that no edit changes, which identifies copies of one item. */
export function getKey(title: string): string {
  return title.split(' ')[0] ?? '';
}

export function describeChanges({ time, due, ...fields }: ItemChanges): Partial<Fields> {
  const date = time?.allDay === false ? new Date(time.start).toISOString() : due;
  return date ? { ...fields, date } : fields;
}

export function describePhoneItem(item: Item): Snapshot {
  const { kind, remoteId, title, notes, priority, groupId } = item;
  const { date = '', completed = false } = describeChanges(getContentFields(item));
  return { kind, remoteId, fields: { title, notes, date, completed, priority, groupId } };
}

function describeGoogleTask(task: GoogleTask): GoogleSnapshot {
  const [tag = '', groupId = 'none', priority = '0'] = TAG_PATTERN.exec(task.notes ?? '') ?? [];
  return {
    kind: 'task',
    remoteId: task.id ?? null,
    etag: String(task.etag),
    isDeleted: task.deleted === true,
    tag,
    fields: {
      title: task.title ?? '',
      notes: (task.notes ?? '').replace(TAG_PATTERN, ''),
      date: task.due?.slice(0, 10) ?? '',
      completed: task.status === 'completed',
      priority: Number(priority),
      groupId: groupId === 'none' ? null : groupId,
    },
  };
}

function describeGoogleEvent(event: GoogleEvent): GoogleSnapshot {
  const properties = (event.extendedProperties as { private?: Record<string, string> } | undefined)
    ?.private;
  const findProperty = (suffix: string): string | undefined =>
    Object.entries(properties ?? {}).find(([key]) => key.endsWith(suffix))?.[1];
  return {
    kind: 'event',
    remoteId: event.id ?? null,
    etag: String(event.etag),
    isDeleted: event.status === 'cancelled',
    tag: '',
    fields: {
      title: event.summary ?? '',
      notes: String(event.description ?? ''),
      date: new Date(event.start?.dateTime ?? 0).toISOString(),
      completed: false,
      priority: Number(findProperty('_p') ?? 0),
      groupId: findProperty('_g') ?? null,
    },
  };
}

/** Reads the fake Google's own data, deleted items included, without the server's conversions. */
export async function listGoogleItems(user: GoogleUser): Promise<GoogleSnapshot[]> {
  const { data } = await user.control.get<{
    calendars: GoogleCalendar[];
    taskLists: GoogleTaskList[];
  }>('');
  return [
    ...data.calendars.flatMap(({ events }) => events ?? []).map(describeGoogleEvent),
    ...data.taskLists.flatMap(({ tasks }) => tasks ?? []).map(describeGoogleTask),
  ].sort((first, second) => first.fields.title.localeCompare(second.fields.title));
}
