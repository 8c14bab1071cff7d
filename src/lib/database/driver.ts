export type SqlValue = string | number | null;

/** One connection to a migrated SQLite database. */
export type SqlDriver = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
};
