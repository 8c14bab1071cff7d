import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { RemoteItem, Schemas } from '@/lib/api/types';
import type { Draft } from '@/lib/drafts/types';
import type { ActivityEntry, ItemChanges, PendingEdit } from '@/lib/items/types';
import type { Account, Item, Settings, Source } from '@/lib/model';

function boolean(name: string) {
  return integer(name, { mode: 'boolean' }).notNull();
}

function json<Value>(name: string) {
  return text(name, { mode: 'json' }).$type<Value>();
}

export const accounts = sqliteTable('accounts', {
  id: text('id').primaryKey(),
  email: text('email').notNull(),
  label: text('label').notNull(),
  color: text('color').notNull(),
  status: text('status').$type<Account['status']>().notNull(),
  addedAt: integer('added_at').notNull(),
  lastSyncedAt: integer('last_synced_at'),
});

export const sources = sqliteTable('sources', {
  id: text('id').primaryKey(),
  accountId: text('account_id').notNull(),
  kind: text('kind').$type<Source['kind']>().notNull(),
  remoteId: text('remote_id').notNull(),
  title: text('title').notNull(),
  visible: boolean('visible'),
  isWritable: boolean('is_writable'),
  isDefault: boolean('is_default'),
  isOwned: boolean('is_owned'),
  lastSyncedAt: integer('last_synced_at'),
  syncToken: text('sync_token'),
  /** Counts full listings. An item with a lower number was in no page of the latest one. */
  listingNumber: integer('listing_number').notNull().default(0),
  listedRange: json<Schemas['DateRange']>('listed_range'),
});

/** Events and tasks. `remote` and `pending` hold the item; see `buildItemRow` for the rest. */
export const items = sqliteTable(
  'items',
  {
    id: text('id').primaryKey(),
    sourceId: text('source_id').notNull(),
    kind: text('kind').$type<Item['kind']>().notNull(),
    remoteId: text('remote_id'),
    focusDate: text('focus_date'),
    listingNumber: integer('listing_number').notNull(),
    /** Such a row remains only while it has pending operations. */
    isDeletedRemotely: boolean('is_deleted_remotely'),

    isBeingDeleted: boolean('is_being_deleted'),
    isDeclined: boolean('is_declined'),
    isAllDay: boolean('is_all_day'),
    isLong: boolean('is_long'),
    isCompleted: boolean('is_completed'),
    /** A plain date is stored as its midnight in UTC. A task's due date is its start. */
    startAt: integer('start_at'),
    endAt: integer('end_at'),
    completedAt: integer('completed_at'),
    groupId: text('group_id'),
    /** A subtask's parent, or the task that a time block is for. */
    relatedTaskRemoteId: text('related_task_remote_id'),
    title: text('title').notNull(),
    searchText: text('search_text').notNull(),

    pending: json<PendingEdit>('pending'),
    remote: json<RemoteItem>('remote'),
  },
  (table) => [
    uniqueIndex('items_by_remote_id').on(table.sourceId, table.remoteId),
    index('items_by_end').on(table.isLong, table.endAt),
    index('items_by_due').on(table.kind, table.isCompleted, table.startAt),
    index('items_by_completion').on(table.completedAt),
    index('items_by_focus').on(table.focusDate),
    index('items_by_group').on(table.groupId),
    index('items_by_related_task').on(table.relatedTaskRemoteId),
  ],
);

/** The queue of edits for Google. Conflicted and rejected ones stay until the user acts on them. */
export const operations = sqliteTable(
  'operations',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    accountId: text('account_id').notNull(),
    sourceId: text('source_id').notNull(),
    itemId: text('item_id').notNull(),
    kind: text('kind').$type<Item['kind']>().notNull(),
    type: text('type').$type<Schemas['OperationType']>().notNull(),
    status: text('status').$type<ActivityEntry['status']>().notNull(),
    reason: text('reason').$type<Schemas['RejectionReason']>(),
    createdAt: integer('created_at').notNull(),
    /** A task whose earlier operations go first: a subtask's parent, or a time block's task. */
    prerequisiteTaskId: text('prerequisite_task_id'),
    changes: json<ItemChanges>('changes').notNull(),
    /** The version that the user edited. Null on a create. */
    base: json<Item>('base'),
    /** Stored before the first attempt and sent unchanged by every later one. */
    request: json<Schemas['Operation']>('request'),
  },
  (table) => [index('operations_by_item').on(table.itemId)],
);

export const groups = sqliteTable('groups', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  color: text('color').notNull(),
  createdAt: integer('created_at').notNull(),
  archived: boolean('archived'),
  deleted: boolean('deleted'),
  updatedAt: integer('updated_at').notNull(),
  /** The `updatedAt` that the server last acknowledged, or null before the first backup. */
  backedUpAt: integer('backed_up_at'),
});

/** Holds one row at most. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  values: json<Partial<Settings>>('values').notNull(),
});

/** Holds one row at most. */
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  draft: json<Draft>('draft').notNull(),
});

export type SourceRow = typeof sources.$inferSelect;
export type ItemRow = typeof items.$inferSelect;
export type OperationRow = typeof operations.$inferSelect;
export type GroupRow = typeof groups.$inferSelect;
