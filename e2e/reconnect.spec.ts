import { buildEvent, buildTask, expect, test } from './support';

test('acceptance 11: a revoked account is greyed with Reconnect, and the other stays normal', async ({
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
  await personal.revokeAccess();

  await app.pullToRefresh();

  await expect(page.getByText('Personal is signed out')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reconnect Personal' })).toBeVisible();
  await expect(page.getByText('Dentist')).toHaveCSS('color', 'rgb(106, 101, 88)');
  await expect(page.getByText('Budget sync')).toHaveCSS('color', 'rgb(29, 27, 23)');
});

test('reconnect: a task completed while signed out reaches Google afterwards', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  await user.revokeAccess();
  await app.pullToRefresh();
  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();

  await app.grantConsent(page.getByRole('button', { name: 'Reconnect Personal' }), user);

  await expect(page.getByText('Personal is signed out')).toBeHidden();
  await expect.poll(() => user.findTask('Pay rent')).toMatchObject({ status: 'completed' });
});

test('reconnect: a different Google account is refused, and the message names the right one', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser();
  await app.connect(user);
  await user.revokeAccess();
  await app.pullToRefresh();

  await app.grantConsent(
    page.getByRole('button', { name: 'Reconnect Personal' }),
    await google.createUser(),
  );

  await expect(page.getByText(`Choose ${user.email} to reconnect Personal.`)).toBeVisible();
  await expect(page.getByText('Personal is signed out')).toBeVisible();
});
