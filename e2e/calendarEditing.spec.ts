import { buildEvent, buildTask, drag, expect, test, toDateTime, TOMORROW } from './support';
import { dragGridEvent, getGridEvent, openCalendar } from './support/calendarSteps';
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

test('calendar tab: a drag moves an event to another day and time', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ events: [REVIEW] });
  await app.connect(user);
  await openCalendar(page);

  await dragGridEvent(page, 'Review', { deltaX: 120, deltaY: 66 });

  await pollTimes(user, 'Review').toEqual([
    toDateTime('12:00', TOMORROW),
    toDateTime('13:00', TOMORROW),
  ]);
});

test('calendar tab: a dragged event keeps its time zone', async ({ page, app, google }) => {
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
  expect((await user.findEvent('Review'))?.start?.timeZone).toBe(timeZone);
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
