import { buildEvent, buildTask, expect, test } from './support';
import {
  createGroupFromChooser,
  getButton,
  getField,
  getVisibleText,
  makeDraft,
  openEditForm,
  openItem,
  renameItem,
  saveForm,
} from './support/itemSteps';
import { buildMeeting } from './support/meetings';

test.describe('in Brisbane', () => {
  test.use({ timezoneId: 'Australia/Brisbane', startTime: '2027-01-12T08:00:00+10:00' });

  test('a due date does not drift over repeated saves', async ({ page, app, device, google }) => {
    const user = await google.createUser({ tasks: [buildTask('Renew permit')] });
    await app.connect(user);
    await openEditForm(page, 'Renew permit');
    await getButton(page, /^Due date/).click();
    await device.pickDate('2027-02-12');
    await saveForm(page);

    for (let saveCount = 0; saveCount < 2; saveCount += 1) {
      await app.waitForSync();
      await getButton(page, 'Edit').click();
      await saveForm(page);
    }
    await app.waitForSync();

    await expect(getVisibleText(page, 'Due Friday, Feb 12')).toBeVisible();
    expect(await user.listPatches()).toEqual([{ due: '2027-02-12T00:00:00.000Z' }]);
  });
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago', startTime: '2027-02-09T10:00:00-06:00' });

  const supplierCall = {
    summary: 'Supplier call',
    start: { dateTime: '2027-02-10T09:00:00+11:00', timeZone: 'Australia/Sydney' },
    end: { dateTime: '2027-02-10T10:00:00+11:00', timeZone: 'Australia/Sydney' },
  };

  test('an event from Sydney shows both times and is not written to', async ({
    page,
    app,
    google,
  }) => {
    const user = await google.createUser({ events: [supplierCall] });
    await app.connect(user);

    await openItem(page, 'Supplier call');

    await expect(getVisibleText(page, /^Today, (16:00|4:00\sPM)/)).toBeVisible();
    await expect(page.getByText(/^Wed, Feb 10, 0?9:00.* in Sydney$/)).toBeVisible();
    expect(await user.listPatches()).toEqual([]);
  });

  test('a moved event keeps its zone and its duration', async ({ page, app, device, google }) => {
    const user = await google.createUser({ events: [supplierCall] });
    await app.connect(user);
    await openEditForm(page, 'Supplier call');

    await getButton(page, /^Start time/).click();
    await device.pickTime('17:00');
    await saveForm(page);
    await app.waitForSync();

    const actual = await user.findEvent('Supplier call');
    expect(actual?.start?.timeZone).toBe('Australia/Sydney');
    expect(Date.parse(actual?.start?.dateTime ?? '')).toBe(Date.parse('2027-02-10T10:00:00+11:00'));
    expect(Date.parse(actual?.end?.dateTime ?? '')).toBe(Date.parse('2027-02-10T11:00:00+11:00'));
  });
});

test('"Restore my edit" keeps both the offline title and the notes from the web', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await device.goOffline();
  await renameItem(page, 'Send quote', 'Send revised quote');
  await user.updateTask('Send quote', { notes: 'add freight' });

  await device.goOnline();
  await expect(page.getByText('Your edit was overwritten by a newer change')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Send quote' })).toBeVisible();
  await getButton(page, 'Restore my edit').click();

  await expect
    .poll(() => user.listTasks())
    .toMatchObject([{ title: 'Send revised quote', notes: 'add freight' }]);
});

test('renaming a meeting keeps its guests, link, reminder and HTML notes', async ({
  page,
  app,
  google,
}) => {
  const meeting = buildMeeting('Budget review');
  const user = await google.createUser({ events: [meeting] });
  await app.connect(user);

  await renameItem(page, 'Budget review', 'Budget sign-off');

  const { attendees, hangoutLink, description } = meeting;
  const reminders = { overrides: [{ method: 'popup', minutes: 15 }] };
  await expect
    .poll(() => user.findEvent('Budget sign-off'))
    .toMatchObject({ attendees, hangoutLink, reminders, description });
  expect(await user.listPatches()).toEqual([{ summary: 'Budget sign-off' }]);
});

test('editing a task’s notes does not send its due date', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Ring clinic')] });
  await app.connect(user);
  await openEditForm(page, 'Ring clinic');

  await getField(page, 'Notes').fill('Ask for Dr Obi');
  await saveForm(page);

  await expect.poll(() => user.listPatches()).toEqual([{ notes: 'Ask for Dr Obi' }]);
});

test('notes near the size limit survive grouping', async ({ page, app, google }) => {
  const notes = 'n'.repeat(8185);
  const user = await google.createUser({ tasks: [{ ...buildTask('Read contract'), notes }] });
  await app.connect(user);
  await openItem(page, 'Read contract');

  await createGroupFromChooser(page, 'Launch');
  await app.waitForSync();

  await expect(getButton(page, 'Group Launch')).toBeVisible();
  expect(await user.listTasks()).toMatchObject([{ notes }]);
});

test('notes past the size limit get an error and stay in the field', async ({
  page,
  app,
  google,
}) => {
  const notes = 'n'.repeat(8205);
  await app.connect(await google.createUser({ tasks: [buildTask('Read contract')] }));
  await openEditForm(page, 'Read contract');

  await getField(page, 'Notes').fill(notes);

  await expect(page.getByText('Use 8192 characters or fewer (13 too many)')).toBeVisible();
  await expect(getField(page, 'Notes')).toHaveValue(notes);
});

test('the error of an over-long title is in view on a small phone', async ({
  page,
  app,
  google,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.connect(await google.createUser());
  await makeDraft(page, 'Dentist Friday 3pm for an hour');

  await getField(page, 'Title').fill('Dentist, then the pharmacy. '.repeat(8));

  await expect(page.getByText('Use 200 characters or fewer')).toBeInViewport({ ratio: 1 });
});

test('deleting the first occurrence keeps the rest of the series', async ({
  page,
  app,
  device,
  google,
}) => {
  const series = {
    ...buildEvent('Spanish class', '18:00', '19:00'),
    recurrence: ['RRULE:FREQ=DAILY;COUNT=3'],
  };
  const user = await google.createUser({ events: [series] });
  await app.connect(user);
  await openItem(page, 'Spanish class');
  await getButton(page, 'Delete').click();
  await device.answerDialog('Delete');
  await app.waitForSync();

  await user.control.post('/expire-sync-tokens');
  await app.pullToRefresh();

  await expect(page.getByText('Nothing planned – add something?')).toBeVisible();
  const { data } = await user.api.get('/calendar/v3/calendars/primary/events?singleEvents=true');
  expect(data.items).toHaveLength(2);
  await getButton(page, 'Next day').click();
  await openItem(page, 'Spanish class');
});

test.describe('a task assigned from a document', () => {
  const task = { ...buildTask('Check figures'), assignmentInfo: { surfaceType: 'DOCUMENT' } };

  test('is grouped without a write to Google', async ({ page, app, google }) => {
    const user = await google.createUser({ isWork: true, tasks: [task] });
    await app.connect(user);
    await openItem(page, 'Check figures');

    await createGroupFromChooser(page, 'Launch');
    await app.waitForSync();

    await expect(getButton(page, 'Group Launch')).toBeVisible();
    expect(await user.listPatches()).toEqual([]);
  });

  test('warns about the document before it is deleted', async ({ page, app, google }) => {
    await app.connect(await google.createUser({ isWork: true, tasks: [task] }));
    await openItem(page, 'Check figures');

    await getButton(page, 'Delete').click();

    await expect(page.getByRole('alertdialog')).toContainText('also removes it from the document');
  });
});

test('Join opens a Meet call as the invited account', async ({ page, context, app, google }) => {
  const work = await google.createUser({ isWork: true, events: [buildMeeting('Design review')] });
  await app.connect(await google.createUser(), work);
  await context.route('https://meet.google.com/**', (route) => route.fulfill({ body: 'Meet' }));
  await openItem(page, 'Design review');

  const [request] = await Promise.all([
    context.waitForEvent('request', (candidate) => candidate.url().includes('meet.google.com')),
    getButton(page, 'Join video call').click(),
  ]);

  expect(new URL(request.url()).searchParams.get('authuser')).toBe(work.email);
});
