import { create } from 'zustand';

import type { PlainDate, Task } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { formatCount } from '@/lib/text';
import { offerUndo } from '@/lib/toast';

type TaskActions = {
  toggleCompleted: (task: Task) => Promise<void>;
  /** `dayName` ends the toast's sentence: "today" or "tomorrow". */
  moveTasks: (tasks: Task[], due: PlainDate, dayName: string) => Promise<void>;
};

/**
 * The task objects that the user has completed, so that a list can drop their rows before the edit
 * is stored. The read after the commit returns new objects, which this set does not hold.
 */
export const useCompletingTasks = create<ReadonlySet<Task>>(() => new Set());

function setCompleting(task: Task, isCompleting: boolean): void {
  const tasks = new Set(useCompletingTasks.getState());
  if (isCompleting) tasks.add(task);
  else tasks.delete(task);
  useCompletingTasks.setState(tasks, true);
}

/** Each action shows a toast with Undo, or one that reports the failure. None rejects. */
export function useTaskActions(): TaskActions {
  const { items } = usePlanner();
  return {
    toggleCompleted(task) {
      if (task.completed) return offerUndo('Task reopened', items.setCompleted(task, false));
      setCompleting(task, true);
      const edit = items.setCompleted(task, true);
      edit.catch(() => setCompleting(task, false));
      return offerUndo(
        'Task completed',
        edit.then((undo) => () => undo().finally(() => setCompleting(task, false))),
      );
    },
    moveTasks: (tasks, due, dayName) =>
      offerUndo(
        `${tasks.length === 1 ? 'Task' : formatCount(tasks.length, 'task')} moved to ${dayName}`,
        items.moveTasks(tasks, due),
      ),
  };
}
