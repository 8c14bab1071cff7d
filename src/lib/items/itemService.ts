import { deleteOpenDraft, findOpenDraft } from '@/lib/database/draftRepository';
import * as queries from '@/lib/database/itemQueries';
import { findItemState, setFocus } from '@/lib/database/itemRepository';
import { updateSettings } from '@/lib/database/settingsRepository';
import type { CalendarEvent, DateRange, EventTime, Item, PlainDate, Task } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';

import type { CommitEdit, Editor } from './editor';
import type { ItemChanges, NewItem, Undo } from './types';
import {
  addTimeBlocks,
  applyChanges,
  applyCompletion,
  type InverseEdit,
  type TimeBlock,
} from './undoableEdits';

export function createItemService(context: PlannerContext, commitEdit: CommitEdit) {
  const { database, clock, createId } = context;

  function create({ id = createId(), sourceId, kind, ...fields }: NewItem): Promise<string> {
    return commitEdit(async ({ transaction, createItem }) => {
      if (await findItemState(transaction, id)) return id;
      const changes = Object.fromEntries(
        Object.entries(fields).filter(([, value]) => value !== undefined),
      );
      await createItem({ id, sourceId, kind }, changes);
      await updateSettings(
        transaction,
        kind === 'event' ? { lastCalendarId: sourceId } : { lastTaskListId: sourceId },
      );
      if ((await findOpenDraft(transaction))?.id === id) await deleteOpenDraft(transaction);
      return id;
    });
  }

  async function commitWithUndo(edit: (editor: Editor) => Promise<InverseEdit>): Promise<Undo> {
    const inverseEdit = await commitEdit(edit);
    return () => commitEdit(inverseEdit);
  }

  function updateWithUndo(bases: readonly Item[], changes: ItemChanges): Promise<Undo> {
    return commitWithUndo((editor) => applyChanges(editor, bases, changes, clock.getTimezone()));
  }

  /** `base` is the item as it was when its form opened. */
  async function update(base: Item, changes: ItemChanges): Promise<void> {
    await updateWithUndo([base], changes);
  }

  /** Adds `blocks` and moves `movedTasks` to `due` in one transaction, as does its Undo. */
  function savePlan(
    blocks: readonly TimeBlock[],
    movedTasks: readonly Task[],
    due: PlainDate,
  ): Promise<Undo> {
    return commitWithUndo(async (editor) => {
      const removeBlocks = await addTimeBlocks(editor, blocks, createId);
      const restoreDueDates = await applyChanges(editor, movedTasks, { due }, clock.getTimezone());
      return async (undoEditor) => {
        await removeBlocks(undoEditor);
        await restoreDueDates(undoEditor);
      };
    });
  }

  return {
    create,
    update,
    delete: (item: Item) => commitEdit(({ deleteItem }) => deleteItem(item)),
    setCompleted: (task: Task, completed: boolean) =>
      commitWithUndo((editor) => applyCompletion(editor, task, completed)),
    setGroup: (items: readonly Item[], groupId: string | null) =>
      updateWithUndo(items, { groupId }),
    moveTasks: (tasks: readonly Task[], due: PlainDate | null) => updateWithUndo(tasks, { due }),
    moveEvent: (event: CalendarEvent, time: EventTime) => updateWithUndo([event], { time }),
    setFocus: (itemId: string | null, date: PlainDate) =>
      database.write((transaction) => setFocus(transaction, itemId, date)),
    createTimeBlocks: (blocks: readonly TimeBlock[]) =>
      commitWithUndo((editor) => addTimeBlocks(editor, blocks, createId)),
    savePlan,

    get: (id: string) => database.read((reader) => queries.findItem(reader, id)),
    listSubtasks: (task: Task) => database.read((reader) => queries.listSubtasks(reader, task)),
    listInRange: (range: DateRange, timeZone: string) =>
      database.read((reader) => queries.listItemsInRange(reader, range, timeZone)),
    listCarriedOver: (today: PlainDate) =>
      database.read((reader) => queries.listCarriedOverTasks(reader, today)),
    listOlderOverdue: (today: PlainDate, accountId?: string | null) =>
      database.read((reader) => queries.listOlderOverdueTasks(reader, today, accountId)),
    listUndated: (accountId?: string | null) =>
      database.read((reader) => queries.listUndatedTasks(reader, accountId)),
    countBacklog: (today: PlainDate, accountId?: string | null) =>
      database.read((reader) => queries.countBacklog(reader, today, accountId)),
    search: (query: queries.SearchQuery) =>
      database.read((reader) => queries.searchItems(reader, query, clock.getNow())),
  };
}
