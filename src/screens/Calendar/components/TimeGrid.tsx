import {
  CalendarContainer,
  type CalendarKitHandle,
  type DateOrDateTime,
  type SelectedEventType,
} from '@howljs/calendar-kit';
import { router } from 'expo-router';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/useBottomInset';
import { useWeekStart } from '@/components/useWeekStart';
import { floorToQuarterHour, getRangeBounds, parseClockTime, toClockTime } from '@/lib/date';
import { DEFAULT_DURATION_MS } from '@/lib/itemForm';
import type { DateRange, Instant, PlainDate } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useServices } from '@/lib/services';
import { useTheme } from '@/lib/theme';

import { getDroppedTime } from '../drag';
import type { GridEvent } from '../gridEvents';
import { useGridPaging } from '../hooks/useGridPaging';
import { useRescheduleEvent } from '../hooks/useRescheduleEvent';
import { GRID_TOP_PADDING, HOUR_COLUMN_WIDTH, HOUR_HEIGHT } from '../metrics';
import type { DayCount } from '../pages';
import { GridBody, type GridBodyHandle } from './GridBody';
import { GridSkeleton } from './GridSkeleton';

const MORNING_HOUR = 8;
/** How many hours stay in view above a time that the grid scrolls to. */
const LEADING_HOUR_COUNT = 2;
/** The shortest event that has room for a line of text. */
const MIN_DRAWN_MINUTES = 20;
/** Finer than a saved time: the grid rounds down, and `getDroppedTime` to the nearest. */
const DRAG_STEP_MINUTES = 5;

export type TimeGridHandle = { scrollToTime: (instant: Instant) => void };

type TimeGridProps = {
  page: DateRange;
  dayCount: DayCount;
  scrollableRange: DateRange;
  events: GridEvent[];
  onSwipe: (pageStart: PlainDate) => void;
  ref: Ref<TimeGridHandle>;
};

/** A long press lifts an event to move it; released in place, it gets handles to resize it. */
export function TimeGrid({
  page,
  dayCount,
  scrollableRange,
  events,
  onSwipe,
  ref,
}: TimeGridProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const weekStart = useWeekStart();
  const bottomInset = useTabBarInset();
  const rescheduleEvent = useRescheduleEvent();

  const gridRef = useRef<CalendarKitHandle>(null);
  const bodyRef = useRef<GridBodyHandle>(null);
  const [isGridLoaded, setIsGridLoaded] = useState(false);
  const [initialDate] = useState(page.startDate);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEvent = events.find(({ id }) => id === selectedId);
  const { handleTouchStart, handleColumnChange } = useGridPaging({
    gridRef,
    isGridLoaded,
    pageStart: page.startDate,
    dayCount,
    onSwipe,
  });

  const theme = useMemo(
    () => ({
      colors: {
        primary: colors.primary,
        background: 'transparent',
        border: dayCount === 7 ? colors.border : 'transparent',
      },
      hourBorderColor: 'transparent',
    }),
    [colors, dayCount],
  );

  function scrollToTime(instant: Instant, isAnimated = true): void {
    const { hour } = parseClockTime(toClockTime(instant, clock.getTimezone()));
    gridRef.current?.goToHour(Math.max(0, hour - LEADING_HOUR_COUNT), isAnimated);
  }
  useImperativeHandle(ref, () => ({ scrollToTime }));

  function handleLoad(): void {
    const now = clock.getNow();
    const { start, end } = getRangeBounds(page, clock.getTimezone());
    if (start <= now && now < end) scrollToTime(now, false);
    else gridRef.current?.goToHour(MORNING_HOUR, false);
    setIsGridLoaded(true);
  }

  function handleGapPress({ dateTime }: DateOrDateTime): void {
    setSelectedId(null);
    if (selectedEvent || !dateTime) return;
    const start = floorToQuarterHour(Date.parse(dateTime));
    const params = { kind: 'event', start, end: start + DEFAULT_DURATION_MS };
    router.push({ pathname: '/item/new', params });
  }

  function handleEventPress(event: SelectedEventType): void {
    setSelectedId(null);
    openItem((event as GridEvent).entry.item.id);
  }

  async function handleDrop(event: SelectedEventType): Promise<void> {
    const gridEvent = event as GridEvent;
    const drop = bodyRef.current?.readDrop();
    const time = drop && getDroppedTime(gridEvent, drop, clock.getTimezone());
    if (time) await rescheduleEvent(gridEvent.entry.item, time);
    setSelectedId(time ? null : gridEvent.id);
  }

  return (
    <View className="flex-1">
      {/* The grid also holds off-screen days and has no labels; screen readers get the day lists. */}
      <View
        aria-hidden
        testID="time-grid"
        onTouchStart={handleTouchStart}
        className={`flex-1 ${isGridLoaded ? 'opacity-100' : 'opacity-0'}`}
      >
        <CalendarContainer
          ref={gridRef}
          theme={theme}
          numberOfDays={dayCount}
          firstDay={weekStart === 0 ? 7 : weekStart}
          initialDate={initialDate}
          minDate={scrollableRange.startDate}
          maxDate={scrollableRange.endDate}
          pagesPerSide={1}
          events={events}
          selectedEvent={selectedEvent}
          useAllDayEvent={false}
          hourWidth={HOUR_COLUMN_WIDTH}
          initialTimeIntervalHeight={HOUR_HEIGHT}
          minRegularEventMinutes={MIN_DRAWN_MINUTES}
          spaceFromTop={GRID_TOP_PADDING}
          spaceFromBottom={bottomInset + GRID_TOP_PADDING}
          rightEdgeSpacing={4}
          overlapEventsSpacing={3}
          scrollToNow={false}
          allowDragToEdit
          dragStep={DRAG_STEP_MINUTES}
          onLoad={handleLoad}
          onChange={handleColumnChange}
          onPressBackground={handleGapPress}
          onPressEvent={handleEventPress}
          onDragEventStart={() => setSelectedId(null)}
          onDragEventEnd={handleDrop}
          onDragSelectedEventEnd={handleDrop}
        >
          <GridBody ref={bodyRef} dayCount={dayCount} />
        </CalendarContainer>
      </View>
      {!isGridLoaded && <GridSkeleton />}
    </View>
  );
}
