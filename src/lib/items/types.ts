import type { Schemas } from '@/lib/api/types';
import type { EventTime, Instant, Item, PlainDate, Priority, Reply } from '@/lib/model';

/** The fields that an edit sets. An absent field stays as it is. */
export type ItemChanges = Partial<{
  title: string;
  notes: string;
  location: string;
  time: EventTime;
  due: PlainDate | null;
  completed: boolean;
  reply: Reply;
  groupId: string | null;
  priority: Priority;
}>;

export type NewItem = {
  /** Creating an item with the same `id` again has no effect. */
  id?: string;
  sourceId: string;
  title: string;
  notes?: string;
  groupId?: string | null;
  priority?: Priority;
} & (
  { kind: 'event'; time: EventTime; location?: string } | { kind: 'task'; due: PlainDate | null }
);

/** Applies the inverse edit. */
export type Undo = () => Promise<void>;

/** The combined effect of an item's pending operations. */
export type PendingEdit = {
  type: Schemas['OperationType'];
  changes: ItemChanges;
  /** The etag of the remote version that the first pending operation was made on. */
  etag: string | null;
  editedAt: Instant;
  linkedTaskId: string | null;
};

/** An operation as "Sync activity" shows it. */
export type ActivityEntry = {
  id: string;
  status: 'pending' | 'conflicted' | 'rejected';
  type: Schemas['OperationType'];
  kind: Item['kind'];
  accountId: string;
  itemId: string;
  title: string;
  changes: ItemChanges;
  reason: Schemas['RejectionReason'] | null;
  createdAt: Instant;
  /** The edit of an item that is gone can be saved as a new item, but not restored. */
  isItemGone: boolean;
};
