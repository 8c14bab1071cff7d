import type { Page } from '@playwright/test';

import { buildEvent, buildTask, expect, swipe, test, TODAY, YESTERDAY } from './support';

async function getRowTop(page: Page, title: string): Promise<number> {
  const box = await page.getByRole('button', { name: title }).boundingBox();
  if (!box) throw new Error(`The row "${title}" is not visible`);
  return box.y;
}

test('acceptance 2: the events of two accounts share one timeline, sorted by start', async ({
  page,
  app,
  google,
}) => {
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Budget sync', '15:00', '16:00')],
  });
  const personal = await google.createUser({ events: [buildEvent('Dentist', '12:00', '13:00')] });

  await app.connect(work, personal);

  await expect(page.getByRole('button', { name: 'Dentist' })).toContainText('Personal');
  await expect(page.getByRole('button', { name: 'Budget sync' })).toContainText('Work');
  expect(await getRowTop(page, 'Dentist')).toBeLessThan(await getRowTop(page, 'Budget sync'));
  expect([...(await work.listEvents()), ...(await personal.listEvents())]).toHaveLength(2);
});

test('acceptance 3: swiping a carried-over task removes it and completes it in Google', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send the quote', YESTERDAY)] });
  await app.connect(user);
  await expect(page.getByRole('heading', { name: 'Carried over' })).toBeVisible();

  await swipe(page.getByRole('button', { name: 'Send the quote' }), 'right');

  await expect(page.getByRole('heading', { name: 'Carried over' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Send the quote' })).toBeHidden();
  await expect.poll(() => user.findTask('Send the quote')).toMatchObject({ status: 'completed' });
});

test('acceptance 7: pulling to refresh shows an event that was renamed in Google', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ events: [buildEvent('Lunch', '12:00', '13:00')] });
  await app.blockLiveUpdates();
  await app.connect(user);
  await user.updateEvent('Lunch', { summary: 'Picnic with Sam' });

  await app.pullToRefresh();

  await expect(page.getByRole('button', { name: 'Picnic with Sam' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lunch' })).toBeHidden();
  expect(await user.listEvents()).toMatchObject([{ summary: 'Picnic with Sam' }]);
});

test('swipe: a task opens on a press after its swipe is undone', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Pay rent')] }));
  await swipe(page.getByRole('button', { name: 'Pay rent' }), 'right');
  await page.getByRole('button', { name: 'Undo' }).click();

  await page.getByRole('button', { name: 'Pay rent' }).click();

  await expect(page).toHaveURL(/\/item\//);
});

test('undo: a completed task is reopened in Google', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();
  await expect.poll(() => user.findTask('Pay rent')).toMatchObject({ status: 'completed' });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('checkbox', { name: 'Complete Pay rent' })).not.toBeChecked();
  await expect.poll(() => user.findTask('Pay rent')).toMatchObject({ status: 'needsAction' });
});

test('carried over: "Move all to today" changes the due dates in Google', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({
    tasks: [buildTask('Pay rent', YESTERDAY), buildTask('Call Sam', '2027-01-08')],
  });
  await app.connect(user);

  await page.getByRole('button', { name: 'Move all to today' }).click();

  const expected = { due: `${TODAY}T00:00:00.000Z` };
  await expect.poll(() => user.listTasks()).toMatchObject([expected, expected]);
});

test('distant day: it loads when it is opened', async ({ page, app, device, google }) => {
  const user = await google.createUser({
    events: [buildEvent('Autumn offsite', '09:00', '17:00', '2026-10-06')],
  });
  await app.connect(user);

  await page.getByRole('button', { name: 'Choose a date' }).click();
  await device.pickDate('2026-10-06');

  await expect(page.getByRole('button', { name: 'Autumn offsite' })).toBeVisible();
});
