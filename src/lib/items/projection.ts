import { millisecondsInDay } from 'date-fns/constants';

import type { Schemas } from '@/lib/api/types';
import type { ItemRow, OperationRow } from '@/lib/database/schema';
import type {
  CalendarEvent,
  Instant,
  Interval,
  Item,
  PlainDate,
  Priority,
  Task,
} from '@/lib/model';
import { toNoteText } from '@/lib/notes';

import { foldSearchText } from './searchText';
import type { PendingEdit } from './types';
import { parseEventTime } from './wireFormat';

/** A range query looks this far past its end for events that are not marked `isLong`. */
export const MAX_SHORT_EVENT_MS = millisecondsInDay;

/** What is known about an item. Every other column of its row is derived from this. */
export type ItemState = Pick<
  ItemRow,
  | 'id'
  | 'sourceId'
  | 'kind'
  | 'remoteId'
  | 'focusDate'
  | 'listingNumber'
  | 'isDeletedRemotely'
  | 'pending'
  | 'remote'
>;

type ItemContent<Kind extends Item> = Omit<Kind, 'accountId' | 'isOwnCopy' | 'parentTitle'>;

export function toUtcMidnight(date: PlainDate): Instant {
  return Date.parse(date);
}

/** `pendingOperations` are those of one item, oldest first. */
export function combineOperations(pendingOperations: OperationRow[]): PendingEdit | null {
  const first = pendingOperations[0];
  const last = pendingOperations.at(-1);
  if (!first || !last) return null;
  return {
    type: last.type === 'delete' ? 'delete' : first.type,
    changes: Object.assign({}, ...pendingOperations.map((operation) => operation.changes)),
    etag: first.base?.etag ?? null,
    editedAt: last.createdAt,
    linkedTaskId: first.kind === 'event' ? first.prerequisiteTaskId : null,
  };
}

function projectCommonFields({ id, sourceId, remoteId, focusDate, remote, pending }: ItemState) {
  return {
    id,
    sourceId,
    remoteId,
    focusDate,
    // A newer remote version that pending edits cover has not been seen, so its etag is not used.
    etag: pending ? pending.etag : (remote?.etag ?? null),
    title: remote?.title ?? '',
    notes: remote?.notes ?? '',
    webUrl: remote?.webUrl ?? '',
    groupId: remote?.groupId ?? null,
    priority: (remote?.priority ?? 0) as Priority,
    pendingOp: pending?.type ?? ('none' as const),
    updatedAt: pending?.editedAt ?? Date.parse(remote?.updatedAt ?? ''),
  };
}

function projectEvent(state: ItemState): ItemContent<CalendarEvent> {
  const remote = state.remote as Schemas['RemoteEvent'] | null;
  const changes = state.pending?.changes;
  const time = changes?.time ?? (remote && parseEventTime(remote.time));
  if (!time) throw new Error(`Event ${state.id} has neither a remote nor a pending time`);
  const pendingReply = changes?.reply;
  return {
    ...projectCommonFields(state),
    kind: 'event',
    location: remote?.location ?? '',
    conferenceUrl: remote?.conferenceUrl ?? '',
    iCalUID: remote?.iCalUID ?? state.id,
    seriesId: remote?.seriesId ?? null,
    originalStart: remote?.originalStart ?? null,
    isFree: remote?.isFree ?? false,
    isWithheld: remote?.isWithheld ?? false,
    guests: (remote?.guests ?? []).map((guest) =>
      guest.isSelf && pendingReply ? { ...guest, reply: pendingReply } : guest,
    ),
    reply: remote?.reply ?? null,
    readOnlyReason: remote?.readOnlyReason ?? null,
    linkedTaskId: state.pending?.linkedTaskId ?? null,
    ...changes,
    time,
  };
}

function projectTask(state: ItemState): ItemContent<Task> {
  const remote = state.remote as Schemas['RemoteTask'] | null;
  const { pending } = state;
  const completed = pending?.changes.completed ?? remote?.completed ?? false;
  const remoteCompletedAt = remote?.completedAt ? Date.parse(remote.completedAt) : null;
  return {
    ...projectCommonFields(state),
    kind: 'task',
    due: remote?.due ?? null,
    isAssigned: remote?.isAssigned ?? false,
    ...pending?.changes,
    completed,
    completedAt: completed ? (remoteCompletedAt ?? pending?.editedAt ?? null) : null,
  };
}

/** Returns the last remote version with the pending edits on top. */
export function projectItem(state: ItemState): ItemContent<CalendarEvent> | ItemContent<Task> {
  return state.kind === 'event' ? projectEvent(state) : projectTask(state);
}

function getStoredInterval({ time }: Pick<CalendarEvent, 'time'>): Interval {
  return time.allDay
    ? { start: toUtcMidnight(time.startDate), end: toUtcMidnight(time.endDate) }
    : time;
}

function buildEventColumns(event: ItemContent<CalendarEvent>, state: ItemState) {
  const { start, end } = getStoredInterval(event);
  return {
    isDeclined: event.reply === 'declined',
    isAllDay: event.time.allDay,
    isLong: end - start > MAX_SHORT_EVENT_MS,
    isCompleted: false,
    startAt: start,
    endAt: end,
    completedAt: null,
    relatedTaskRemoteId:
      (state.remote as Schemas['RemoteEvent'] | null)?.linkedTaskRemoteId ?? null,
    searchText: foldSearchText(
      `${event.title}\n${event.location}\n${toNoteText(event.notes, 'event')}`,
    ),
  };
}

function buildTaskColumns(task: ItemContent<Task>, state: ItemState) {
  return {
    isDeclined: false,
    isAllDay: false,
    isLong: false,
    isCompleted: task.completed,
    startAt: task.due === null ? null : toUtcMidnight(task.due),
    endAt: null,
    completedAt: task.completedAt,
    relatedTaskRemoteId: (state.remote as Schemas['RemoteTask'] | null)?.parentRemoteId ?? null,
    searchText: foldSearchText(`${task.title}\n${task.notes}`),
  };
}

/** Adds the columns that queries filter and sort by. */
export function buildItemRow(state: ItemState): ItemRow {
  const item = projectItem(state);
  return {
    ...state,
    title: item.title,
    groupId: item.groupId,
    isBeingDeleted: item.pendingOp === 'delete',
    ...(item.kind === 'event' ? buildEventColumns(item, state) : buildTaskColumns(item, state)),
  };
}
