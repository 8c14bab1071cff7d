import type { Page } from '@playwright/test';

import type { components } from '@/lib/api/schema';
import { toPlainDate } from '@/lib/date';

import { expect, test, TODAY } from './support';
import type { GoogleEvent } from './support/googleItems';
import { TIMEZONE } from './support/time';

const SIZE = { calendars: 5, taskLists: 3, events: 5000, tasks: 1000, itemsPerDay: 4 };

function getStartDate({ start }: GoogleEvent): string {
  return toPlainDate(Date.parse(start?.dateTime ?? ''), TIMEZONE);
}

/** Lets the first `POST /sync` through and holds the others until the returned function is called. */
async function holdLaterPages(page: Page): Promise<() => void> {
  let releasePages = (): void => undefined;
  const released = new Promise<void>((resolve) => {
    releasePages = resolve;
  });
  let requestCount = 0;
  await page.route('**/sync', async (route) => {
    requestCount += 1;
    if (requestCount > 1) await released;
    await route.continue();
  });
  return releasePages;
}

/** Returns a set that fills with the Google id of each item that the app receives. */
function recordReceivedIds(page: Page): Set<string> {
  const remoteIds = new Set<string>();
  page.on('response', async (response) => {
    if (!response.url().endsWith('/sync')) return;
    const { pages } = (await response.json()) as components['schemas']['SyncResponse'];
    for (const { events, tasks } of pages) {
      for (const { remoteId } of [...events, ...tasks]) remoteIds.add(remoteId);
    }
  });
  return remoteIds;
}

test('large account: 5,000 events and 1,000 tasks sync completely, today on screen first', async ({
  page,
  app,
  device,
  google,
}) => {
  test.slow();
  const user = await google.createLargeUser(SIZE);
  const events = await user.listEvents();
  const googleIds = [...events, ...(await user.listTasks())].map(({ id }) => id ?? '');
  const todayEvents = events.filter((event) => getStartDate(event) === TODAY);
  const lastEvent = events.reduce((a, b) => (getStartDate(a) > getStartDate(b) ? a : b));
  expect([googleIds.length, todayEvents.length]).toEqual([6000, 3]);
  const receivedIds = recordReceivedIds(page);
  const releasePages = await holdLaterPages(page);

  await app.launch();
  await app.grantConsent(page.getByRole('button', { name: 'Connect Google account' }), user);

  for (const { summary } of todayEvents) {
    await expect(page.getByText(summary ?? '', { exact: true })).toBeAttached();
  }
  const progress = page.getByRole('progressbar', { name: 'Syncing Personal' });
  await expect(progress).toBeVisible();
  expect(receivedIds.size).toBeLessThan(2000);

  releasePages();

  await expect(progress).toBeHidden({ timeout: 120_000 });
  expect(googleIds.filter((id) => !receivedIds.has(id))).toEqual([]);
  // Offline, the day can come only from the phone's database.
  await device.goOffline();
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await device.pickDate(getStartDate(lastEvent));
  await expect(page.getByText(/^\d+ events?/).first()).toContainText(
    `${events.filter((event) => getStartDate(event) === getStartDate(lastEvent)).length} event`,
  );
});
