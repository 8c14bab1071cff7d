import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getDisplayTitle } from '@/lib/agenda';
import type { Task } from '@/lib/model';

import { Icon } from './Icon';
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
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-full ${task.completed ? 'bg-primary' : 'border-[1.5px] border-outline'}`}
      >
        {task.completed && <Icon icon={Check} size={14} color="on-primary" />}
      </View>
    </Pressable>
  );
}
