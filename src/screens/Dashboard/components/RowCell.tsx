import {
  createContext,
  type ReactElement,
  type Ref,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Animated, type View, type ViewProps, type ViewStyle } from 'react-native';

import type { PlainDate } from '@/lib/model';

import type { DashboardRow } from '../rows';

const SLIDE_DURATION_MS = 160;

type Rows = { date: PlainDate; rows: DashboardRow[]; isMotionReduced: boolean };

export const RowsContext = createContext<Rows>({ date: '', rows: [], isMotionReduced: false });

function slideFrom(offset: Animated.Value, distance: number): void {
  offset.setValue(distance);
  Animated.timing(offset, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    useNativeDriver: true,
  }).start();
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
  const { date, rows, isMotionReduced } = use(RowsContext);
  const { top } = style;
  const rowKey = `${date}/${rows[index]?.key}`;
  const previousRef = useRef({ rows, rowKey, top });
  const [offset] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rows, rowKey, top };
    if (previous.rowKey !== rowKey || isMotionReduced) offset.setValue(0);
    else if (previous.rows !== rows && previous.top !== top) slideFrom(offset, previous.top - top);
  }, [isMotionReduced, offset, rowKey, rows, top]);

  return <Animated.View {...props} style={[style, { transform: [{ translateY: offset }] }]} />;
}
