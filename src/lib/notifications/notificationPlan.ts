import { getDisplayTitle, isTimedEvent, type TimedEvent, toEntries } from '@/lib/agenda';
import { type DateFormatter, MINUTE_MS, parseClockTime } from '@/lib/date';
import type { ClockTime, Instant, Item, Settings } from '@/lib/model';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_PENDING_COUNT = 64;

export type PlannedNotification = {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  trigger: { kind: 'daily'; hour: number; minute: number } | { kind: 'instant'; instant: Instant };
};

type NotificationPlanOptions = {
  settings: Pick<Settings, 'briefEnabled' | 'briefTime' | 'reminderMinutes'>;
  now: Instant;
  formatter: DateFormatter;
};

/** It repeats, so it arrives on days when the app is not opened; its text is the same each day. */
function planBrief(briefTime: ClockTime): PlannedNotification {
  return {
    id: 'brief',
    title: 'Your Daily Brief is ready',
    body: 'See today’s events and tasks, and choose what to do first.',
    route: '/brief',
    trigger: { kind: 'daily', ...parseClockTime(briefTime) },
  };
}

function planReminder(
  event: TimedEvent,
  leadMs: number,
  formatter: DateFormatter,
): PlannedNotification {
  return {
    id: `reminder-${event.id}`,
    title: getDisplayTitle(event),
    body: [formatter.formatTimeRange(event.time), event.location].filter(Boolean).join(' · '),
    route: `/item/${event.id}`,
    trigger: { kind: 'instant', instant: event.time.start - leadMs },
  };
}

/** The Brief, then one reminder for each of the soonest meetings, within the pending limit. */
export function planNotifications(
  items: readonly Item[],
  { settings, now, formatter }: NotificationPlanOptions,
): PlannedNotification[] {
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
