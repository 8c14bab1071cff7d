import type { DayAgenda } from '@/lib/agenda';
import type { CalendarEvent } from '@/lib/model';

import { fillsDay } from './gridEvents';

const MAX_ROW_COUNT = 2;

export type AllDayBar = { event: CalendarEvent; columnIndex: number; columnCount: number };

type AllDayLayout = {
  rows: AllDayBar[][];
  /** For each column, how many of its events fit in no row. */
  hiddenCounts: number[];
};

/** The day's all-day events, and the timed ones that fill it. */
export function listAllDayEvents({ allDayEvents, timedEvents }: DayAgenda): CalendarEvent[] {
  return [...allDayEvents, ...timedEvents.filter(fillsDay)].map(({ item }) => item);
}

function listBars(agendas: readonly DayAgenda[]): AllDayBar[] {
  const barsById = new Map<string, AllDayBar>();
  agendas.forEach((agenda, columnIndex) => {
    for (const event of listAllDayEvents(agenda)) {
      const bar = barsById.get(event.id);
      if (bar) bar.columnCount += 1;
      else barsById.set(event.id, { event, columnIndex, columnCount: 1 });
    }
  });
  return [...barsById.values()].sort(
    (a, b) => a.columnIndex - b.columnIndex || b.columnCount - a.columnCount,
  );
}

function coversColumn({ columnIndex, columnCount }: AllDayBar, index: number): boolean {
  return columnIndex <= index && index < columnIndex + columnCount;
}

/** Joins the days of each all-day event into one bar, and packs the bars into rows. */
export function layOutAllDayBars(agendas: readonly DayAgenda[]): AllDayLayout {
  const rows: AllDayBar[][] = [];
  for (const bar of listBars(agendas)) {
    const freeRow = rows.find((row) => !row.some((other) => coversColumn(other, bar.columnIndex)));
    if (freeRow) freeRow.push(bar);
    else rows.push([bar]);
  }

  const hiddenBars = rows.slice(MAX_ROW_COUNT).flat();
  return {
    rows: rows.slice(0, MAX_ROW_COUNT),
    hiddenCounts: agendas.map(
      (_, index) => hiddenBars.filter((bar) => coversColumn(bar, index)).length,
    ),
  };
}
