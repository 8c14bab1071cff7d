import { buildEvent, buildTask, expect, test } from './support';
import {
  getButton,
  getField,
  getVisibleText,
  openEditForm,
  openItem,
  renameItem,
  saveForm,
} from './support/itemSteps';
import { buildMeeting, inviteUser } from './support/meetings';

const CONFLICT_MESSAGE = 'Your edit was overwritten by a newer change';

test('acceptance 8: a task renamed offline is renamed in Google after reconnecting', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await device.goOffline();

  await renameItem(page, 'Send quote', 'Send revised quote');
  await expect(getVisibleText(page, 'Offline – changes will sync')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Send revised quote' })).toBeVisible();
  await device.goOnline();

  await expect.poll(() => user.listTasks()).toMatchObject([{ title: 'Send revised quote' }]);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

test('an edit made while the server is unreachable survives a restart', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await app.blockApi();
  await renameItem(page, 'Send quote', 'Send revised quote');
  await app.waitForSync();

  await app.launch();
  await expect(page.getByRole('button', { name: /Send revised quote.*Waiting/ })).toBeVisible();
  await app.unblockApi();
  await app.pullToRefresh();

  await expect.poll(() => user.listTasks()).toMatchObject([{ title: 'Send revised quote' }]);
});

test('a change in Google while the form is open wins over the form’s edit', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await openEditForm(page, 'Send quote');
  await getField(page, 'Title').fill('Send revised quote');
  await device.goOffline();
  await user.updateTask('Send quote', { title: 'Send final quote' });
  await device.goOnline();
  await app.waitForSync();

  await saveForm(page);

  await expect(page.getByText(CONFLICT_MESSAGE)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Send final quote' })).toBeVisible();
  expect(await user.listTasks()).toMatchObject([{ title: 'Send final quote' }]);
});

test('an edit of a task deleted in Google can be saved as new', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await openEditForm(page, 'Send quote');
  await getField(page, 'Title').fill('Send revised quote');
  await user.deleteTask('Send quote');
  await saveForm(page);

  await getButton(page, 'Save as new').click();

  await expect.poll(() => user.listTasks()).toMatchObject([{ title: 'Send revised quote' }]);
});

test('switching an event to all day writes an exclusive end date', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ events: [buildEvent('Pottery fair', '11:00', '12:00')] });
  await app.connect(user);
  await openEditForm(page, 'Pottery fair');

  await page.getByRole('switch', { name: 'All day' }).click();
  await saveForm(page);

  await expect(getVisibleText(page, 'Today, all day')).toBeVisible();
  await expect
    .poll(() => user.findEvent('Pottery fair'))
    .toMatchObject({ start: { date: '2027-01-12' }, end: { date: '2027-01-13' } });
});

test('deleting an event warns about its guests', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ events: [buildMeeting('Design review')] }));
  await openItem(page, 'Design review');

  await getButton(page, 'Delete').click();

  await expect(page.getByRole('alertdialog')).toContainText('Guests will be told.');
});

test('a deleted event is deleted in Google', async ({ page, app, device, google }) => {
  const user = await google.createUser({ events: [buildMeeting('Design review')] });
  await app.connect(user);
  await openItem(page, 'Design review');

  await getButton(page, 'Delete').click();
  await device.answerDialog('Delete');

  await expect(page.getByText('Nothing planned – add something?')).toBeVisible();
  await expect.poll(() => user.listEvents()).toEqual([]);
});

test('a reply to an invitation reaches Google', async ({ page, app, google }) => {
  const user = await google.createUser();
  await inviteUser(user, 'Mortgage review');
  await app.connect(user);
  await openItem(page, 'Mortgage review');

  await page.getByRole('radio', { name: 'Maybe' }).click();

  await expect(page.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  await expect
    .poll(async () => (await user.findEvent('Mortgage review'))?.attendees)
    .toMatchObject([
      { responseStatus: 'accepted' },
      { email: user.email, responseStatus: 'tentative' },
    ]);
});

test('"Mark as done" completes the task in Google', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Water ferns')] });
  await app.connect(user);
  await openItem(page, 'Water ferns');

  await getButton(page, 'Mark as done').click();

  await expect.poll(() => user.listTasks()).toMatchObject([{ status: 'completed' }]);
});

test('"Mark as not done" reopens the task in Google', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Water ferns')] });
  await app.connect(user);
  await openItem(page, 'Water ferns');
  await getButton(page, 'Mark as done').click();
  await expect.poll(() => user.listTasks()).toMatchObject([{ status: 'completed' }]);

  await getButton(page, 'Mark as not done').click();

  await expect.poll(() => user.listTasks()).toMatchObject([{ status: 'needsAction' }]);
});

test('overlap: Item Detail names the other event and its account', async ({
  page,
  app,
  google,
}) => {
  await app.connect(
    await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }),
    await google.createUser({
      isWork: true,
      events: [buildEvent('Sprint demo', '15:30', '16:30')],
    }),
  );

  await openItem(page, 'Dentist');

  await expect(page.getByText('Clashes with Sprint demo (Work)')).toBeVisible();
});

test('"Keep editing" on closing the form keeps the typed text', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await openEditForm(page, 'Send quote');
  await getField(page, 'Title').fill('Send revised quote');

  await getButton(page, 'Close').click();
  await device.answerDialog('Keep editing');

  await expect(getField(page, 'Title')).toHaveValue('Send revised quote');
});

test('"Discard" on closing the form drops the edit', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await openEditForm(page, 'Send quote');
  await getField(page, 'Title').fill('Send revised quote');

  await getButton(page, 'Close').click();
  await device.answerDialog('Discard');

  await expect(page.getByRole('heading', { name: 'Send quote' })).toBeVisible();
});
