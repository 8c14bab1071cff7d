import { buildTask, expect, test } from './support';
import { getButton, getField, openItem, waitForSheet } from './support/itemSteps';
import { openSettings } from './support/settingsSteps';

test('a sheet that is closed before it slides in leaves the screen', async ({
  page,
  app,
  google,
}) => {
  await app.connect(await google.createUser());
  await openSettings(page);
  const closing = await page.evaluateHandle(() => ({
    isPressed: new Promise((resolve) => {
      const observer = new MutationObserver(() => {
        const backdrop = document.querySelector<HTMLElement>('[aria-label="Close sheet"]');
        if (!backdrop) return;
        observer.disconnect();
        backdrop.click();
        resolve(true);
      });
      observer.observe(document.body, { childList: true, subtree: true });
    }),
  }));

  await getButton(page, /^Appearance /).click();
  await closing.evaluate(({ isPressed }) => isPressed);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that opens from another stays when that one has left', async ({
  page,
  app,
  google,
}) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await openItem(page, 'Send quote');
  await getButton(page, /^Group /).click();
  await waitForSheet(page, 'Group');

  await getButton(page, 'New group').click();
  await expect(page.getByRole('dialog', { name: 'Group', exact: true })).toHaveCount(0);

  await waitForSheet(page, 'New group');
  await expect(getField(page, 'Name')).toBeFocused();
});
