import { defineScene, expect } from '../support';

defineScene('root-unknown-route', async ({ app, page }) => {
  await app.launch('/no-such-screen');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
});

defineScene('root-database-error', async ({ app, page }) => {
  // SQLite is WebAssembly in the preview, so without this file the database cannot open.
  await page.context().route('**/*.wasm', (route) => route.abort());
  await app.launch();
  await expect(page.getByText('Your day didn’t open')).toBeVisible();
});
