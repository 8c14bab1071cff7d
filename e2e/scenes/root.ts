import { defineScene, expect } from '../support';

defineScene('root-unknown-route', async ({ app, page }) => {
  await app.launch('/no-such-screen');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
});

defineScene('root-database-error', async ({ app, page }) => {
  // SQLite runs in a worker in the preview, so without workers the database cannot open.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await app.launch();
  await expect(page.getByText('Your day didn’t open')).toBeVisible();
});

defineScene('root-render-error', async ({ app, page }) => {
  await page.addInitScript(() => {
    // The root layout reads the locale while it renders, and React logs the error that it catches.
    Object.defineProperty(navigator, 'languages', {
      get() {
        throw new Error('navigator.languages is unavailable');
      },
    });
    console.error = () => {};
  });
  await app.launch();
  await expect(page.getByText('Something went wrong')).toBeVisible();
});
