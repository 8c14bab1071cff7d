import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';
import type { LocalNotification } from './types';

const mockPending = new Map<string, unknown>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockPending.clear(),
  scheduleNotificationAsync: async ({
    identifier,
    trigger,
  }: {
    identifier: string;
    trigger: unknown;
  }) => mockPending.set(identifier, trigger),
}));

function buildNotification(id: string): LocalNotification {
  return { id, title: id, body: '', route: '/brief', trigger: { type: 'daily', time: '07:30' } };
}

test('a daily notification is scheduled by hour and minute on the Android channel', async () => {
  await createNotifications().replaceSchedule([buildNotification('brief')]);

  expect(mockPending.get('brief')).toEqual({
    type: 'daily',
    hour: 7,
    minute: 30,
    channelId: 'reminders',
  });
});

test('of two concurrent schedules only the later one stays', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceSchedule([buildNotification('first'), buildNotification('second')]),
    notifications.replaceSchedule([buildNotification('third')]),
  ]);

  expect([...mockPending.keys()]).toEqual(['third']);
});

test('a refusal that the system will not ask about again is reported as denied', async () => {
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue({
    granted: false,
    canAskAgain: false,
  } as ExpoNotifications.NotificationPermissionsStatus);

  expect(await createNotifications().getPermission()).toBe('denied');
});

test('the notification that launched the app is reported to the subscriber', () => {
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue({
    notification: { request: { content: { data: { route: '/item/42' } } } },
  } as unknown as ExpoNotifications.NotificationResponse);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/item/42']]);
});
