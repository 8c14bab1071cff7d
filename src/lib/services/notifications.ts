import * as ExpoNotifications from 'expo-notifications';

import { createTaskQueue } from '@/lib/concurrency/taskQueue';
import { parseClockTime } from '@/lib/date';

import type { LocalNotification, NotificationPermission, Notifications } from './types';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

const CHANNEL_ID = 'reminders';

/** Android 13 shows no permission prompt until a channel exists. Other platforms ignore this. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and Daily Brief',
    importance: AndroidImportance.HIGH,
  });
}

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toTriggerInput(
  trigger: LocalNotification['trigger'],
): ExpoNotifications.NotificationTriggerInput {
  if (trigger.type === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, date: trigger.at, channelId: CHANNEL_ID };
  }
  const { hour, minute } = parseClockTime(trigger.time);
  return { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: CHANNEL_ID };
}

async function writeSchedule(notifications: readonly LocalNotification[]): Promise<void> {
  await createChannel();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, route, trigger } of notifications) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { route }, sound: true },
      trigger: toTriggerInput(trigger),
    });
  }
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    // Otherwise the next subscriber would receive this tap as the one that launched the app.
    ExpoNotifications.clearLastNotificationResponse();
    listener(route);
  }

  reportTap(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

/** Local notifications only: no push token is requested, so this also runs in Expo Go. */
export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Interleaved writes would leave a mix of two schedules.
  const enqueueWrite = createTaskQueue();
  function replaceSchedule(notifications: readonly LocalNotification[]): Promise<void> {
    return enqueueWrite(() => writeSchedule(notifications));
  }

  return {
    async getPermission() {
      return toPermission(await ExpoNotifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannel();
      const { granted } = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
    replaceSchedule,
    async cancelAll() {
      await replaceSchedule([]);
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
