import { buildEvent, buildTask, expect, test, toDateTime, TOMORROW, YESTERDAY } from './support';
import type { GoogleUser } from './support/fakeGoogle';
import { getButton, getVisibleText } from './support/itemSteps';

/** The user's private events, which in these tests are the time blocks. */
async function listBlocks(user: GoogleUser): Promise<(string | undefined)[][]> {
  const toUtc = (dateTime = ''): string => new Date(dateTime).toISOString();
  return (await user.listEvents())
    .filter(({ visibility }) => visibility === 'private')
    .map(({ summary, start, end }) => [summary, toUtc(start?.dateTime), toUtc(end?.dateTime)]);
}

test('plan my day: each block is a private event in its task’s account, in time that is free in both', async ({
  page,
  app,
  google,
}) => {
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Design review', '11:00', '12:30')],
    tasks: [buildTask('Send quote', YESTERDAY)],
  });
  const personal = await google.createUser({ tasks: [buildTask('Book the car service')] });
  await app.connect(work, personal);

  await getButton(page, 'Plan my day').click();
  await getButton(page, /^Length of Book the car service/).click();
  await page.getByRole('radio', { name: '1 h', exact: true }).click();
  await app.waitForSync();
  expect([...(await listBlocks(work)), ...(await listBlocks(personal))]).toEqual([]);
  await getButton(page, 'Add 2 blocks to my calendar').click();

  await expect
    .poll(() => listBlocks(work))
    .toEqual([['Send quote', toDateTime('10:30'), toDateTime('11:00')]]);
  await expect
    .poll(() => listBlocks(personal))
    .toEqual([['Book the car service', toDateTime('12:30'), toDateTime('13:30')]]);
});

test('plan my day: one Undo takes back the blocks and the move of what did not fit', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({
    events: [buildEvent('Workshop', '11:00', '20:00')],
    tasks: [buildTask('Send quote', YESTERDAY), buildTask('Order toner')],
  });
  const originalDue = (await user.findTask('Order toner'))?.due;
  await app.connect(user);
  await getButton(page, 'Plan my day').click();
  await page.getByRole('switch', { name: 'Move what didn’t fit to tomorrow' }).click();
  await getButton(page, 'Add 1 block to my calendar').click();
  await expect.poll(() => listBlocks(user)).toHaveLength(1);
  await expect
    .poll(() => user.findTask('Order toner'))
    .toMatchObject({ due: `${TOMORROW}T00:00:00.000Z` });

  await getButton(page, 'Undo').click();

  await expect.poll(() => listBlocks(user)).toEqual([]);
  await expect.poll(() => user.findTask('Order toner')).toMatchObject({ due: originalDue });
});

test('plan my day: a blocked task counts once and is not proposed again after a restart', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await getButton(page, 'Daily Brief').click();
  await getButton(page, 'Plan my day').click();
  await getButton(page, 'Add 1 block to my calendar').click();
  await expect.poll(() => listBlocks(user)).toHaveLength(1);

  await app.launch();
  await expect(getVisibleText(page, '0.5 h of events')).toBeVisible();
  await expect(getVisibleText(page, 'Light · 0.5 h')).toBeVisible();
  await getButton(page, 'Plan my day').click();

  await expect(getVisibleText(page, 'Nothing left to plan')).toBeVisible();
});

test('plan my day: a block planned offline completes its task', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await device.goOffline();
  await getButton(page, 'Plan my day').click();
  await getButton(page, 'Add 1 block to my calendar').click();

  const blockRow = page.getByRole('button', { name: /10:30.*Send quote/ }).locator('..');
  await blockRow.getByRole('checkbox', { name: 'Complete Send quote' }).click();
  await device.goOnline();

  await expect.poll(() => user.findTask('Send quote')).toMatchObject({ status: 'completed' });
  await expect.poll(() => listBlocks(user)).toHaveLength(1);
});

test('plan my day: the confirm button is in view on a small phone', async ({
  page,
  app,
  google,
}) => {
  const tasks = Array.from({ length: 10 }, (_, index) => buildTask(`Answer request ${index + 1}`));
  await page.setViewportSize({ width: 320, height: 640 });
  await app.connect(await google.createUser({ tasks }));

  await getButton(page, 'Plan my day').click();

  await expect(getButton(page, 'Add 10 blocks to my calendar')).toBeInViewport({ ratio: 1 });
});
