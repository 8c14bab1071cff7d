import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver } from './driver';

export const MAX_STATEMENT_COUNT = 64;

/** Finalizing a failed statement fails too, with a message that would hide the cause. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/**
 * Keeps the most recently used statements prepared, which saves SQLite's compilation and two
 * native calls for each use. Calls must not overlap, which the database's queue ensures.
 */
export function createCachingDriver(connection: Pick<SQLiteDatabase, 'prepareAsync'>): SqlDriver {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const statements = new Map<string, SQLiteStatement>();

  async function keepStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    statements.set(sql, statement);
    const [oldest] = statements;
    if (!oldest || statements.size <= MAX_STATEMENT_COUNT) return;
    statements.delete(oldest[0]);
    await finalizeStatement(oldest[1]);
  }

  return {
    async execute(sql, parameters) {
      const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
      statements.delete(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        await keepStatement(sql, statement);
        return rows;
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },
  };
}
