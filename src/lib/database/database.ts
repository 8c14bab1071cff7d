import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createEmitter } from '@/lib/concurrency/emitter';
import { createTaskQueue } from '@/lib/concurrency/taskQueue';

import type { SqlDriver } from './driver';

/** A kind of data that a commit can change and a query can depend on. */
export type Topic =
  'items' | 'accounts' | 'sources' | 'groups' | 'settings' | 'draft' | 'operations';

export type Reader = Pick<SqliteRemoteDatabase, 'select'>;

export type Transaction = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'update' | 'delete'> & {
  /** Names the topics that subscribers are told about after the commit. */
  markChanged(...topics: Topic[]): void;
};

export type Database = ReturnType<typeof createDatabase>;

export function createOrm(driver: SqlDriver): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await driver.execute(sql, parameters);
    // For `get`, Drizzle expects the row itself, and undefined when there is none.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
}

/**
 * Statements on one connection join whichever transaction is open, so every read and write waits
 * in one queue. A callback must not call `read` or `write` itself.
 */
export function createDatabase(driver: SqlDriver) {
  const orm = createOrm(driver);
  const enqueue = createTaskQueue();
  const commits = createEmitter<ReadonlySet<Topic>>();

  function read<Result>(query: (reader: Reader) => Promise<Result>): Promise<Result> {
    return enqueue(() => query(orm));
  }

  function write<Result>(change: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      const changedTopics = new Set<Topic>();
      const markChanged = (...topics: Topic[]): void =>
        topics.forEach((topic) => changedTopics.add(topic));
      const result = await orm.transaction((transaction) =>
        change(Object.assign(transaction, { markChanged })),
      );
      if (changedTopics.size > 0) commits.emit(changedTopics);
      return result;
    });
  }

  return { read, write, subscribeToCommits: commits.subscribe };
}
