import type { Page } from '@playwright/test';

import {
  buildAllDayEvent,
  buildEvent,
  buildTask,
  drag,
  expect,
  test,
  toDateTime,
  TOMORROW,
} from './support';
import { dragGridEvent, getGridEvent, openCalendar, selectView } from './support/calendarSteps';
import type { Device } from './support/device';
import type { GoogleUser } from './support/fakeGoogle';

const REVIEW = buildEvent('Review', '11:00', '12:00');
const TODAY_BUTTON = { name: /^Tuesday, January 12, today/ };

/** Polls Google for the start and end of the event titled `summary`, in the form of `toDateTime`. */
function pollTimes(user: GoogleUser, summary: string) {
  return expect.poll(async () => {
    const event = await user.findEvent(summary);
    return [event?.start, event?.end].map((time) => new Date(time?.dateTime ?? 0).toISOString());
  });
}

async function goToDate(page: Page, device: Device, date: string): Promise<void> {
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

test('calendar tab: a tap on a gap adds an event there', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [REVIEW] });
  await app.connect(user);
  await openCalendar(page);
  const { x, y } = (await getGridEvent(page, 'Review').boundingBox())!;

  await page.touchscreen.tap(x + 140, y + 120);
  await page.getByRole('textbox', { name: 'Title' }).fill('Lunch');
  await page.getByRole('button', { name: 'Save' }).click();

  await pollTimes(user, 'Lunch').toEqual([
    toDateTime('13:00', TOMORROW),
    toDateTime('14:00', TOMORROW),
  ]);
});

test('calendar tab: a drag moves an event and keeps its zone', async ({ page, app, google }) => {
  const timeZone = 'Europe/Berlin';
  const user = await google.createUser({
    events: [{ ...REVIEW, start: { ...REVIEW.start, timeZone }, end: { ...REVIEW.end, timeZone } }],
  });
  await app.connect(user);
  await openCalendar(page);

  await dragGridEvent(page, 'Review', { deltaX: 120, deltaY: 66 });

  await pollTimes(user, 'Review').toEqual([
    toDateTime('12:00', TOMORROW),
    toDateTime('13:00', TOMORROW),
  ]);
  expect((await user.findEvent('Review'))?.start?.timeZone).toBe('Europe/Berlin');
});

test('calendar tab: Undo takes a drag back', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [REVIEW] });
  await app.connect(user);
  await openCalendar(page);
  await dragGridEvent(page, 'Review', { deltaY: 66 });
  await pollTimes(user, 'Review').toEqual([toDateTime('12:00'), toDateTime('13:00')]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await pollTimes(user, 'Review').toEqual([toDateTime('11:00'), toDateTime('12:00')]);
});

test('calendar tab: dragging the end handle resizes an event', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [REVIEW] });
  await app.connect(user);
  await openCalendar(page);
  await dragGridEvent(page, 'Review');
  await expect(page.getByTestId('end-handle')).toHaveCount(1);

  await drag(page.getByTestId('end-handle'), { deltaY: 33, holdMs: 300 });

  await pollTimes(user, 'Review').toEqual([toDateTime('11:00'), toDateTime('12:30')]);
});

test('calendar tab: a drag asks first when guests will be told', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({
    events: [{ ...REVIEW, attendees: [{ email: 'sam@example.com' }] }],
  });
  await app.connect(user);
  await openCalendar(page);

  await dragGridEvent(page, 'Review', { deltaY: 66 });

  await expect(page.getByRole('alertdialog')).toContainText('Guests will be told');
  await device.answerDialog('Reschedule');
  await pollTimes(user, 'Review').toEqual([toDateTime('12:00'), toDateTime('13:00')]);
});

test('calendar tab: a read-only event does not drag', async ({ page, app, google }) => {
  const user = await google.createUser({
    otherCalendars: [{ entry: { summary: 'Team', accessRole: 'reader' }, events: [REVIEW] }],
  });
  await app.connect(user);
  await openCalendar(page);

  await dragGridEvent(page, 'Review', { deltaY: 66 });

  await expect(page.getByText('You can view this calendar, but not change it.')).toBeVisible();
  await app.waitForSync();
  await pollTimes(user, 'Review').toEqual([toDateTime('11:00'), toDateTime('12:00')]);
});

test('calendar tab: a task is completed from its day’s sheet', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await openCalendar(page);
  await page.getByRole('button', TODAY_BUTTON).click();

  await page.getByRole('dialog').getByRole('checkbox', { name: 'Complete Pay rent' }).click();

  await expect.poll(() => user.findTask('Pay rent')).toMatchObject({ status: 'completed' });
});

test('calendar tab: a task opens from its day’s sheet', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Pay rent')] }));
  await openCalendar(page);
  await page.getByRole('button', TODAY_BUTTON).click();

  await page.getByRole('dialog').getByText('Pay rent').click();

  await expect(page.getByRole('heading', { name: 'Pay rent' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('calendar tab: a task gets a time block from its day’s sheet', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await openCalendar(page);
  await page.getByRole('button', TODAY_BUTTON).click();

  await page.getByRole('button', { name: 'Block time for Pay rent' }).click();
  await device.pickTime('19:00');

  await expect(getGridEvent(page, 'Pay rent')).toBeInViewport();
  await pollTimes(user, 'Pay rent').toEqual([toDateTime('19:00'), toDateTime('19:30')]);
});

test('account filter: the Calendar shows one account until the filter is cleared', async ({
  page,
  app,
  google,
}) => {
  await app.connect(
    await google.createUser({ isWork: true, events: [REVIEW] }),
    await google.createUser({ events: [buildEvent('Gym', '13:00', '14:00')] }),
  );
  await openCalendar(page);
  const filter = page.getByRole('checkbox', { name: 'Only Personal' });

  await filter.click();
  await expect(getGridEvent(page, 'Review')).toHaveCount(0);
  await expect(getGridEvent(page, 'Gym')).toBeInViewport();

  await filter.click();
  await expect(getGridEvent(page, 'Review')).toBeInViewport();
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
