import { buildEvent, expect, test } from './support';

const ACCESS_NEEDED = 'Access needed to show your calendar and tasks';

test('acceptance 1: a first account lists both of its events under Today, in its color', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({
    isWork: true,
    events: [
      buildEvent('Stand-up', '09:00', '09:30'),
      buildEvent('Design review', '14:00', '15:00'),
    ],
  });

  await app.connect(user);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  for (const title of ['Stand-up', 'Design review']) {
    const accountLabel = page
      .getByRole('button', { name: title })
      .getByText('Work', { exact: true });
    const accountDot = accountLabel.locator('xpath=preceding-sibling::*');
    await expect(accountDot).toHaveCSS('background-color', 'rgb(59, 111, 182)');
  }
  expect(await user.listEvents()).toHaveLength(2);
});

test('refused consent: Welcome says that access is needed, and a retry connects', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] });
  await app.launch();

  await app.refuseConsent(page.getByRole('button', { name: 'Connect Google account' }));
  await expect(page.getByText(ACCESS_NEEDED)).toBeVisible();
  await app.grantConsent(page.getByRole('button', { name: 'Try again' }), user);

  await expect(page.getByRole('button', { name: 'Dentist' })).toBeVisible();
});

test('refused consent: an unticked scope counts as a refusal', async ({ page, app, google }) => {
  const user = await google.createUser();
  await app.launch();

  const popup = await app.openConsent(page.getByRole('button', { name: 'Connect Google account' }));
  await popup.getByLabel(/Another account.s email/).fill(user.email);
  await popup.getByLabel('Google Tasks').uncheck();
  await popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });

  await expect(page.getByText(ACCESS_NEEDED)).toBeVisible();
});
