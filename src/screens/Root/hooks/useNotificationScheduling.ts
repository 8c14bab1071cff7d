import { useEffect, useMemo, useRef } from 'react';

import { useDateFormatter } from '@/components/useDateFormatter';
import { useLocale, useTimezone, useToday } from '@/lib/clock';
import { createDateRange } from '@/lib/date';
import { planNotifications } from '@/lib/notifications/notificationPlan';
import { createScheduleWriter } from '@/lib/notifications/scheduleWriter';
import { useNotificationPermission } from '@/lib/notifications/useNotificationPermission';
import { useAccounts, usePlannerQuery, useSyncStatus } from '@/lib/planner';
import { type LocalNotification, useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** How far ahead reminders are scheduled, for days on which the app is not opened. */
const REMINDER_DAY_COUNT = 30;

function reportSchedulingFailure(): void {
  showToast({ message: 'Your notifications couldn’t be updated.' });
}

/** Plans again after each commit of items or settings, and on a new day, zone or locale. */
function usePlannedNotifications(): LocalNotification[] | undefined {
  const { clock } = useServices();
  const today = useToday();
  const timeZone = useTimezone();
  const locale = useLocale();
  const formatter = useDateFormatter();

  return usePlannerQuery(
    ['items', 'settings', 'accounts'],
    ['plannedNotifications', today, timeZone, locale],
    async (planner) => {
      if ((await planner.accounts.list()).length === 0) return [];
      const settings = await planner.settings.get();
      const range = createDateRange(today, REMINDER_DAY_COUNT);
      const events =
        settings.reminderMinutes === null
          ? []
          : (await planner.items.listInRange(range, timeZone)).events;
      return planNotifications(events, { settings, now: clock.getNow(), formatter });
    },
  ).data;
}

/** Keeps the pending notifications equal to the plan, and asks for permission when first needed. */
export function useNotificationScheduling(): void {
  const { clock, notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const schedule = usePlannedNotifications();
  const writeSchedule = useMemo(() => createScheduleWriter(notifications), [notifications]);
  const isSignedOut = useAccounts().data?.length === 0;
  const isFirstSync = useSyncStatus(({ firstSyncs }) => Object.keys(firstSyncs).length > 0);

  // Android reports `undetermined` again after a refusal, so a launch asks once at most.
  const hasAskedRef = useRef(false);
  const needsPermission = permission === 'undetermined' && !!schedule?.length && !isFirstSync;
  useEffect(() => {
    if (!needsPermission || hasAskedRef.current) return;
    hasAskedRef.current = true;
    requestPermission();
  }, [needsPermission, requestPermission]);

  useEffect(() => {
    if (!schedule || !permission) return;
    // Permission can come hours after the plan, and a trigger in the past cannot be scheduled.
    const upcoming = schedule.filter(
      ({ trigger }) => trigger.type === 'daily' || trigger.at > clock.getNow(),
    );
    writeSchedule(permission === 'granted' ? upcoming : []).catch(reportSchedulingFailure);
  }, [clock, permission, schedule, writeSchedule]);

  // Delivered reminders show event titles, so they leave with the last account.
  useEffect(() => {
    if (isSignedOut) notifications.cancelAll().catch(reportSchedulingFailure);
  }, [isSignedOut, notifications]);
}
