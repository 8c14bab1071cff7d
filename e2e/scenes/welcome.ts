import { defineScene, expect } from '../support';

const CONNECT_BUTTON = { name: 'Connect Google account' };

defineScene('welcome', async ({ page, app }) => {
  await app.launch();
  await expect(page.getByRole('button', CONNECT_BUTTON)).toBeVisible();
});

defineScene('welcome-refused', async ({ page, app }) => {
  await app.launch();
  await app.refuseConsent(page.getByRole('button', CONNECT_BUTTON));
  await expect(page.getByText('Access needed')).toBeVisible();
});

defineScene('welcome-first-sync', async ({ page, app, google }) => {
  // A handler that never answers keeps the request pending.
  await page.route('**/sync', () => undefined);
  await app.launch();
  await app.grantConsent(
    page.getByRole('button', CONNECT_BUTTON),
    await google.createUser({ isWork: true }),
  );
  await expect(page.getByRole('progressbar', { name: 'Syncing Work' })).toBeVisible();
});
