import { listActivityEntries } from '@/lib/database/operationRepository';
import type { PlannerContext } from '@/lib/planner/context';

/** Tells subscribers about operations that a commit has just marked conflicted or rejected. */
export async function reportFailedEdits(
  { database, failedEdits }: PlannerContext,
  operationIds: string[],
): Promise<void> {
  if (operationIds.length === 0) return;
  const entries = await database.read((reader) => listActivityEntries(reader, operationIds));
  entries.forEach(failedEdits.emit);
}
