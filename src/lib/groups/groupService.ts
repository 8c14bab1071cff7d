import { type GroupSummary, summarizeGroup } from '@/lib/agenda';
import type { Transaction } from '@/lib/database/database';
import { findGroupRow, listGroups, saveGroupRow } from '@/lib/database/groupRepository';
import { listAllGroupMembers, listGroupItems } from '@/lib/database/itemQueries';
import type { GroupRow } from '@/lib/database/schema';
import type { CommitEdit } from '@/lib/items/editor';
import type { Group, Instant } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';
import { ValidationError } from '@/lib/planner/ValidationError';
import type { SyncEngine } from '@/lib/sync/engine';
import { getNextUnusedColor } from '@/lib/theme/palette';

import { getGroupNameError } from './names';

export type SummarizedGroup = GroupSummary & { group: Group };

function parseName(name: string, groups: Group[], ownId?: string): string {
  const error = getGroupNameError(name, groups, ownId);
  if (error) throw new ValidationError(error);
  return name.trim();
}

export function createGroupService(
  context: PlannerContext,
  sync: SyncEngine,
  commitEdit: CommitEdit,
) {
  const { database, clock, createId } = context;

  function saveChanges(
    transaction: Transaction,
    row: GroupRow,
    changes: Partial<GroupRow>,
  ): Promise<void> {
    // The server keeps the later version, so an edit must be later even if the clock is behind.
    const updatedAt = Math.max(clock.getNow(), row.updatedAt + 1);
    return saveGroupRow(transaction, { ...row, ...changes, updatedAt });
  }

  async function create({ name, color }: { name: string; color?: string }): Promise<Group> {
    const created = await database.write(async (transaction) => {
      const groups = await listGroups(transaction);
      const group: Group = {
        id: createId(),
        name: parseName(name, groups),
        color: color ?? getNextUnusedColor(groups.map((other) => other.color)),
        createdAt: clock.getNow(),
        archived: false,
      };
      await saveGroupRow(transaction, {
        ...group,
        deleted: false,
        updatedAt: group.createdAt,
        backedUpAt: null,
      });
      return group;
    });
    void sync.syncGroups();
    return created;
  }

  async function update(
    id: string,
    changes: Partial<Pick<Group, 'name' | 'color' | 'archived'>>,
  ): Promise<void> {
    await database.write(async (transaction) => {
      const row = await findGroupRow(transaction, id);
      if (!row || row.deleted) throw new ValidationError('This group was deleted.');
      const { name = row.name, color = row.color, archived = row.archived } = changes;
      const groups = await listGroups(transaction);
      await saveChanges(transaction, row, { name: parseName(name, groups, id), color, archived });
    });
    void sync.syncGroups();
  }

  /** Ungroups the group's items, here and in Google, and deletes none of them. */
  async function deleteGroup(id: string): Promise<void> {
    await commitEdit(async ({ transaction, updateItems }) => {
      const row = await findGroupRow(transaction, id);
      if (!row || row.deleted) return;
      const members = await listAllGroupMembers(transaction, id);
      await updateItems(members.map((base) => ({ base, changes: { groupId: null } })));
      await saveChanges(transaction, row, { deleted: true });
    });
    void sync.syncGroups();
  }

  function listSummaries(now: Instant, timeZone: string): Promise<SummarizedGroup[]> {
    return database.read(async (reader) => {
      const groups = await listGroups(reader);
      const items = await listGroupItems(
        reader,
        groups.map((group) => group.id),
      );
      return groups.map((group) => {
        const members = items.filter((item) => item.groupId === group.id);
        return { group, ...summarizeGroup(members, now, timeZone) };
      });
    });
  }

  return {
    create,
    update,
    delete: deleteGroup,
    list: () => database.read(listGroups),
    listItems: (groupId: string) => database.read((reader) => listGroupItems(reader, [groupId])),
    listSummaries,
  };
}
