import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import type { PlainDate, Task } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useAccountProfile } from '@/lib/planner';

import { useShowsGroupChip } from './GroupChip';
import { Icon } from './Icon';
import { ItemMeta, MetaSeparator } from './ItemMeta';
import { PriorityFlag } from './PriorityFlag';
import { TaskCheckbox } from './TaskCheckbox';
import { Text } from './Text';
import { useDateFormatter } from './useDateFormatter';
import { useTaskActions } from './useTaskActions';

const SWIPE_THRESHOLD = 72;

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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { toggleCompleted } = useTaskActions();
  const isSignedOut = useAccountProfile(task.accountId)?.status === 'needs_reauth';
  const showsGroupChip = useShowsGroupChip(task.groupId);

  function handleSwipe(): void {
    // Closed first, because the list can recycle this row for another task at once.
    swipeableRef.current?.reset();
    // Only close() disables the tap gesture of an open row, which would take the next press.
    swipeableRef.current?.close();
    void toggleCompleted(task);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      renderLeftActions={task.completed ? renderReopenAction : renderCompleteAction}
      onSwipeableWillOpen={handleSwipe}
    >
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
                <>
                  {!showsGroupChip && <MetaSeparator />}
                  <DueDate due={task.due} isCompleted={task.completed} />
                </>
              )}
            </ItemMeta>
          </View>
          <PriorityFlag priority={task.priority} />
        </Pressable>
        {accessory}
      </View>
    </Swipeable>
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
    <Text variant="detail" color={due < today && !isCompleted ? 'danger' : 'muted'}>
      {formatter.formatRelativeDate(due, today)}
    </Text>
  );
}

function SwipeAction({ icon, label }: { icon: typeof Check; label: string }): ReactElement {
  return (
    <View aria-hidden className="w-28 flex-row items-center justify-center gap-1.5 bg-primary">
      <Icon icon={icon} color="on-primary" />
      <Text color="on-primary" weight="semibold" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

function renderCompleteAction(): ReactElement {
  return <SwipeAction icon={Check} label="Done" />;
}

function renderReopenAction(): ReactElement {
  return <SwipeAction icon={Undo2} label="Reopen" />;
}
