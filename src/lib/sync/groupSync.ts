import type { Schemas } from '@/lib/api/types';
import { listAccounts } from '@/lib/database/accountRepository';
import type { Transaction } from '@/lib/database/database';
import { listGroupRows, saveGroupRow } from '@/lib/database/groupRepository';
import type { GroupRow } from '@/lib/database/schema';
import { createUniqueName } from '@/lib/groups/names';
import type { PlannerContext } from '@/lib/planner/context';

const MAX_GROUPS_PER_REQUEST = 100;

/** The `backedUpAt` of a group that the server ignored. Unlike null, it delays no operation. */
const IGNORED_BACKUP_TIME = 0;

function hasUnsavedChanges(row: GroupRow): boolean {
  return row.updatedAt !== row.backedUpAt;
}

function serializeGroup({
  backedUpAt,
  createdAt,
  updatedAt,
  ...fields
}: GroupRow): Schemas['Group'] {
  return {
    ...fields,
    createdAt: new Date(createdAt).toISOString(),
    updatedAt: new Date(updatedAt).toISOString(),
  };
}

function parseGroup(group: Schemas['Group']): GroupRow {
  const updatedAt = Date.parse(group.updatedAt);
  return { ...group, createdAt: Date.parse(group.createdAt), updatedAt, backedUpAt: updatedAt };
}

/** Returns the row to store, or null to keep `local`. A deletion wins, then the later edit. */
function mergeGroup(local: GroupRow | undefined, remote: GroupRow): GroupRow | null {
  if (!local || (remote.deleted && !local.deleted)) return remote;
  if (remote.updatedAt <= local.updatedAt) return null;
  const isDeletionOverruled = local.deleted && !remote.deleted;
  return isDeletionOverruled ? { ...local, updatedAt: remote.updatedAt + 1 } : remote;
}

async function storeGroups(
  transaction: Transaction,
  sent: GroupRow[],
  received: Schemas['Group'][],
): Promise<void> {
  // A response can arrive after the user has signed out.
  if ((await listAccounts(transaction)).length === 0) return;

  const rows = new Map((await listGroupRows(transaction)).map((row) => [row.id, row]));
  for (const { id, updatedAt } of sent) {
    const row = rows.get(id);
    if (!row) continue;
    // The server omits and ignores a group of a signed-out account, so the next sync sends it again.
    const isSaved = received.some((group) => group.id === id);
    const acknowledged = { ...row, backedUpAt: isSaved ? updatedAt : IGNORED_BACKUP_TIME };
    rows.set(id, acknowledged);
    await saveGroupRow(transaction, acknowledged);
  }

  const merged = received.flatMap(
    (group) => mergeGroup(rows.get(group.id), parseGroup(group)) ?? [],
  );
  merged.forEach((row) => rows.delete(row.id));
  const takenNames = [...rows.values()].filter((row) => !row.deleted).map((row) => row.name);
  for (const row of merged.sort((first, second) => first.createdAt - second.createdAt)) {
    // The number stays on this phone: sending it would make two phones rename each other's group.
    const name = row.deleted ? row.name : createUniqueName(row.name, takenNames);
    if (!row.deleted) takenNames.push(name);
    await saveGroupRow(transaction, { ...row, name });
  }
}

/** Backs up changed groups and stores the server's. Returns whether any group was sent. */
export async function exchangeGroups({ database, api }: PlannerContext): Promise<boolean> {
  /** The `updatedAt` of each sent group, so that a version is sent once in a run. */
  const sentVersions = new Map<string, number>();

  async function listUnsavedGroups(): Promise<GroupRow[]> {
    const { accounts, rows } = await database.read(async (reader) => ({
      accounts: await listAccounts(reader),
      rows: await listGroupRows(reader),
    }));
    return accounts.length === 0
      ? []
      : rows
          .filter((row) => hasUnsavedChanges(row) && sentVersions.get(row.id) !== row.updatedAt)
          .slice(0, MAX_GROUPS_PER_REQUEST);
  }

  let unsaved = await listUnsavedGroups();
  do {
    const sent = unsaved;
    sent.forEach((row) => sentVersions.set(row.id, row.updatedAt));
    const { groups } = await (sent.length > 0
      ? api.saveGroups({ groups: sent.map(serializeGroup) })
      : api.listGroups());
    await database.write((transaction) => storeGroups(transaction, sent, groups));
    unsaved = await listUnsavedGroups();
  } while (unsaved.length > 0);
  return sentVersions.size > 0;
}
