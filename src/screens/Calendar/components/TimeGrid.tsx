import type { CalendarKitHandle } from '@howljs/calendar-kit';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { getRangeBounds, parseClockTime, toClockTime } from '@/lib/date';
import type { DateRange, Instant, PlainDate } from '@/lib/model';
import { useServices } from '@/lib/services';

import type { GridEvent } from '../gridEvents';
import { useGridPaging } from '../hooks/useGridPaging';
import type { DayCount } from '../pages';
import { EventGrid } from './EventGrid';
import { GridSkeleton } from './GridSkeleton';

const MORNING_HOUR = 8;
/** How many hours stay in view above a time that the grid scrolls to. */
const LEADING_HOUR_COUNT = 2;

export type TimeGridHandle = { scrollToTime: (instant: Instant) => void };

type TimeGridProps = {
  page: DateRange;
  dayCount: DayCount;
  scrollableRange: DateRange;
  events: GridEvent[];
  onSwipe: (pageStart: PlainDate) => void;
  ref: Ref<TimeGridHandle>;
};

/** Keeps the grid scrolled to `page`, and opens it at the current time or the morning. */
export function TimeGrid({
  page,
  dayCount,
  scrollableRange,
  events,
  onSwipe,
  ref,
}: TimeGridProps): ReactElement {
  const { clock } = useServices();
  const gridRef = useRef<CalendarKitHandle>(null);
  const [isGridLoaded, setIsGridLoaded] = useState(false);
  const [initialPage] = useState(page);
  const { handleTouchStart, handleColumnChange } = useGridPaging({
    gridRef,
    isGridLoaded,
    pageStart: page.startDate,
    dayCount,
    onSwipe,
  });

  const scrollToTime = useCallback(
    (instant: Instant, isAnimated = true) => {
      const { hour } = parseClockTime(toClockTime(instant, clock.getTimezone()));
      gridRef.current?.goToHour(Math.max(0, hour - LEADING_HOUR_COUNT), isAnimated);
    },
    [clock],
  );
  useImperativeHandle(ref, () => ({ scrollToTime }));

  const handleLoad = useCallback(() => {
    const now = clock.getNow();
    const { start, end } = getRangeBounds(initialPage, clock.getTimezone());
    if (start <= now && now < end) scrollToTime(now, false);
    else gridRef.current?.goToHour(MORNING_HOUR, false);
    setIsGridLoaded(true);
  }, [clock, initialPage, scrollToTime]);

  return (
    <View className="flex-1">
      {/* The grid also holds off-screen days and has no labels; screen readers get the day lists. */}
      <View
        aria-hidden
        testID="time-grid"
        onTouchStart={handleTouchStart}
        className={`flex-1 ${isGridLoaded ? 'opacity-100' : 'opacity-0'}`}
      >
        <EventGrid
          gridRef={gridRef}
          dayCount={dayCount}
          initialDate={initialPage.startDate}
          scrollableRange={scrollableRange}
          events={events}
          onLoad={handleLoad}
          onColumnChange={handleColumnChange}
        />
      </View>
      {!isGridLoaded && <GridSkeleton />}
    </View>
  );
}
