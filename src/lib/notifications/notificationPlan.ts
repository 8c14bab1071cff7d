import { getDisplayTitle, isTimedEvent, type TimedEvent, toEntries } from '@/lib/agenda';
import { type DateFormatter, MINUTE_MS } from '@/lib/date';
import type { ClockTime, Instant, Item, Settings } from '@/lib/model';
import type { LocalNotification } from '@/lib/services';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_PENDING_COUNT = 64;

type NotificationPlanOptions = {
  settings: Pick<Settings, 'briefEnabled' | 'briefTime' | 'reminderMinutes'>;
  now: Instant;
  formatter: DateFormatter;
};

/** It repeats, so it arrives on days when the app is not opened; its text is the same each day. */
function planBrief(briefTime: ClockTime): LocalNotification {
  return {
    id: 'brief',
    title: 'Your Daily Brief is ready',
    body: 'See today’s events and tasks, and choose what to do first.',
    route: '/brief',
    trigger: { type: 'daily', time: briefTime },
  };
}

function planReminder(
  event: TimedEvent,
  leadMs: number,
  formatter: DateFormatter,
): LocalNotification {
  return {
    id: `reminder-${event.id}`,
    title: getDisplayTitle(event),
    body: [formatter.formatTimeRange(event.time), event.location].filter(Boolean).join(' · '),
    route: `/item/${event.id}`,
    trigger: { type: 'date', at: event.time.start - leadMs },
  };
}

/** The Brief, then one reminder for each of the soonest meetings, within the pending limit. */
export function planNotifications(
  items: readonly Item[],
  { settings, now, formatter }: NotificationPlanOptions,
): LocalNotification[] {
  const briefs = settings.briefEnabled ? [planBrief(settings.briefTime)] : [];
  if (settings.reminderMinutes === null) return briefs;

  const leadMs = settings.reminderMinutes * MINUTE_MS;
  const reminders = toEntries(items.filter(isTimedEvent))
    .map(({ item }) => item)
    .filter((event) => event.time.start - leadMs > now)
    .sort((a, b) => a.time.start - b.time.start)
    .slice(0, MAX_PENDING_COUNT - briefs.length)
    .map((event) => planReminder(event, leadMs, formatter));
  return [...briefs, ...reminders];
}
