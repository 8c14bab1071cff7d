import { buildEvent, buildTask, defineScene, expect } from '../support';
import { searchFor } from '../support/calendarSteps';
import type { Fixtures } from '../support/test';

async function connectTwoAccounts({ app, google }: Fixtures): Promise<void> {
  const events = [buildEvent('Design review', '11:00', '12:30')];
  await app.connect(
    await google.createUser({ isWork: true, events }),
    await google.createUser({ tasks: [buildTask('Review the insurance offer')] }),
  );
}

defineScene('search-initial', async (fixtures) => {
  await connectTwoAccounts(fixtures);
  await searchFor(fixtures.page, '');
  await expect(fixtures.page.getByText(/^Covers tasks/)).toBeVisible();
});

defineScene('search-results', async ({ page, app, google }) => {
  await app.connect(await google.createDemoUser('work'), await google.createDemoUser('personal'));
  await searchFor(page, 'review');
  await expect(page.getByRole('heading', { name: /nearest first/ })).toBeVisible();
});

defineScene('search-account-sheet', async (fixtures) => {
  await connectTwoAccounts(fixtures);
  await searchFor(fixtures.page, 'review');
  await fixtures.page.getByRole('checkbox', { name: /^Account/ }).click();
  await expect(fixtures.page.getByRole('dialog', { name: 'Account' })).toBeVisible();
});

defineScene('search-empty-offline', async (fixtures) => {
  const { page, device } = fixtures;
  await connectTwoAccounts(fixtures);
  await device.goOffline();
  await searchFor(page, 'insurance');
  await page.getByRole('checkbox', { name: 'Events' }).click();
  await expect(page.getByText('Nothing found')).toBeVisible();
});
