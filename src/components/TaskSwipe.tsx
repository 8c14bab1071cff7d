import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Text } from './Text';

const SWIPE_THRESHOLD = 72;

type TaskSwipeProps = { isCompleted: boolean; onSwipe: () => void; children: ReactNode };

/** Lets a task's row be swiped to the right, which completes or reopens the task. */
export function TaskSwipe({ isCompleted, onSwipe, children }: TaskSwipeProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [hasBeenDragged, setHasBeenDragged] = useState(false);

  function handleSwipe(): void {
    // Closed first, because the list can recycle this row for another task at once.
    swipeableRef.current?.reset();
    // Only close() disables the tap gesture of an open row, which would take the next press.
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      renderLeftActions={() => (
        <View aria-hidden className="w-28 flex-row items-center justify-center gap-1.5 bg-primary">
          {hasBeenDragged && <ActionLabel isCompleted={isCompleted} />}
        </View>
      )}
      onSwipeableOpenStartDrag={() => setHasBeenDragged(true)}
      onSwipeableWillOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}

function ActionLabel({ isCompleted }: { isCompleted: boolean }): ReactElement {
  return (
    <>
      <Icon icon={isCompleted ? Undo2 : Check} color="on-primary" />
      <Text color="on-primary" weight="semibold" maxFontSizeMultiplier={1.2}>
        {isCompleted ? 'Reopen' : 'Done'}
      </Text>
    </>
  );
}
