import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs, { type Statement } from 'sql.js';

import type { SqlDriver } from '@/lib/database/driver';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../src/lib/database/migrations');

export type SqlJsDriver = SqlDriver & { close(): void };

/** Opens an in-memory database with the app's migrations, for tests and tools that run in Node. */
export async function openSqlJsDriver(): Promise<SqlJsDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });

  // Compiling a statement takes sql.js longer than running it.
  const statements = new Map<string, Statement>();

  return {
    async execute(sql, parameters) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      try {
        statement.bind(parameters);
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.reset();
      }
    },
    close: () => connection.close(),
  };
}
