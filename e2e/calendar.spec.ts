import type { Page } from '@playwright/test';

import type { PlainDate } from '@/lib/model';

import { buildAllDayEvent, buildEvent, expect, test, toDateTime, TOMORROW } from './support';
import { getGridEvent, openCalendar, selectView } from './support/calendarSteps';
import type { Device } from './support/device';

const REVIEW = buildEvent('Review', '11:00', '12:00');

async function goToDate(page: Page, device: Device, date: PlainDate): Promise<void> {
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await device.pickDate(date);
}

test('calendar tab: overlapping events of two accounts stand side by side', async ({
  page,
  app,
  google,
}) => {
  await app.connect(
    await google.createUser({ isWork: true, events: [REVIEW] }),
    await google.createUser({ events: [buildEvent('Gym', '11:00', '12:00')] }),
  );

  await openCalendar(page);

  const review = (await getGridEvent(page, 'Review').boundingBox())!;
  const gym = (await getGridEvent(page, 'Gym').boundingBox())!;
  expect(gym.y).toBe(review.y);
  expect(Math.abs(gym.x - review.x)).toBeGreaterThan(45);
});

test('calendar tab: the current-time line is 40 minutes above an 11:00 event', async ({
  page,
  app,
  google,
}) => {
  await app.connect(await google.createUser({ events: [REVIEW] }));

  await openCalendar(page);

  const line = (await page.getByTestId('now-line').boundingBox())!;
  const title = (await getGridEvent(page, 'Review').boundingBox())!;
  // The title sits 5 points into its event, and the line's dot reaches 4 above it.
  expect(title.y - line.y - 9).toBeCloseTo(40, -0.5);
});

test('calendar tab: Next day shows that day’s events', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ events: [REVIEW, buildEvent('Gym', '11:00', '12:00', TOMORROW)] }),
  );
  await openCalendar(page);
  await selectView(page, 'Day');

  await page.getByRole('button', { name: 'Next day' }).click();

  await expect(getGridEvent(page, 'Gym')).toBeInViewport();
  await expect(getGridEvent(page, 'Review')).not.toBeInViewport();
});

test('calendar tab: Next week shows that week’s events', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ events: [buildEvent('Gym', '11:00', '12:00', '2027-01-23')] }),
  );
  await openCalendar(page);
  await selectView(page, 'Week');

  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(getGridEvent(page, 'Gym')).toBeInViewport();
});

test('calendar tab: it follows the day selected on the Dashboard', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(
    await google.createUser({ events: [buildEvent('Gym', '11:00', '12:00', '2027-02-20')] }),
  );
  await openCalendar(page);
  await page.getByRole('tab', { name: 'Day' }).click();
  await goToDate(page, device, '2027-02-20');

  await openCalendar(page);

  await expect(getGridEvent(page, 'Gym')).toBeInViewport();
});

test('calendar tab: a day outside the downloaded range loads when opened', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(
    await google.createUser({ events: [buildEvent('Gym', '11:00', '12:00', '2026-06-10')] }),
  );
  await openCalendar(page);

  await goToDate(page, device, '2026-06-10');

  await expect(getGridEvent(page, 'Gym')).toBeInViewport();
});

test('calendar tab: an all-day event opens from its bar', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ events: [buildAllDayEvent('Offsite', TOMORROW, 2)] }),
  );
  await openCalendar(page);

  await page.getByRole('button', { name: 'Offsite, all day on Wednesday' }).click();

  await expect(page.getByRole('heading', { name: 'Offsite' })).toBeVisible();
});

test('calendar tab: a late event on the 25-hour day stays on that day', async ({
  page,
  app,
  device,
  google,
}) => {
  const events = [buildEvent('Night train', '23:15', '23:45', '2027-11-07')];
  await app.connect(await google.createUser({ events }));
  await openCalendar(page);

  await goToDate(page, device, '2027-11-07');

  const nextDay = page.getByRole('button', { name: /^Monday, November 8/ });
  const nextDayLeft = (await nextDay.boundingBox())!.x;
  await expect
    .poll(async () => (await getGridEvent(page, 'Night train').boundingBox())?.x)
    .toBeLessThan(nextDayLeft);
});

test('calendar tab: left open overnight, the grid starts on the new day', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(
    await google.createUser({ events: [REVIEW, buildEvent('Gym', '11:00', '12:00', TOMORROW)] }),
  );
  await openCalendar(page);
  await selectView(page, 'Day');
  await device.setForeground(false);
  await page.clock.setSystemTime(toDateTime('10:20', TOMORROW));
  await device.setForeground(true);
  await app.dismissBrief();

  await openCalendar(page);

  await expect(getGridEvent(page, 'Gym')).toBeInViewport();
  await expect(getGridEvent(page, 'Review')).not.toBeInViewport();
});
