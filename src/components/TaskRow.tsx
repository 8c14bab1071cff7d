import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { useHasLaunched } from '@/lib/launch';
import type { PlainDate, Task } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useAccountProfile } from '@/lib/planner';

import { ItemMeta, MetaText } from './ItemMeta';
import { PriorityFlag } from './PriorityFlag';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskSwipe } from './TaskSwipe';
import { Text } from './Text';
import { useDateFormatter } from './useDateFormatter';
import { useTaskActions } from './useTaskActions';

type TaskRowProps = {
  task: Task;
  /** Adds the due date, for a list that is not one day's. */
  showsDate?: boolean;
  /** A control of its own at the end of the row. */
  accessory?: ReactNode;
};

/** Opens the task on press, and completes it by swipe, checkbox or screen-reader action. */
export const TaskRow = memo(function TaskRow({
  task,
  showsDate = false,
  accessory,
}: TaskRowProps): ReactElement {
  const { toggleCompleted } = useTaskActions();
  const isSignedOut = useAccountProfile(task.accountId)?.status === 'needs_reauth';
  const hasLaunched = useHasLaunched();

  const row = (
    <View className="flex-row items-center bg-card">
      <TaskCheckbox task={task} />
      <Pressable
        role="button"
        accessibilityActions={[
          { name: 'toggleCompleted', label: task.completed ? 'Reopen task' : 'Complete task' },
        ]}
        onAccessibilityAction={() => void toggleCompleted(task)}
        onPress={() => openItem(task.id)}
        className={`min-h-16 flex-1 flex-row items-center gap-2 py-2.5 active:opacity-60 ${accessory ? '' : 'pr-3.5'}`}
      >
        <View className="flex-1 gap-0.5">
          <Text
            variant="row"
            color={task.completed || isSignedOut ? 'muted' : 'foreground'}
            numberOfLines={2}
            className={`text-left ${task.completed ? 'line-through' : ''}`}
          >
            {getDisplayTitle(task)}
          </Text>
          {task.parentTitle !== null && (
            <Text
              variant="detail"
              color="muted"
              numberOfLines={1}
            >{`Part of ${task.parentTitle}`}</Text>
          )}
          <ItemMeta item={task}>
            {showsDate && task.due !== null && (
              <DueDate due={task.due} isCompleted={task.completed} />
            )}
          </ItemMeta>
        </View>
        <PriorityFlag priority={task.priority} />
      </Pressable>
      {accessory}
    </View>
  );

  // The first frame does not wait for the gesture and animation libraries to load.
  if (!hasLaunched) return row;
  return (
    <TaskSwipe isCompleted={task.completed} onSwipe={() => void toggleCompleted(task)}>
      {row}
    </TaskSwipe>
  );
});

/** In the danger color while the task is overdue. */
export function DueDate({
  due,
  isCompleted = false,
}: {
  due: PlainDate;
  isCompleted?: boolean;
}): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();
  return (
    <MetaText color={due < today && !isCompleted ? 'danger' : 'muted'}>
      {formatter.formatRelativeDate(due, today)}
    </MetaText>
  );
}
