import type { Page } from '@playwright/test';

import { buildEvent, buildTask, expect, test } from './support';
import { chooseOption, getButton, getVisibleText } from './support/itemSteps';
import { completeTask, getHeading, openSettings, returnToDashboard } from './support/settingsSteps';

const DARK_SCHEME_TEXT_COLOR = 'rgb(244, 240, 231)';

function listSecureStorageKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('secure.')));
}

test('the week start reorders the Dashboard’s week', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await openSettings(page);

  await chooseOption(page, 'Week starts on', 'Saturday');
  await returnToDashboard(page);

  await expect(getButton(page, /^\w+day, January \d+(,|$)/).first()).toHaveAccessibleName(
    /^Saturday, January 9/,
  );
});

test('the dark appearance applies at once and after a restart', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await openSettings(page);

  await chooseOption(page, 'Appearance', 'Dark');

  await expect(getHeading(page, 'Settings')).toHaveCSS('color', DARK_SCHEME_TEXT_COLOR);
  await app.launch('/settings');
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', DARK_SCHEME_TEXT_COLOR);
});

test('the Brief time moves its notification', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await openSettings(page);

  await getButton(page, /^Daily Brief time/).click();
  await device.pickTime('07:30');

  await expect(getButton(page, /^Daily Brief time, 7:30/)).toBeVisible();
  await expect
    .poll(() => device.listScheduledNotifications())
    .toMatchObject([{ trigger: { type: 'daily', time: '07:30' } }]);
});

test('signing out leaves nothing on the phone and everything in Google', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] });
  await app.connect(user);
  await openSettings(page);
  await chooseOption(page, 'Event reminders', '10 min before');
  await expect.poll(() => device.listScheduledNotifications()).toHaveLength(2);

  await getButton(page, 'Sign out and delete local data').click();
  await device.answerDialog('Sign out');

  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => listSecureStorageKeys(page)).toEqual([]);
  await expect.poll(() => device.listScheduledNotifications()).toEqual([]);
  expect(await user.findEvent('Dentist')).toBeDefined();
});

test('the next user after a sign-out gets no items or settings of the previous one', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }));
  await openSettings(page);
  await chooseOption(page, 'Event reminders', '10 min before');
  await getButton(page, 'Sign out and delete local data').click();
  await device.answerDialog('Sign out');
  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => listSecureStorageKeys(page)).toEqual([]);

  await app.connect(await google.createUser());

  await expect(getVisibleText(page, 'Nothing planned – add something?')).toBeVisible();
  await openSettings(page);
  await expect(getButton(page, 'Event reminders Off')).toBeVisible();
});

test('signing out warns about a pending operation', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Pay rent')] }));
  await device.goOffline();
  await completeTask(page, 'Pay rent');
  await openSettings(page);

  await getButton(page, 'Sign out and delete local data').click();

  await expect(page.getByRole('alertdialog')).toContainText(
    '1 change hasn’t reached Google and will be lost.',
  );
});

test('a cancelled sign-out keeps a pending operation', async ({ page, app, device, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await device.goOffline();
  await completeTask(page, 'Pay rent');
  await openSettings(page);
  await getButton(page, 'Sign out and delete local data').click();

  await device.answerDialog('Cancel');
  await device.goOnline();

  await expect.poll(() => user.findTask('Pay rent')).toMatchObject({ status: 'completed' });
});
