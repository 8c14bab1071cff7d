import type { CalendarKitHandle } from '@howljs/calendar-kit';
import { useIsFocused } from 'expo-router';
import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';

import { useWeekStart } from '@/components/useWeekStart';
import { useTimezone } from '@/lib/clock';
import { toPlainDate } from '@/lib/date';
import type { PlainDate } from '@/lib/model';

import { type DayCount, getNearestPageStart } from '../pages';

type GridPagingOptions = {
  gridRef: RefObject<CalendarKitHandle | null>;
  isGridLoaded: boolean;
  pageStart: PlainDate;
  dayCount: DayCount;
  onSwipe: (pageStart: PlainDate) => void;
};

type GridPaging = { handleTouchStart: () => void; handleColumnChange: (dateTime: string) => void };

/** Scrolls the grid to `pageStart`, and reports the pages that the user swipes to. */
export function useGridPaging({
  gridRef,
  isGridLoaded,
  pageStart,
  dayCount,
  onSwipe,
}: GridPagingOptions): GridPaging {
  const timeZone = useTimezone();
  const weekStart = useWeekStart();
  const isFocused = useIsFocused();
  const shownStartRef = useRef<PlainDate | null>(pageStart);
  // The grid reports our own scrolling too, late enough to undo a second press of Next.
  const isUserScrollRef = useRef(false);

  useLayoutEffect(() => {
    if (!isFocused) {
      // A hidden grid drops a scroll that is still pending, so its position counts as unknown.
      shownStartRef.current = null;
      isUserScrollRef.current = false;
      return;
    }
    if (!isGridLoaded || shownStartRef.current === pageStart) return;
    shownStartRef.current = pageStart;
    isUserScrollRef.current = false;
    gridRef.current?.goToDate({ date: pageStart, animatedDate: false });
  }, [gridRef, isFocused, isGridLoaded, pageStart]);

  const onSwipeRef = useRef(onSwipe);
  useLayoutEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  const handleColumnChange = useCallback(
    (dateTime: string) => {
      if (!isUserScrollRef.current) return;
      const columnDate = toPlainDate(Date.parse(dateTime), timeZone);
      const nearestStart = getNearestPageStart(columnDate, dayCount, weekStart);
      if (nearestStart === shownStartRef.current) return;
      shownStartRef.current = nearestStart;
      onSwipeRef.current(nearestStart);
    },
    [dayCount, timeZone, weekStart],
  );

  function handleTouchStart(): void {
    isUserScrollRef.current = true;
  }

  return { handleTouchStart, handleColumnChange };
}
