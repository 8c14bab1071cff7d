import { act, screen } from '@testing-library/react-native';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';

const route = '/settings';

async function renderWithPermission(permission: 'denied' | 'undetermined') {
  const fixture = await createConnectedPlanner();
  const notifications = {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn().mockResolvedValue(permission),
    replaceSchedule: jest.fn().mockResolvedValue(undefined),
    cancelAll: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: () => () => undefined,
  };
  return { notifications, ...(await renderApp(fixture, { route, services: { notifications } })) };
}

test('an account shows when it last synced', async () => {
  await renderApp(await createConnectedPlanner(), { route });

  expect(
    screen.getByRole('button', { name: 'Work, work@example.com, Synced just now' }),
  ).toBeOnTheScreen();
});

test('refused consent is explained under the accounts', async () => {
  const requestGoogleConsent = jest.fn().mockResolvedValue({ status: 'refused' });
  await renderApp(await createConnectedPlanner(), { route, services: { requestGoogleConsent } });

  await pressControl('Add Google account');

  expect(screen.getByText('Access needed to show your calendar and tasks')).toBeOnTheScreen();
});

test('offline, a note says that adding an account needs a connection', async () => {
  const app = await renderApp(await createConnectedPlanner(), { route });

  act(() => app.setConnected(false));

  expect(screen.getByText('Offline – adding an account needs a connection')).toBeOnTheScreen();
});

test('switching the Brief off saves the setting', async () => {
  const fixture = await createConnectedPlanner();
  await renderApp(fixture, { route });

  await pressControl('Show the Daily Brief each morning', 'switch');

  expect(await fixture.planner.settings.get()).toMatchObject({ briefEnabled: false });
});

test('switching the Brief off hides its time', async () => {
  await renderApp(await createConnectedPlanner(), { route });

  await pressControl('Show the Daily Brief each morning', 'switch');

  expect(screen.queryByRole('button', { name: /^Daily Brief time/ })).toBeNull();
});

test('a cancelled time picker keeps the Brief time', async () => {
  await renderApp(await createConnectedPlanner(), { route });

  await pressControl(/^Daily Brief time/);

  expect(screen.getByRole('button', { name: 'Daily Brief time, 08:00' })).toBeOnTheScreen();
});

test('choosing a reminder saves its minutes', async () => {
  const fixture = await createConnectedPlanner();
  await renderApp(fixture, { route });

  await pressControl(/^Event reminders/);
  await pressControl('30 min before', 'radio');

  expect(await fixture.planner.settings.get()).toMatchObject({ reminderMinutes: 30 });
});

test('a denied notification permission leads to the system settings', async () => {
  const { services } = await renderWithPermission('denied');

  await pressControl('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a permission that can be requested again is granted from the banner', async () => {
  const { notifications } = await renderWithPermission('undetermined');
  notifications.requestPermission.mockResolvedValue('granted');

  await pressControl('Allow');

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('signing out deletes the items', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture, { route });

  await pressControl('Sign out and delete local data');

  expect(await fixture.listTitles()).toEqual([]);
});

test('signing out cancels the notifications', async () => {
  const app = await renderApp(await createConnectedPlanner(), { route });

  await pressControl('Sign out and delete local data');

  expect(app.services.notifications.cancelAll).toHaveBeenCalled();
});
