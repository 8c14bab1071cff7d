import { buildTask, expect, test } from './support';
import { getButton, getVisibleText } from './support/itemSteps';
import { completeTask, getHeading, openSyncActivity } from './support/settingsSteps';

const EMPTY_TITLE = 'Every change is in Google';

test('an offline edit is listed until it reaches Google', async ({ page, app, device, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await device.goOffline();
  await completeTask(page, 'Pay rent');
  await openSyncActivity(page);
  await expect(getHeading(page, 'Waiting · 1')).toBeVisible();

  await device.goOnline();

  await expect(getHeading(page, EMPTY_TITLE)).toBeVisible();
  expect(await user.findTask('Pay rent')).toMatchObject({ status: 'completed' });
});

test('a conflicted edit is restored on top of Google’s version', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  await user.updateTask('Send quote', { notes: 'add freight' });
  await page.getByRole('checkbox', { name: 'Complete Send quote' }).click();
  await openSyncActivity(page);

  await getButton(page, 'Restore my edit: Send quote').click();

  await expect(getHeading(page, EMPTY_TITLE)).toBeVisible();
  expect(await user.listTasks()).toMatchObject([{ notes: 'add freight', status: 'completed' }]);
});

test('the edit of a task deleted in Google is saved as a new task', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Return drill')] });
  await app.connect(user);
  await user.deleteTask('Return drill');
  await completeTask(page, 'Return drill');
  await openSyncActivity(page);

  await getButton(page, 'Save as new: Return drill').click();

  await expect(getHeading(page, EMPTY_TITLE)).toBeVisible();
  expect(await user.listTasks()).toMatchObject([{ title: 'Return drill', status: 'completed' }]);
});

test('the toast of a rejected edit leads to its reason', async ({ page, app, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await user.addFault({ status: 403, reason: 'forbidden', method: 'PATCH' });
  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();

  await getButton(page, 'See why').click();

  await expect(
    getVisibleText(page, 'Google doesn’t let this account make this change.'),
  ).toBeVisible();
});

test('dismissing a rejected edit leaves Google as it is', async ({ page, app, device, google }) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await user.addFault({ status: 403, reason: 'forbidden', method: 'PATCH' });
  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();
  await getButton(page, 'See why').click();

  await getButton(page, 'Dismiss: Pay rent').click();
  await device.answerDialog('Dismiss');

  await expect(getHeading(page, EMPTY_TITLE)).toBeVisible();
  expect(await user.findTask('Pay rent')).toMatchObject({ status: 'needsAction' });
});
