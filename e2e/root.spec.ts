import { buildEvent, expect, test, toDateTime, TOMORROW } from './support';

test('a link into the app opens Welcome while no account is connected', async ({ app, page }) => {
  await app.launch('/settings');

  await expect(page.getByRole('button', { name: 'Connect Google account' })).toBeVisible();
});

test('an unknown route leads on to the Dashboard', async ({ app, device, google, page }) => {
  await app.connect(await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }));
  await device.openLink('/no-such-screen');

  await page.getByRole('button', { name: 'Go to today' }).click();

  await expect(page.getByRole('button', { name: /Dentist/ })).toBeVisible();
});

test('saved items show after a restart without the server', async ({ app, google, page }) => {
  await app.connect(await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] }));
  await app.blockApi();

  await app.launch();

  await expect(page.getByRole('button', { name: /Dentist/ })).toBeVisible();
});

test('returning to the foreground syncs', async ({ app, device, google, page }) => {
  const user = await google.createUser();
  await app.blockLiveUpdates();
  await app.connect(user);
  await device.setForeground(false);
  await user.createEvent(buildEvent('Dentist', '15:00', '16:00'));

  await device.setForeground(true);

  await expect(page.getByRole('button', { name: /Dentist/ })).toBeVisible();
});

test.describe('shortly before midnight', () => {
  test.use({ startTime: toDateTime('23:55') });

  test('the Dashboard moves to the next day at midnight', async ({ app, google, page }) => {
    await app.connect(
      await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00', TOMORROW)] }),
    );

    await page.clock.fastForward('06:00');

    await expect(page.getByText('Wednesday', { exact: true }).first()).toBeVisible();
    await expect(page.getByRole('button', { name: /Dentist/ })).toBeVisible();
  });
});
