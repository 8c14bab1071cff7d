import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StatusBanners } from '@/components/StatusBanners';
import { useWeekStart } from '@/components/useWeekStart';
import { useTimezone } from '@/lib/clock';
import { addDays, countDaysBetween } from '@/lib/date';
import type { Instant, PlainDate } from '@/lib/model';
import { useSelectedDate } from '@/lib/selection';

import { AllDayRows } from './components/AllDayRows';
import { CalendarToolbar } from './components/CalendarToolbar';
import { DayHeaders } from './components/DayHeaders';
import { DaySheet } from './components/DaySheet';
import { PageStatusBanner } from './components/PageStatusBanner';
import { TimeGrid, type TimeGridHandle } from './components/TimeGrid';
import { useCalendarContent } from './hooks/useCalendarContent';
import { useScrollableRange } from './hooks/useScrollableRange';
import { type DayCount, getPageRange } from './pages';

export function CalendarScreen(): ReactElement {
  const [date, selectDate] = useSelectedDate();
  const weekStart = useWeekStart();
  const timeZone = useTimezone();
  const { width } = useWindowDimensions();
  const gridRef = useRef<TimeGridHandle>(null);
  const [dayCount, setDayCount] = useState<DayCount>(3);
  const [openDate, setOpenDate] = useState<PlainDate | null>(null);

  const page = useMemo(() => getPageRange(date, dayCount, weekStart), [date, dayCount, weekStart]);
  const scrollableRange = useScrollableRange(page);
  const { status, agendas, gridEvents, retry } = useCalendarContent(page, dayCount);
  const openAgenda = agendas.find((agenda) => agenda.date === openDate);

  // calendar-kit loses its scroll position when one of these changes under it.
  const gridKey = [dayCount, weekStart, timeZone, width, scrollableRange.startDate].join();

  /** In the week view the selected day keeps its weekday. */
  function selectPage(pageStart: PlainDate): void {
    selectDate(addDays(pageStart, countDaysBetween(page.startDate, date)));
  }

  function showTimeBlock(start: Instant): void {
    setOpenDate(null);
    gridRef.current?.scrollToTime(start);
  }

  return (
    <Screen
      isScrollable={false}
      header={<CalendarToolbar dayCount={dayCount} onDayCountChange={setDayCount} />}
    >
      <StatusBanners className="px-4 pb-2" />
      <View className="border-b border-border">
        <DayHeaders agendas={agendas} onOpenDay={setOpenDate} />
        <AllDayRows agendas={agendas} onOpenDay={setOpenDate} />
      </View>
      <View className="flex-1">
        <TimeGrid
          key={gridKey}
          ref={gridRef}
          page={page}
          dayCount={dayCount}
          scrollableRange={scrollableRange}
          events={gridEvents}
          onSwipe={selectPage}
        />
        <View className="absolute inset-x-2 top-1">
          <PageStatusBanner status={status} dayCount={dayCount} onRetry={retry} />
        </View>
      </View>
      {openAgenda && (
        <DaySheet
          agenda={openAgenda}
          status={status}
          onRetry={retry}
          onTimeBlocked={showTimeBlock}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Screen>
  );
}
