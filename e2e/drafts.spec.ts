import { buildEvent, expect, test, toDateTime, TOMORROW } from './support';
import type { GoogleEvent } from './support/googleItems';
import {
  chooseOption,
  getButton,
  getField,
  getSentenceField,
  getVisibleText,
  makeDraft,
  openQuickAdd,
  saveForm,
  typeSentence,
} from './support/itemSteps';

const SENTENCE = 'Dentist Friday 3pm for an hour';
const FRIDAY = '2027-01-15';

function listDateTimes(event: GoogleEvent | undefined): string[] {
  return [event?.start, event?.end].flatMap((time) =>
    time?.dateTime ? new Date(time.dateTime).toISOString() : [],
  );
}

test('acceptance 4: a sentence becomes a draft, and Save puts it in Google Calendar', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser();
  await app.connect(user);

  await makeDraft(page, SENTENCE);
  await expect(page.getByRole('radio', { name: 'Event' })).toBeChecked();
  await expect(getField(page, 'Title')).toHaveValue('Dentist');
  await expect(getButton(page, /^Start date/)).toHaveText('Fri, Jan 15');
  await expect(getButton(page, /^Start time/)).toHaveText(/^(15:00|3:00\sPM)$/);
  await expect(getButton(page, /^End time/)).toHaveText(/^(16:00|4:00\sPM)$/);
  await saveForm(page);

  await expect
    .poll(async () => listDateTimes(await user.findEvent('Dentist')))
    .toEqual([toDateTime('15:00', FRIDAY), toDateTime('16:00', FRIDAY)]);
});

test('acceptance 5: Discard adds nothing on the phone or in Google', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser();
  await app.connect(user);
  await makeDraft(page, 'Dentist today 3pm');

  await getButton(page, 'Discard').click();
  await app.waitForSync();
  await app.launch();
  await app.waitForSync();

  await expect(page.getByText('Nothing planned – add something?')).toBeVisible();
  await expect(page.getByText('You have an unsaved draft')).toBeHidden();
  expect(await user.listEvents()).toEqual([]);
});

test('acceptance 6: an end before the start disables Save and says why', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(await google.createUser());
  await makeDraft(page, SENTENCE);

  await getButton(page, /^End time/).click();
  await device.pickTime('14:00');

  await expect(page.getByText('End must be after start')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('overlap: the form names the other account’s event and moves to the free slot', async ({
  page,
  app,
  google,
}) => {
  const personal = await google.createUser();
  const events = [buildEvent('Sprint demo', '15:00', '16:00', FRIDAY)];
  await app.connect(personal, await google.createUser({ isWork: true, events }));
  await makeDraft(page, SENTENCE);

  await expect(page.getByText('Clashes with Sprint demo (Work)')).toBeVisible();
  await getButton(page, /^Try /).click();
  await expect(page.getByText('Clashes with')).toBeHidden();
  await saveForm(page);

  await expect
    .poll(async () => listDateTimes(await personal.findEvent('Dentist')))
    .toEqual([toDateTime('16:00', FRIDAY), toDateTime('17:00', FRIDAY)]);
});

test('overlap: the warning does not block saving', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [buildEvent('Gym', '15:00', '16:00', FRIDAY)] });
  await app.connect(user);
  await makeDraft(page, SENTENCE);
  await expect(page.getByText('Clashes with Gym (Personal)')).toBeVisible();

  await saveForm(page);

  await expect
    .poll(async () => listDateTimes(await user.findEvent('Dentist')))
    .toEqual([toDateTime('15:00', FRIDAY), toDateTime('16:00', FRIDAY)]);
});

test('after Save a toast names the chosen calendar', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ otherCalendars: [{ entry: { summary: 'Family' } }] }),
  );
  await makeDraft(page, SENTENCE);
  await chooseOption(page, 'Calendar', 'Family');

  await saveForm(page);

  await expect(page.getByText('Saved to Personal · Family')).toBeVisible();
});

test('the toast after Save opens the item', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, SENTENCE);
  await saveForm(page);

  await getButton(page, 'Open').click();

  await expect(page.getByRole('heading', { name: 'Dentist' })).toBeVisible();
});

test('a changed draft is offered again after the app is killed', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, SENTENCE);
  await getField(page, 'Notes').fill('Bring the insurance card');
  await app.waitForSync();

  await app.launch();
  await getButton(page, 'Review').click();

  await expect(getField(page, 'Notes')).toHaveValue('Bring the insurance card');
});

test('a draft request times out after 15 seconds, and Retry sends the same text', async ({
  page,
  app,
  google,
}) => {
  await app.connect(await google.createUser());
  await page.route('**/drafts', () => undefined, { times: 1 });
  await typeSentence(page, SENTENCE);

  await getButton(page, 'Make draft').click();
  await expect(page.getByText('That took too long')).toBeVisible({ timeout: 20_000 });
  await expect(getSentenceField(page)).toHaveValue(SENTENCE);
  await getButton(page, 'Retry').click();

  await expect(getField(page, 'Title')).toHaveValue('Dentist');
});

test('offline, "Add manually" saves a task that reaches Google later', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser();
  await app.connect(user);
  await device.goOffline();
  await openQuickAdd(page);
  await expect(page.getByText('AI drafts need a connection')).toBeVisible();

  await getButton(page, 'Add manually').click();
  await getField(page, 'Title').fill('Order toner');
  await page.getByRole('radio', { name: 'Task' }).click();
  await getButton(page, /^Due date/).click();
  await device.pickDate(TOMORROW);
  await saveForm(page);
  await expect(getVisibleText(page, '1 waiting')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => user.listTasks())
    .toMatchObject([{ title: 'Order toner', due: '2027-01-13T00:00:00.000Z' }]);
});
