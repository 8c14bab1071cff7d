import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { getDisplayTitle } from '@/lib/agenda';
import type { Task } from '@/lib/model';

import { CheckMark } from './CheckMark';
import { useTaskActions } from './useTaskActions';

/** Completes or reopens `task`, with Undo. */
export function TaskCheckbox({ task }: { task: Task }): ReactElement {
  const { toggleCompleted } = useTaskActions();
  return (
    <Pressable
      role="checkbox"
      aria-checked={task.completed}
      aria-label={`Complete ${getDisplayTitle(task)}`}
      onPress={() => void toggleCompleted(task)}
      className="min-h-11 w-12 items-center justify-center self-stretch active:opacity-50"
    >
      <CheckMark isChecked={task.completed} />
    </Pressable>
  );
}
