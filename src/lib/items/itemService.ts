import { deleteOpenDraft, findOpenDraft } from '@/lib/database/draftRepository';
import * as queries from '@/lib/database/itemQueries';
import { findItemState, setFocus } from '@/lib/database/itemRepository';
import { updateSettings } from '@/lib/database/settingsRepository';
import { listSources } from '@/lib/database/sourceRepository';
import type {
  CalendarEvent,
  DateRange,
  EventTime,
  Item,
  PlainDate,
  Task,
  TimedEventTime,
} from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';
import { ValidationError } from '@/lib/planner/ValidationError';

import { invertChanges } from './changes';
import type { CommitEdit, Editor } from './editor';
import { selectTimeBlockCalendar } from './targetSources';
import type { ItemChanges, NewItem, Undo } from './types';

type TimeBlock = { task: Task; time: TimedEventTime };
type InverseEdit = (editor: Editor) => Promise<void>;

/**
 * Google completes a parent's subtasks with it and ignores reopening one while the parent is
 * completed. Returns the tasks whose completion changes with `task`, the parent first.
 */
async function listAffectedTasks(editor: Editor, task: Task, completed: boolean): Promise<Task[]> {
  if (completed) {
    const subtasks = await queries.listSubtasks(editor.transaction, task);
    return [task, ...subtasks.filter((subtask) => !subtask.completed)];
  }
  const parent = await queries.findParentTask(editor.transaction, task);
  return parent?.completed ? [parent, task] : [task];
}

async function applyChanges(
  editor: Editor,
  bases: readonly Item[],
  changes: ItemChanges,
): Promise<InverseEdit> {
  await editor.updateItems(bases.map((base) => ({ base, changes })));
  const inverses = bases.map((base) => ({ id: base.id, changes: invertChanges(base, changes) }));
  return ({ updateCurrentItems }) => updateCurrentItems(inverses);
}

/** A task that moves past its `focusDate` is no longer that day's focus. */
async function applyDueDate(
  editor: Editor,
  tasks: readonly Task[],
  due: PlainDate | null,
): Promise<InverseEdit> {
  const restoreDueDates = await applyChanges(editor, tasks, { due });
  const clearedPins = tasks.flatMap(({ id, focusDate }) =>
    focusDate !== null && due !== null && due > focusDate ? { id, focusDate } : [],
  );
  for (const { focusDate } of clearedPins) await setFocus(editor.transaction, null, focusDate);
  return async (undoEditor) => {
    await restoreDueDates(undoEditor);
    for (const pin of clearedPins) await setFocus(undoEditor.transaction, pin.id, pin.focusDate);
  };
}

async function addTimeBlocks(
  editor: Editor,
  blocks: readonly TimeBlock[],
  createId: () => string,
): Promise<InverseEdit> {
  const sources = await listSources(editor.transaction);
  const blockIds: string[] = [];
  for (const { task, time } of blocks) {
    const calendar = selectTimeBlockCalendar(sources, task.accountId);
    if (!calendar) {
      throw new ValidationError(
        `The account of “${task.title}” has no visible calendar. Turn one on in Settings.`,
      );
    }
    const id = createId();
    await editor.createItem(
      { id, sourceId: calendar.id, kind: 'event' },
      { title: task.title, time },
      task.id,
    );
    blockIds.push(id);
  }
  return async ({ transaction, deleteItem }) => {
    for (const block of await queries.findItems(transaction, blockIds)) await deleteItem(block);
  };
}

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
    return commitWithUndo((editor) => applyChanges(editor, bases, changes));
  }

  async function setCompleted(task: Task, completed: boolean): Promise<Undo> {
    if (task.completed === completed) return async () => undefined;
    const inverses = await commitEdit(async (editor) => {
      const tasks = await listAffectedTasks(editor, task, completed);
      const prerequisiteTaskId = tasks[0]?.id;
      await editor.updateItems(
        tasks.map((base) => ({ base, changes: { completed }, prerequisiteTaskId })),
      );
      return tasks.map(({ id }) => ({
        id,
        changes: { completed: !completed },
        prerequisiteTaskId,
      }));
    });
    return () => commitEdit(({ updateCurrentItems }) => updateCurrentItems(inverses));
  }

  /** Adds `blocks` and moves `movedTasks` to `due` in one transaction, as does its Undo. */
  function savePlan(
    blocks: readonly TimeBlock[],
    movedTasks: readonly Task[],
    due: PlainDate,
  ): Promise<Undo> {
    return commitWithUndo(async (editor) => {
      const removeBlocks = await addTimeBlocks(editor, blocks, createId);
      const restoreDueDates = await applyDueDate(editor, movedTasks, due);
      return async (undoEditor) => {
        await removeBlocks(undoEditor);
        await restoreDueDates(undoEditor);
      };
    });
  }

  return {
    create,
    /** `base` is the item as it was when its form opened. */
    update: (base: Item, changes: ItemChanges) =>
      commitEdit(({ updateItems }) => updateItems([{ base, changes }])),
    delete: (item: Item) => commitEdit(({ deleteItem }) => deleteItem(item)),
    setCompleted,
    setGroup: (items: readonly Item[], groupId: string | null) =>
      updateWithUndo(items, { groupId }),
    moveTasks: (tasks: readonly Task[], due: PlainDate | null) =>
      commitWithUndo((editor) => applyDueDate(editor, tasks, due)),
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
