import type { Page } from '@playwright/test';

import {
  buildAllDayEvent,
  buildEvent,
  buildTask,
  defineScene,
  drag,
  expect,
  toDateTime,
  YESTERDAY,
} from '../support';
import type { Fixtures } from '../support/test';

const LONG_TITLE =
  'Quarterly planning with the whole extended leadership team and guests 🎉 '.repeat(3);

async function connectDemoUsers({ app, google }: Fixtures): Promise<void> {
  await app.connect(await google.createDemoUser('work'), await google.createDemoUser('personal'));
}

async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

async function openDistantDay({ page, device }: Fixtures): Promise<void> {
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await device.pickDate('2026-10-07');
}

defineScene('dashboard', async (fixtures) => {
  await connectDemoUsers(fixtures);
  await expect(fixtures.page.getByRole('heading', { name: 'Carried over' })).toBeVisible();
});

defineScene('dashboard-coming-up', async (fixtures) => {
  const { page } = fixtures;
  await connectDemoUsers(fixtures);
  await scrollList(page, 3000);
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await expect(page.getByRole('button', { name: /^Tomorrow/, expanded: true })).toBeVisible();
});

defineScene('dashboard-filtered-focus', async ({ page, app, google }) => {
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Stand-up', '09:00', '09:30')],
    tasks: [buildTask('Write release notes')],
  });
  await app.connect(work, await google.createUser());
  await page.getByRole('button', { name: 'Daily Brief' }).click();
  await page.getByRole('checkbox', { name: 'Do first: Write release notes' }).click();
  await app.dismissBrief();
  await page.getByRole('checkbox', { name: 'Only Work' }).click();
  await expect(page.getByRole('region', { name: 'Do first' })).toBeVisible();
});

defineScene('dashboard-offline-signed-out', async ({ page, app, device, google }) => {
  const work = await google.createUser({
    isWork: true,
    tasks: [buildTask('Write release notes'), buildTask('Review the hiring plan', YESTERDAY)],
  });
  const personal = await google.createUser({ tasks: [buildTask('Book the car service')] });
  await app.connect(work, personal);
  await personal.revokeAccess();
  await app.pullToRefresh();
  await device.goOffline();
  await page.getByRole('button', { name: 'Move all to today' }).click();
  await expect(page.getByText('1 waiting')).toBeVisible();
});

defineScene('dashboard-swipe', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ tasks: [buildTask('Pay rent'), buildTask('Call Sam')] }),
  );
  await drag(page.getByRole('button', { name: 'Pay rent' }), { deltaX: 130, shouldRelease: false });
});

defineScene('dashboard-conflict', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent', YESTERDAY)] });
  await app.connect(user);
  await user.updateTask('Pay rent', { title: 'Pay rent and bills' });
  await page.getByRole('button', { name: 'Move all to today' }).click();
  await expect(page.getByRole('button', { name: 'Restore my edit' })).toBeVisible();
});

defineScene('dashboard-empty', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00', '2027-01-14')] }),
  );
  await expect(page.getByText('Nothing planned – add something?')).toBeVisible();
});

defineScene('dashboard-loading', async (fixtures) => {
  const { page, app, google } = fixtures;
  await app.connect(await google.createUser());
  // A handler that never answers keeps the request pending.
  await page.route('**/events/range', () => undefined);
  await openDistantDay(fixtures);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('dashboard-not-downloaded', async (fixtures) => {
  const { page, app, device, google } = fixtures;
  await app.connect(await google.createUser());
  await device.goOffline();
  await openDistantDay(fixtures);
  await expect(page.getByText('This day isn’t downloaded')).toBeVisible();
});

defineScene('dashboard-first-sync-interrupted', async ({ page, app, google }) => {
  await page.route('**/sync', (route) => route.abort());
  await app.connect(await google.createUser());
  await expect(page.getByText('This day isn’t downloaded')).toBeVisible();
});

defineScene('dashboard-sync-failed', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] });
  await app.connect(user);
  await user.addFault({ status: 503, count: -1 });
  await app.pullToRefresh();
  await expect(page.getByText('Personal didn’t finish syncing')).toBeVisible();
});

defineScene('dashboard-long-text', async ({ page, app, google }) => {
  const nightTrain = {
    summary: 'Night train',
    start: { dateTime: toDateTime('22:00', YESTERDAY) },
    end: { dateTime: toDateTime('02:00') },
  };
  const user = await google.createUser({
    events: [
      buildAllDayEvent('Conference', YESTERDAY, 3),
      nightTrain,
      {
        ...buildEvent(LONG_TITLE, '11:00', '12:00'),
        hangoutLink: 'https://meet.google.com/abc-defg-hij',
      },
      buildEvent('اجتماع الفريق الأسبوعي', '11:30', '12:30'),
    ],
    tasks: [buildTask(LONG_TITLE)],
  });
  await app.connect(user);
  await scrollList(page, 200);
  await expect(page.getByText('until 2:00')).toBeVisible();
});

defineScene('dashboard-200-items', async ({ page, app, google }) => {
  await app.connect(
    await google.createLargeUser({
      calendars: 2,
      taskLists: 1,
      events: 2600,
      tasks: 900,
      itemsPerDay: 200,
    }),
  );
  await expect(page.getByText(/^Heavy/)).toBeVisible();
});
