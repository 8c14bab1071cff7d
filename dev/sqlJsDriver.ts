import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';

import type { SqlDriver } from '@/lib/database/driver';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../src/lib/database/migrations');

export type SqlJsDriver = SqlDriver & { close(): void };

/** Opens an in-memory database with the app's migrations, for tests and tools that run in Node. */
export async function openSqlJsDriver(): Promise<SqlJsDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });

  return {
    async execute(sql, parameters) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => connection.close(),
  };
}
