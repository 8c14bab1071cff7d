import { createContext, type ReactElement, type Ref, use, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, type View, type ViewProps, type ViewStyle } from 'react-native';

import type { PlainDate } from '@/lib/model';

import type { DashboardRow } from '../rows';

const SLIDE_DURATION_MS = 160;

export const RowsContext = createContext<{ date: PlainDate; rows: DashboardRow[] }>({
  date: '',
  rows: [],
});

async function slideFrom(offset: Animated.Value, distance: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  offset.setValue(distance);
  Animated.timing(offset, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
}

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
  const [offset] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rows, rowKey, top };
    if (previous.rowKey !== rowKey) offset.setValue(0);
    else if (previous.rows !== rows && previous.top !== top) void slideFrom(offset, previous.top - top);
  }, [offset, rowKey, rows, top]);

  return <Animated.View {...props} style={[style, { transform: [{ translateY: offset }] }]} />;
}
