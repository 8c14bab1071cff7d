/** Keeps a statement within SQLite's parameter limit, and the UI responsive between statements. */
const ROWS_PER_STATEMENT = 200;

export function splitIntoChunks<Value>(
  values: readonly Value[],
  chunkSize = ROWS_PER_STATEMENT,
): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
