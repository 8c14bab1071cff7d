import { buildEvent, buildTask, expect, test } from './support';
import { getButton, getField, getVisibleText } from './support/itemSteps';
import {
  completeTask,
  getHeading,
  openAccount,
  openSettings,
  returnToDashboard,
} from './support/settingsSteps';

type LoggedRequest = { method: string; path: string };

const ORANGE = 'rgb(181, 86, 31)';

test('an account added in Settings joins the Dashboard', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Review', '11:00', '12:00')],
  });
  await openSettings(page);

  await app.grantConsent(getButton(page, 'Add Google account'), work);

  await expect(getButton(page, `Work, ${work.email}, Synced just now`)).toBeVisible();
  await returnToDashboard(page);
  await expect(getButton(page, /Review/)).toContainText('Work');
});

test('a sixth account is refused', async ({ page, app, google }) => {
  await app.connect(...(await Promise.all(Array.from({ length: 5 }, () => google.createUser()))));
  await openSettings(page);

  await getButton(page, 'Add Google account').click();

  await expect(getVisibleText(page, 'You can connect up to 5 accounts.')).toBeVisible();
  await expect(getHeading(page, 'Connected accounts · 5 of 5')).toBeVisible();
});

test('a renamed account labels its items', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }));
  await openAccount(page, 'Personal');

  await getButton(page, /^Label/).click();
  await getField(page, 'Label').fill('Family');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await returnToDashboard(page);
  await expect(getButton(page, /Dentist/)).toContainText('Family');
});

test('a recolored account colors its items', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }));
  await openAccount(page, 'Personal');

  await page.getByRole('radio', { name: 'Orange' }).click();
  await returnToDashboard(page);

  const accountDot = getButton(page, /Dentist/)
    .getByText('Personal')
    .locator('xpath=preceding-sibling::*');
  await expect(accountDot).toHaveCSS('background-color', ORANGE);
});

test('a hidden calendar leaves the Dashboard and stays in Google', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({
    events: [buildEvent('Dentist', '15:00', '16:00')],
    otherCalendars: [
      { entry: { summary: 'Club' }, events: [buildEvent('Training', '18:00', '19:00')] },
    ],
  });
  await app.connect(user);
  await expect(getButton(page, /Training/)).toBeVisible();
  await openAccount(page, 'Personal');

  await page.getByRole('switch', { name: 'Show Club' }).click();
  await returnToDashboard(page);

  await expect(getButton(page, /Training/)).toBeHidden();
  await expect(getButton(page, /Dentist/)).toBeVisible();
  expect(await user.findEvent('Training')).toBeDefined();
});

test('disconnecting removes that account’s items from the phone only', async ({
  page,
  app,
  device,
  google,
}) => {
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Review', '11:00', '12:00')],
  });
  await app.connect(
    work,
    await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }),
  );
  await openAccount(page, 'Work');

  await getButton(page, 'Disconnect this account').click();
  await device.answerDialog('Disconnect');

  await expect(getHeading(page, 'Connected accounts · 1 of 5')).toBeVisible();
  await returnToDashboard(page);
  await expect(getButton(page, /Dentist/)).toBeVisible();
  await expect(getButton(page, /Review/)).toBeHidden();
  expect(await work.findEvent('Review')).toBeDefined();
});

test('disconnecting the last account returns to Welcome', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await openAccount(page, 'Personal');

  await getButton(page, 'Disconnect this account').click();
  await device.answerDialog('Disconnect');

  await expect(getButton(page, 'Connect Google account')).toBeVisible();
});

test('reconnecting with a different Google account says so and changes nothing', async ({
  page,
  app,
  google,
}) => {
  const work = await google.createUser({ isWork: true });
  await app.connect(work);
  await work.revokeAccess();
  await app.pullToRefresh();
  await openSettings(page);

  await app.grantConsent(getButton(page, 'Reconnect Work'), await google.createUser());

  await expect(
    getVisibleText(page, `That’s a different Google account. Choose ${work.email}`),
  ).toBeVisible();
  await expect(getHeading(page, 'Connected accounts · 1 of 5')).toBeVisible();
  await expect(getButton(page, 'Reconnect Work')).toBeVisible();
});

test('pending operations are sent once after reconnecting', async ({ page, app, google }) => {
  const work = await google.createUser({
    isWork: true,
    tasks: [buildTask('Send quote'), buildTask('File receipts')],
  });
  await app.connect(work);
  await work.revokeAccess();
  await completeTask(page, 'Send quote');
  await completeTask(page, 'File receipts');
  await openSettings(page);
  await expect(getButton(page, 'Sync activity 2 waiting')).toBeVisible();
  await app.waitForSync();
  await work.control.delete('/requests');

  await app.grantConsent(getButton(page, 'Reconnect Work'), work);

  await expect(getButton(page, 'Sync activity')).toBeVisible();
  await app.waitForSync();
  const { data: requests } = await work.control.get<LoggedRequest[]>('/requests');
  expect(requests.filter(({ method }) => method === 'PATCH')).toHaveLength(2);
  expect(await work.listTasks()).toMatchObject([{ status: 'completed' }, { status: 'completed' }]);
  await expect(getHeading(page, 'Connected accounts · 1 of 5')).toBeVisible();
});
