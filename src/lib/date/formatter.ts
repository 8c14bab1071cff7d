import type { ClockTime, EventTime, Instant, Interval, PlainDate, Weekday } from '@/lib/model';
import { preventLineBreaks } from '@/lib/text';

import { HOUR_MS } from './duration';
import { addDays, countDaysBetween } from './plainDate';
import { getEventDateRange, parseClockTime, toClockTime, toPlainDate } from './zone';

export type DateFormatterOptions = { locale: string; timeZone: string; uses24HourClock: boolean };

/** The examples are for `en-US` with the 24-hour clock. */
export type DateFormatter = {
  /** "09:30" */
  formatTime: (instant: Instant) => string;
  /** "07:30" */
  formatClockTime: (time: ClockTime) => string;
  /** "08", for an axis. */
  formatHour: (hour: number) => string;
  /** "11:00 – 12:30" */
  formatTimeRange: (interval: Interval) => string;
  /** "09:30–11" */
  formatCompactTimeRange: (interval: Interval) => string;
  /** "Tuesday", "Tue" or "T" */
  formatWeekday: (date: PlainDate, width?: 'long' | 'short' | 'narrow') => string;
  /** "Monday" for 1. */
  formatWeekdayIndex: (weekday: Weekday) => string;
  /** "January" */
  formatMonth: (date: PlainDate, today?: PlainDate) => string;
  /** "Jan" */
  formatShortMonth: (date: PlainDate) => string;
  /** "January 12" */
  formatMonthDay: (date: PlainDate, today?: PlainDate) => string;
  /** "Fri, Jan 15" */
  formatShortDate: (date: PlainDate, today?: PlainDate) => string;
  /** "Tuesday, Jan 12" */
  formatMediumDate: (date: PlainDate, today?: PlainDate) => string;
  /** "Tuesday, January 12" */
  formatLongDate: (date: PlainDate, today?: PlainDate) => string;
  /** "Yesterday", "Today", "Tomorrow", a weekday up to 6 days ahead, else "Feb 5". */
  formatRelativeDate: (date: PlainDate, today: PlainDate) => string;
  /** "Today, 11:00 – 12:30", "Mon, Feb 15 – Wed, Feb 17", "Today, 22:00 – Tomorrow, 02:00" */
  formatEventTime: (time: EventTime, today: PlainDate) => string;
};

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_SUNDAY = '2023-01-01';

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const intlFormatCache = new Map<string, Intl.DateTimeFormat>();

function formatInstant(
  instant: Instant,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([locale, options]);
  const intlFormat = intlFormatCache.get(key) ?? new Intl.DateTimeFormat(locale, options);
  intlFormatCache.set(key, intlFormat);
  return intlFormat.format(instant);
}

/** A date outside the year of `today` includes its year. */
export function createDateFormatter({
  locale,
  timeZone,
  uses24HourClock,
}: DateFormatterOptions): DateFormatter {
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const timeOptions: Intl.DateTimeFormatOptions = { ...hourOptions, minute: '2-digit' };

  function formatDate(date: PlainDate, options: Intl.DateTimeFormatOptions, today = date): string {
    const isOtherYear = date.slice(0, 4) !== today.slice(0, 4);
    return formatInstant(Date.parse(date), locale, {
      ...options,
      ...(isOtherYear && { year: 'numeric' }),
      timeZone: 'UTC',
    });
  }

  function formatTime(instant: Instant): string {
    return preventLineBreaks(formatInstant(instant, locale, { ...timeOptions, timeZone }));
  }

  function formatClockTime(time: ClockTime): string {
    const { hour, minute } = parseClockTime(time);
    return formatInstant(Date.UTC(1970, 0, 1, hour, minute), locale, {
      ...timeOptions,
      timeZone: 'UTC',
    });
  }

  function formatHour(hour: number): string {
    return formatInstant(hour * HOUR_MS, locale, { ...hourOptions, timeZone: 'UTC' });
  }

  function formatCompactTime(instant: Instant): string {
    const { hour, minute } = parseClockTime(toClockTime(instant, timeZone));
    return minute === 0 ? formatHour(hour) : formatTime(instant);
  }

  function formatTimeRange({ start, end }: Interval): string {
    return start === end ? formatTime(start) : `${formatTime(start)} – ${formatTime(end)}`;
  }

  function formatShortDate(date: PlainDate, today?: PlainDate): string {
    return formatDate(date, { weekday: 'short', month: 'short', day: 'numeric' }, today);
  }

  function formatRelativeDate(date: PlainDate, today: PlainDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset > 1 && dayOffset < 7) return formatDate(date, { weekday: 'long' });
    return (
      ADJACENT_DAY_NAMES[dayOffset] ?? formatDate(date, { month: 'short', day: 'numeric' }, today)
    );
  }

  function formatEventDate(date: PlainDate, today: PlainDate): string {
    return ADJACENT_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
  }

  function formatEventTime(time: EventTime, today: PlainDate): string {
    const { startDate, endDate } = getEventDateRange(time, timeZone);
    const lastDate = addDays(endDate, -1);
    const startText = formatEventDate(startDate, today);

    if (lastDate === startDate) {
      return `${startText}, ${time.allDay ? 'all day' : formatTimeRange(time)}`;
    }
    if (time.allDay) return `${startText} – ${formatEventDate(lastDate, today)}`;
    const endText = formatEventDate(toPlainDate(time.end, timeZone), today);
    return `${startText}, ${formatTime(time.start)} – ${endText}, ${formatTime(time.end)}`;
  }

  return {
    formatTime,
    formatClockTime,
    formatHour,
    formatTimeRange,
    formatCompactTimeRange: ({ start, end }) =>
      `${formatCompactTime(start)}–${formatCompactTime(end)}`,
    formatWeekday: (date, width = 'long') => formatDate(date, { weekday: width }),
    formatWeekdayIndex: (weekday) =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), { weekday: 'long' }),
    formatMonth: (date, today) => formatDate(date, { month: 'long' }, today),
    formatShortMonth: (date) => formatDate(date, { month: 'short' }),
    formatMonthDay: (date, today) => formatDate(date, { month: 'long', day: 'numeric' }, today),
    formatShortDate,
    formatMediumDate: (date, today) =>
      formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' }, today),
    formatLongDate: (date, today) =>
      formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' }, today),
    formatRelativeDate,
    formatEventTime,
  };
}
