import { createContext, type ReactElement, type Ref, use, useLayoutEffect, useRef } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { PlainDate } from '@/lib/model';

import type { DashboardRow } from '../rows';

const SLIDE_DURATION_MS = 160;

export const RowsContext = createContext<{ date: PlainDate; rows: DashboardRow[] }>({
  date: '',
  rows: [],
});

type RowCellProps = ViewProps & {
  index: number;
  style: ViewStyle & { top: number };
  ref: Ref<View>;
};

/**
 * Slides a row to its new position when rows above it leave or arrive. A `layout` transition would
 * also play each time the list recycles the cell while scrolling.
 */
export function RowCell({ index, style, ...props }: RowCellProps): ReactElement {
  const { date, rows } = use(RowsContext);
  const { top } = style;
  const rowKey = `${date}/${rows[index]?.key}`;
  const previousRef = useRef({ rows, rowKey, top });
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rows, rowKey, top };
    if (previous.rowKey !== rowKey) {
      offset.set(0);
    } else if (previous.rows !== rows && previous.top !== top) {
      offset.set(
        withSequence(
          withTiming(previous.top - top, { duration: 0 }),
          withTiming(0, { duration: SLIDE_DURATION_MS }),
        ),
      );
    }
  }, [offset, rowKey, rows, top]);

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...props} style={[style, slideStyle]} />;
}
