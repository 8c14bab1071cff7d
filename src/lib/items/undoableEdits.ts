import { findItems, findParentTask, listSubtasks } from '@/lib/database/itemQueries';
import { setFocus } from '@/lib/database/itemRepository';
import { listSources } from '@/lib/database/sourceRepository';
import { getEventDateRange } from '@/lib/date';
import type { Item, PlainDate, Task, TimedEventTime } from '@/lib/model';
import { ValidationError } from '@/lib/planner/ValidationError';

import { invertChanges } from './changes';
import type { Editor } from './editor';
import { selectTimeBlockCalendar } from './targetSources';
import type { ItemChanges } from './types';

export type TimeBlock = { task: Task; time: TimedEventTime };

/** Takes an edit back, in a later transaction. */
export type InverseEdit = (editor: Editor) => Promise<void>;

/** Whether the changes move a task past `date`, or an event off it. */
function isMovedOffDate({ due, time }: ItemChanges, date: PlainDate, timeZone: string): boolean {
  if (due) return due > date;
  if (!time) return false;
  const { startDate, endDate } = getEventDateRange(time, timeZone);
  return date < startDate || date >= endDate;
}

/** An item that `changes` move off its `focusDate` is no longer that day's focus. */
export async function applyChanges(
  editor: Editor,
  bases: readonly Item[],
  changes: ItemChanges,
  timeZone: string,
): Promise<InverseEdit> {
  await editor.updateItems(bases.map((base) => ({ base, changes })));
  const clearedPins = bases.flatMap(({ id, focusDate }) =>
    focusDate !== null && isMovedOffDate(changes, focusDate, timeZone) ? { id, focusDate } : [],
  );
  for (const { focusDate } of clearedPins) await setFocus(editor.transaction, null, focusDate);

  return async ({ transaction, updateCurrentItems }) => {
    await updateCurrentItems(
      bases.map((base) => ({ id: base.id, changes: invertChanges(base, changes) })),
    );
    for (const { id, focusDate } of clearedPins) await setFocus(transaction, id, focusDate);
  };
}

/**
 * Google completes a parent's subtasks with it and ignores reopening one while the parent is
 * completed. Returns the tasks whose completion changes with `task`, the parent first.
 */
async function listAffectedTasks(editor: Editor, task: Task, completed: boolean): Promise<Task[]> {
  if (completed) {
    const subtasks = await listSubtasks(editor.transaction, task);
    return [task, ...subtasks.filter((subtask) => !subtask.completed)];
  }
  const parent = await findParentTask(editor.transaction, task);
  return parent?.completed ? [parent, task] : [task];
}

export async function applyCompletion(
  editor: Editor,
  task: Task,
  completed: boolean,
): Promise<InverseEdit> {
  const tasks =
    task.completed === completed ? [] : await listAffectedTasks(editor, task, completed);
  const prerequisiteTaskId = tasks[0]?.id;
  await editor.updateItems(
    tasks.map((base) => ({ base, changes: { completed }, prerequisiteTaskId })),
  );
  return ({ updateCurrentItems }) =>
    updateCurrentItems(
      tasks.map(({ id }) => ({ id, changes: { completed: !completed }, prerequisiteTaskId })),
    );
}

export async function addTimeBlocks(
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
    for (const block of await findItems(transaction, blockIds)) await deleteItem(block);
  };
}
