import { expect, test } from './support';
import { getButton } from './support/itemSteps';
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
