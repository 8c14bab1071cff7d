import {
  CalendarContainer,
  type CalendarKitHandle,
  type DateOrDateTime,
  type SelectedEventType,
} from '@howljs/calendar-kit';
import { router } from 'expo-router';
import { memo, type ReactElement, type RefObject, useMemo, useRef, useState } from 'react';

import { useTabBarInset } from '@/components/useBottomInset';
import { useWeekStart } from '@/components/useWeekStart';
import { floorToQuarterHour } from '@/lib/date';
import { DEFAULT_DURATION_MS } from '@/lib/itemForm';
import type { DateRange, PlainDate } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useServices } from '@/lib/services';
import { useTheme } from '@/lib/theme';

import { getDroppedTime } from '../drag';
import type { GridEvent } from '../gridEvents';
import { useRescheduleEvent } from '../hooks/useRescheduleEvent';
import { GRID_TOP_PADDING, HOUR_COLUMN_WIDTH, HOUR_HEIGHT } from '../metrics';
import type { DayCount } from '../pages';
import { GridBody, type GridBodyHandle } from './GridBody';

/** The shortest event that has room for a line of text. */
const MIN_DRAWN_MINUTES = 20;
/** Finer than a saved time: the grid rounds down, and `getDroppedTime` to the nearest. */
const DRAG_STEP_MINUTES = 5;

type EventGridProps = {
  gridRef: RefObject<CalendarKitHandle | null>;
  dayCount: DayCount;
  initialDate: PlainDate;
  scrollableRange: DateRange;
  events: GridEvent[];
  onLoad: () => void;
  onColumnChange: (dateTime: string) => void;
};

/**
 * A long press lifts an event to move it; released in place, it gets handles to resize it.
 * No prop depends on the current page, because a render of the container redraws every event.
 */
export const EventGrid = memo(function EventGrid({
  gridRef,
  dayCount,
  initialDate,
  scrollableRange,
  events,
  onLoad,
  onColumnChange,
}: EventGridProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const weekStart = useWeekStart();
  const bottomInset = useTabBarInset();
  const rescheduleEvent = useRescheduleEvent();

  const bodyRef = useRef<GridBodyHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEvent = events.find(({ id }) => id === selectedId);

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
      onLoad={onLoad}
      onChange={onColumnChange}
      onPressBackground={handleGapPress}
      onPressEvent={handleEventPress}
      onDragEventStart={() => setSelectedId(null)}
      onDragEventEnd={handleDrop}
      onDragSelectedEventEnd={handleDrop}
    >
      <GridBody ref={bodyRef} dayCount={dayCount} />
    </CalendarContainer>
  );
});
