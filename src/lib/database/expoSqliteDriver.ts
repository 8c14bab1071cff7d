import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createCachingDriver } from './cachingDriver';
import { createOrm } from './database';
import type { SqlDriver } from './driver';
import migrations from './migrations/migrations';

const DATABASE_NAME = 'daybraid.db';

/** Kept when migrating fails too, because expo-sqlite deletes no database that is still open. */
let openConnection: SQLiteDatabase | null = null;

/** Opens and migrates the phone's database. Only async calls are used, which never block the UI. */
export async function openExpoSqliteDriver(): Promise<SqlDriver> {
  openConnection ??= await openDatabaseAsync(DATABASE_NAME);
  const connection = openConnection;
  // secure_delete overwrites deleted rows, so that signing out leaves no content in the file.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');

  const driver = createCachingDriver(connection);

  // The migrator is typed for Drizzle's synchronous driver, but works on any SQLite dialect.
  await migrate(createOrm(driver) as unknown as ExpoSQLiteDatabase, migrations);
  return driver;
}

export async function deleteExpoSqliteDatabase(): Promise<void> {
  const connection = openConnection;
  openConnection = null;
  await connection?.closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
}
