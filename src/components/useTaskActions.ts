import type { PlainDate, Task } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { formatCount } from '@/lib/text';
import { offerUndo } from '@/lib/toast';

type TaskActions = {
  toggleCompleted: (task: Task) => Promise<void>;
  /** `dayName` ends the toast's sentence: "today" or "tomorrow". */
  moveTasks: (tasks: Task[], due: PlainDate, dayName: string) => Promise<void>;
};

/** Each action shows a toast with Undo, or one that reports the failure. None rejects. */
export function useTaskActions(): TaskActions {
  const { items } = usePlanner();
  return {
    toggleCompleted: (task) =>
      offerUndo(
        task.completed ? 'Task reopened' : 'Task completed',
        items.setCompleted(task, !task.completed),
      ),
    moveTasks: (tasks, due, dayName) =>
      offerUndo(
        `${tasks.length === 1 ? 'Task' : formatCount(tasks.length, 'task')} moved to ${dayName}`,
        items.moveTasks(tasks, due),
      ),
  };
}
