import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/lib/date';
import type { LocalNotification, NotificationPermission, Notifications } from '@/lib/services';

import {
  type ConnectedPlanner,
  createConnectedPlanner,
} from '../../../../dev/testing/connectedPlanner';
import { createInstant } from '../../../../dev/testing/itemFactories';
import { flushUpdates, renderApp } from '../../../../dev/testing/renderApp';
import { createRemoteTime, createTestPlanner } from '../../../../dev/testing/testPlanner';

function createNotifications(
  permission: NotificationPermission = 'granted',
): jest.Mocked<Notifications> {
  return {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    replaceSchedule: jest.fn().mockResolvedValue(undefined),
    cancelAll: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: jest.fn().mockReturnValue(jest.fn()),
  };
}

function getSchedule({
  replaceSchedule,
}: jest.Mocked<Notifications>): readonly LocalNotification[] {
  return replaceSchedule.mock.lastCall?.[0] ?? [];
}

/** Reminders are on, 10 minutes ahead, and "Review" starts at 11:00. */
async function createPlannerWithReminder(): Promise<ConnectedPlanner> {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, {
      remoteId: 'review',
      title: 'Review',
      time: createRemoteTime('11:00', '12:00'),
    }),
  );
  await fixture.planner.settings.update({ reminderMinutes: 10 });
  return fixture;
}

async function runCommand(command: () => unknown): Promise<void> {
  await act(async () => void (await command()));
  await flushUpdates();
}

test('a launch schedules the Brief and the reminders', async () => {
  const notifications = createNotifications();

  await renderApp(await createPlannerWithReminder(), { services: { notifications } });

  expect(getSchedule(notifications).map(({ trigger }) => trigger)).toEqual([
    { type: 'daily', time: '08:00' },
    { type: 'date', at: createInstant('10:50') },
  ]);
});

test('a sync that moves an event moves its reminder', async () => {
  const fixture = await createPlannerWithReminder();
  const notifications = createNotifications();
  await renderApp(fixture, { services: { notifications } });
  fixture.backend.updateItem('review', { time: createRemoteTime('15:00', '16:00') });

  await runCommand(() => fixture.planner.sync.syncAll());

  expect(getSchedule(notifications)[1]?.trigger).toEqual({
    type: 'date',
    at: createInstant('14:50'),
  });
});

test('deleting an event removes its reminder', async () => {
  const fixture = await createPlannerWithReminder();
  const notifications = createNotifications();
  await renderApp(fixture, { services: { notifications } });

  await runCommand(async () => fixture.planner.items.delete(await fixture.getEvent('Review')));

  expect(getSchedule(notifications).map(({ id }) => id)).toEqual(['brief']);
});

test('an edit that changes no notification writes no schedule', async () => {
  const fixture = await createPlannerWithReminder();
  const notifications = createNotifications();
  await renderApp(fixture, { services: { notifications } });

  await runCommand(async () =>
    fixture.planner.items.update(await fixture.getEvent('Review'), { priority: 3 }),
  );

  expect(notifications.replaceSchedule).toHaveBeenCalledTimes(1);
});

test('permission is not requested before an account is connected', async () => {
  const notifications = createNotifications('undetermined');

  await renderApp(await createTestPlanner(), { services: { notifications } });

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('permission is requested when a notification is first switched on', async () => {
  const fixture = await createConnectedPlanner();
  await fixture.planner.settings.update({ briefEnabled: false });
  const notifications = createNotifications('undetermined');
  await renderApp(fixture, { services: { notifications } });
  const requestCountBefore = notifications.requestPermission.mock.calls.length;

  await runCommand(() => fixture.planner.settings.update({ briefEnabled: true }));

  expect([requestCountBefore, notifications.requestPermission.mock.calls.length]).toEqual([0, 1]);
});

test('a refusal is not followed by another prompt on return to the foreground', async () => {
  const notifications = createNotifications('undetermined');
  notifications.requestPermission.mockResolvedValue('denied');
  const app = await renderApp(await createConnectedPlanner(), { services: { notifications } });

  await runCommand(() => [false, true].forEach((value) => app.setForeground(value)));

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('permission granted in the system’s settings schedules on return to the app', async () => {
  const notifications = createNotifications('denied');
  const app = await renderApp(await createConnectedPlanner(), { services: { notifications } });
  const countBefore = getSchedule(notifications).length;
  notifications.getPermission.mockResolvedValue('granted');

  await runCommand(() => [false, true].forEach((value) => app.setForeground(value)));

  expect([countBefore, getSchedule(notifications).length]).toEqual([0, 1]);
});

test('permission granted after a reminder’s time does not schedule that reminder', async () => {
  const fixture = await createPlannerWithReminder();
  const notifications = createNotifications('denied');
  const app = await renderApp(fixture, { services: { notifications } });
  await runCommand(() => app.setForeground(false));
  fixture.clock.advance(3 * HOUR_MS);
  notifications.getPermission.mockResolvedValue('granted');

  await runCommand(() => app.setForeground(true));

  const actual = notifications.replaceSchedule.mock.calls.flat(2).map(({ id }) => id);
  expect(actual).toEqual(['brief']);
});

test('signing out cancels pending and delivered notifications', async () => {
  const fixture = await createPlannerWithReminder();
  const notifications = createNotifications();
  await renderApp(fixture, { services: { notifications } });

  await runCommand(() => fixture.planner.accounts.signOut());

  expect(getSchedule(notifications)).toEqual([]);
  expect(notifications.cancelAll).toHaveBeenCalledTimes(1);
});

test('a reminder that launches the app opens its event, ahead of the day’s Brief', async () => {
  const fixture = await createPlannerWithReminder();
  const route = `/item/${(await fixture.getEvent('Review')).id}`;
  fixture.clock.advance(24 * HOUR_MS);
  const notifications = createNotifications();
  notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener(route);
    return jest.fn();
  });

  const app = await renderApp(fixture, { services: { notifications } });

  expect(app.getPathname()).toBe(route);
  expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});
