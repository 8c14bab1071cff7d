import type { components } from '@/lib/api/schema';

import type { EventTime, Instant, PlainDate } from './time';

export type Priority = 0 | 1 | 2 | 3;
export type Guest = components['schemas']['Guest'];
export type Reply = components['schemas']['Reply'];
export type ReadOnlyReason = components['schemas']['ReadOnlyReason'];

/** An item is the last remote version with its pending operations applied. */
type ItemBase = {
  id: string;
  sourceId: string;
  accountId: string;
  remoteId: string | null;
  etag: string | null;
  title: string;
  notes: string;
  webUrl: string;
  groupId: string | null;
  priority: Priority;
  focusDate: PlainDate | null;
  pendingOp: 'none' | 'create' | 'update' | 'delete';
  updatedAt: Instant;
};

export type CalendarEvent = ItemBase & {
  kind: 'event';
  time: EventTime;
  location: string;
  conferenceUrl: string;
  iCalUID: string;
  seriesId: string | null;
  originalStart: string | null;
  /** Marked "free" in Google, so it overlaps nothing. */
  isFree: boolean;
  /** Google withholds the details. */
  isWithheld: boolean;
  /** `Source.isOwned` of its calendar. */
  isOwnCopy: boolean;
  guests: Guest[];
  /** The user's reply, or null when the user is not a guest. */
  reply: Reply | null;
  readOnlyReason: ReadOnlyReason | null;
  /** The `Task.id` that this event is a time block for. */
  linkedTaskId: string | null;
};

export type Task = ItemBase & {
  kind: 'task';
  due: PlainDate | null;
  completed: boolean;
  completedAt: Instant | null;
  parentTitle: string | null;
  /** Assigned from a document or chat: it has no notes, and deleting it deletes the original. */
  isAssigned: boolean;
};

export type Item = CalendarEvent | Task;
