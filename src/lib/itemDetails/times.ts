import { getEventPhase } from '@/lib/agenda';
import {
  countDaysBetween,
  createDateFormatter,
  type DateFormatterOptions,
  formatDuration,
  formatTimeUntil,
  hasDifferentOffset,
  toPlainDate,
} from '@/lib/date';
import type { EventTime, Instant } from '@/lib/model';
import { formatCount } from '@/lib/text';

/** "Buenos Aires" for an event in that zone, or null when its clock is the same as the phone's. */
export function getForeignZoneName(time: EventTime, phoneTimeZone: string): string | null {
  if (time.allDay || !hasDifferentOffset(time.start, time.timezone, phoneTimeZone)) return null;
  // The sign in "Etc/GMT+5" is the opposite of its offset's, so that name is shown whole.
  if (time.timezone.startsWith('Etc/GMT')) return time.timezone;
  return time.timezone.replace(/^.*\//, '').replaceAll('_', ' ');
}

/** "Wed, Feb 10, 09:00 – 10:00 in Sydney". `phone` holds the phone's own settings. */
export function describeForeignTime(time: EventTime, phone: DateFormatterOptions): string | null {
  const zoneName = getForeignZoneName(time, phone.timeZone);
  if (time.allDay || zoneName === null) return null;
  const formatter = createDateFormatter({ ...phone, timeZone: time.timezone });
  const dateText = formatter.formatShortDate(toPlainDate(time.start, time.timezone));
  return `${dateText}, ${formatter.formatTimeRange(time)} in ${zoneName}`;
}

/** "1 h 30 min · starts in 40 min" or "3 days". Empty when there is nothing to add to the time. */
export function describeDuration(time: EventTime, now: Instant): string {
  if (time.allDay) {
    const dayCount = countDaysBetween(time.startDate, time.endDate);
    return dayCount > 1 ? formatCount(dayCount, 'day') : '';
  }
  const phaseTexts = {
    upcoming: '',
    imminent: `starts ${formatTimeUntil(time.start, now)}`,
    ongoing: `ends ${formatTimeUntil(time.end, now)}`,
    ended: 'ended',
  };
  const durationText = time.end > time.start ? formatDuration(time.end - time.start) : '';
  return [durationText, phaseTexts[getEventPhase(time, now)]].filter(Boolean).join(' · ');
}
