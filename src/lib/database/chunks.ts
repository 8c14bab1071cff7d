/** Keeps a statement within SQLite's parameter limit, and the UI responsive between statements. */
const ROWS_PER_STATEMENT = 200;

/** Runs `select` for each chunk of `keys`, and joins the results. */
export async function selectInChunks<Row>(
  keys: readonly string[],
  select: (chunk: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitIntoChunks(keys)) rows.push(...(await select(chunk)));
  return rows;
}

export function splitIntoChunks<Value>(
  values: readonly Value[],
  chunkSize = ROWS_PER_STATEMENT,
): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
