import { addDays } from '@/lib/date';

import {
  buildAllDayEvent,
  buildEvent,
  buildTask,
  expect,
  test,
  toDateTime,
  TODAY,
  TOMORROW,
} from './support';
import { getButton, getVisibleText } from './support/itemSteps';

test('acceptance 10: the first open of a day shows the Brief, which moves a task to tomorrow', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({
    events: [
      buildEvent('Stand-up', '09:00', '09:30', TOMORROW),
      buildEvent('Design review', '11:00', '12:30', TOMORROW),
    ],
    tasks: ['Send quote', 'Order toner', 'Call the bank'].map((title) =>
      buildTask(title, TOMORROW),
    ),
  });
  await app.connect(user);

  await page.clock.setSystemTime(toDateTime('07:45', TOMORROW));
  await app.launch();
  await expect(getVisibleText(page, '2 events and 3 tasks.')).toBeVisible();
  await getButton(page, 'Move to tomorrow: Send quote').click();

  await expect(getVisibleText(page, '2 events and 2 tasks.')).toBeVisible();
  await expect
    .poll(() => user.findTask('Send quote'))
    .toMatchObject({ due: `${addDays(TOMORROW, 1)}T00:00:00.000Z` });
});

test('daily brief: it opens once when the app is foregrounded after midnight', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(await google.createUser());

  await device.setForeground(false);
  await page.clock.setSystemTime(toDateTime('00:05', TOMORROW));
  await device.setForeground(true);
  await app.dismissBrief();
  // A restart within milliseconds would lose the writes that are queued behind the sync.
  await app.waitForSync();

  await app.launch();
  await app.waitForSync();
  await expect(page).toHaveURL('/');
});

test('daily brief: the item chosen with "Do first" leads the Dashboard', async ({
  page,
  app,
  google,
}) => {
  await app.connect(await google.createUser({ events: [buildEvent('Pitch', '14:00', '15:00')] }));

  await getButton(page, 'Daily Brief').click();
  await page.getByRole('checkbox', { name: 'Do first: Pitch' }).click();
  await app.dismissBrief();

  await expect(page.getByRole('region', { name: 'Do first' })).toContainText('Pitch');
});

test('daily brief: a declined event leaves the day free and names no first event', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser();
  await user.createEvent({
    ...buildEvent('Sales demo', '10:00', '12:00'),
    organizer: { email: 'marcus@example.com' },
    attendees: [{ email: user.email, responseStatus: 'declined' }],
  });
  await app.connect(user);

  await getButton(page, 'Daily Brief').click();

  await expect(getVisibleText(page, 'No meetings today')).toBeVisible();
  await expect(getVisibleText(page, /^8\sAM–8\sPM$/)).toBeVisible();
});

test('daily brief: a working location is not counted as an event', async ({
  page,
  app,
  google,
}) => {
  const events = [
    { ...buildAllDayEvent('Annex', TODAY), eventType: 'workingLocation' },
    buildEvent('Stand-up', '11:00', '11:30'),
  ];
  await app.connect(await google.createUser({ events }));

  await getButton(page, 'Daily Brief').click();

  await expect(getVisibleText(page, '1 event.')).toBeVisible();
});

test('overlap: the Brief names events of two accounts that overlap', async ({
  page,
  app,
  google,
}) => {
  await app.connect(
    await google.createUser({ isWork: true, events: [buildEvent('Budget', '15:00', '16:00')] }),
    await google.createUser({ events: [buildEvent('Pickup', '15:30', '16:30')] }),
  );

  await getButton(page, 'Daily Brief').click();

  await expect(getVisibleText(page, 'Clash: Budget and Pickup')).toBeVisible();
});

test('notifications: the Brief is scheduled after connecting, and its tap opens it', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(await google.createUser());
  await expect
    .poll(() => device.listScheduledNotifications())
    .toMatchObject([{ trigger: { type: 'daily', time: '08:00' } }]);

  for (const notification of await device.listScheduledNotifications()) {
    await device.tapNotification(notification);
  }

  await expect(getButton(page, 'Start day')).toBeVisible();
});
