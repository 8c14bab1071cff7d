import { isAxiosError } from 'axios';

import { addDays, HOUR_MS } from '@/lib/date';
import { selectWritableSources } from '@/lib/items/targetSources';
import type { ItemChanges } from '@/lib/items/types';
import type { Item, Priority, TimedEventTime } from '@/lib/model';

import type { GoogleUser } from '../../e2e/support/fakeGoogle';
import { TIMEZONE, TODAY } from '../../e2e/support/time';
import type { Author, Edit } from './checks';
import type { Phone } from './phone';
import {
  describeChanges,
  describePhoneItem,
  type Fields,
  getKey,
  type GoogleSnapshot,
  listGoogleItems,
  type Snapshot,
} from './snapshot';
import type { ActionOf } from './steps';

const GOOGLE_PATHS = {
  event: '/calendar/v3/calendars/primary/events',
  task: '/tasks/v1/lists/@default/tasks',
};

function toGoogleBody(
  kind: Item['kind'],
  { title, notes, date, completed }: Partial<Fields>,
  tag = '',
): object {
  if (kind === 'event') {
    const end = date && { dateTime: new Date(Date.parse(date) + HOUR_MS).toISOString() };
    return { summary: title, description: notes, start: date && { dateTime: date }, end };
  }
  const status = completed === undefined ? undefined : completed ? 'completed' : 'needsAction';
  return { title, notes: notes && notes + tag, due: date && `${date}T00:00:00.000Z`, status };
}

/** Makes a schedule's edits, on its phones and in Google, and records each one in `edits`. */
export function createEditors(user: GoogleUser, phones: Phone[]) {
  const edits: Edit[] = [];
  const phoneCreatedKeys = new Map<string, Author>();
  const previousItems: Item[][] = [];
  let valueCount = 0;

  function createValues(key = `item${valueCount}`) {
    valueCount += 1;
    const due = addDays(TODAY, valueCount);
    const time: TimedEventTime = {
      allDay: false,
      start: Date.parse(due),
      end: Date.parse(due) + HOUR_MS,
      timezone: TIMEZONE,
    };
    return { key, title: `${key} v${valueCount}`, notes: `notes ${valueCount}`, due, time };
  }

  function createChanges({ kind, fields }: Snapshot, field: keyof Fields): ItemChanges {
    const { title, notes, due, time } = createValues(getKey(fields.title));
    if (field === 'notes') return { notes };
    if (field === 'date') return kind === 'task' ? { due } : { time };
    if (field === 'priority') return { priority: ((fields.priority + 1) % 4) as Priority };
    if (field === 'completed' && kind === 'task') return { completed: !fields.completed };
    return { title };
  }

  function recordWrite(
    author: Author,
    key: string,
    written: Partial<Fields>,
    seen: Partial<Fields>,
  ): void {
    for (const [field, value] of Object.entries(written)) {
      edits.push({ type: 'write', author, key, field: field as keyof Fields, value, seen });
    }
  }

  /**
   * Until the server has recorded a new task's id, it can recognize the task only by its content.
   * Changing that content in the meantime is the documented case that can duplicate a task.
   */
  function canEdit(author: Author, { kind, remoteId, fields }: Snapshot): boolean {
    const creator = phoneCreatedKeys.get(getKey(fields.title)) ?? author;
    return (
      kind === 'event' ||
      creator === author ||
      phones.some(({ network }) => network.recordedTaskIds.has(remoteId ?? ''))
    );
  }

  async function createOnPhone(
    { planner }: Phone,
    { phoneIndex, kind }: ActionOf<'createOnPhone'>,
  ): Promise<void> {
    const { key, title, notes, due, time } = createValues();
    const sourceId = selectWritableSources(await planner.accounts.listSources(), kind)[0]?.id ?? '';
    const changes = kind === 'task' ? { title, notes, due } : { title, notes, time };
    await planner.items.create(
      kind === 'task'
        ? { kind, sourceId, title, notes, due }
        : { kind, sourceId, title, notes, time },
    );
    phoneCreatedKeys.set(key, phoneIndex);
    recordWrite(phoneIndex, key, describeChanges(changes), {});
  }

  async function editOnPhone(phone: Phone, action: ActionOf<'editOnPhone'>): Promise<void> {
    const { phoneIndex, itemIndex, field, hasOldBase } = action;
    const currentItems = await phone.listItems();
    const items = (hasOldBase && previousItems[phoneIndex]) || currentItems;
    previousItems[phoneIndex] = currentItems;
    const base = items[itemIndex % items.length];
    const seen = base && describePhoneItem(base);
    if (!base || !seen || !canEdit(phoneIndex, seen)) return;

    const changes =
      field === 'groupId'
        ? { groupId: (await phone.planner.groups.create({ name: createValues().title })).id }
        : createChanges(seen, field);
    await phone.planner.items.update(base, changes);
    recordWrite(phoneIndex, getKey(base.title), describeChanges(changes), seen.fields);
  }

  async function deleteOnPhone(
    phone: Phone,
    { phoneIndex, itemIndex }: ActionOf<'deleteOnPhone'>,
  ): Promise<void> {
    const items = await phone.listItems();
    const item = items[itemIndex % items.length];
    if (!item) return;
    await phone.planner.items.delete(item);
    edits.push({
      type: 'delete',
      author: phoneIndex,
      key: getKey(item.title),
      seen: describePhoneItem(item).fields,
    });
  }

  async function restoreEdit(
    { planner }: Phone,
    { phoneIndex }: ActionOf<'restoreEdit'>,
  ): Promise<void> {
    const entries = await planner.activity.list();
    const entry = entries.find(
      ({ status, type, isItemGone }) => status !== 'pending' && type === 'update' && !isItemGone,
    );
    const item = entry && (await planner.items.get(entry.itemId));
    if (!entry || !item) return;
    await planner.activity.restore(entry.id);
    recordWrite(
      phoneIndex,
      getKey(item.title),
      describeChanges(entry.changes),
      describePhoneItem(item).fields,
    );
  }

  async function createInGoogle(kind: Item['kind']): Promise<void> {
    const { key, title, notes, due, time } = createValues();
    const fields = describeChanges(
      kind === 'task' ? { title, notes, due } : { title, notes, time },
    );
    await user.api.post(GOOGLE_PATHS[kind], toGoogleBody(kind, fields));
    recordWrite('google', key, fields, {});
  }

  async function pickGoogleItem(itemIndex: number): Promise<GoogleSnapshot | undefined> {
    const items = (await listGoogleItems(user)).filter((item) => !item.isDeleted);
    return items[itemIndex % items.length];
  }

  /** Returns false when a phone changed the item first, since the author then saw another version. */
  async function writeInGoogle(
    { kind, remoteId, etag }: GoogleSnapshot,
    method: string,
    data?: object,
  ): Promise<boolean> {
    try {
      const url = `${GOOGLE_PATHS[kind]}/${remoteId}`;
      const response = await user.api.request({ url, method, data, headers: { 'If-Match': etag } });
      // Google answers 200 to a patch of a deleted item.
      return !response.data?.deleted && response.data?.status !== 'cancelled';
    } catch (error) {
      if (isAxiosError(error) && [404, 410, 412].includes(error.status ?? 0)) return false;
      throw error;
    }
  }

  async function editInGoogle({ itemIndex, field }: ActionOf<'editInGoogle'>): Promise<void> {
    const item = await pickGoogleItem(itemIndex);
    if (!item || !canEdit('google', item)) return;
    const written = describeChanges(createChanges(item, field));
    if (await writeInGoogle(item, 'PATCH', toGoogleBody(item.kind, written, item.tag))) {
      recordWrite('google', getKey(item.fields.title), written, item.fields);
    }
  }

  async function deleteInGoogle({ itemIndex }: ActionOf<'deleteInGoogle'>): Promise<void> {
    const item = await pickGoogleItem(itemIndex);
    if (item && (await writeInGoogle(item, 'DELETE'))) {
      edits.push({
        type: 'delete',
        author: 'google',
        key: getKey(item.fields.title),
        seen: item.fields,
      });
    }
  }

  return {
    edits,
    createOnPhone,
    editOnPhone,
    deleteOnPhone,
    restoreEdit,
    createInGoogle,
    editInGoogle,
    deleteInGoogle,
  };
}
