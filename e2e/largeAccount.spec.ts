import type { Page } from '@playwright/test';

import type { components } from '@/lib/api/schema';
import { toPlainDate } from '@/lib/date';
import type { PlainDate } from '@/lib/model';

import { expect, test, TODAY } from './support';
import type { GoogleEvent } from './support/googleItems';
import { TIMEZONE } from './support/time';

const SIZE = { calendars: 5, taskLists: 3, events: 5000, tasks: 1000, itemsPerDay: 4 };

function getStartDate({ start }: GoogleEvent): PlainDate {
  return toPlainDate(Date.parse(start?.dateTime ?? ''), TIMEZONE);
}

function filterByStartDate(events: GoogleEvent[], date: PlainDate): GoogleEvent[] {
  return events.filter((event) => getStartDate(event) === date);
}

/** Lets the first `POST /sync` through and leaves the others pending. */
async function holdLaterPages(page: Page): Promise<void> {
  let requestCount = 0;
  await page.route('**/sync', async (route) => {
    requestCount += 1;
    if (requestCount === 1) await route.continue();
  });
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

test('large account: today is on screen after the first page', async ({ page, app, google }) => {
  const user = await google.createLargeUser(SIZE);
  const todayEvents = filterByStartDate(await user.listEvents(), TODAY);
  expect(todayEvents).toHaveLength(3);
  const receivedIds = recordReceivedIds(page);
  await holdLaterPages(page);

  await app.launch();
  await app.grantConsent(page.getByRole('button', { name: 'Connect Google account' }), user);

  for (const { summary } of todayEvents) {
    await expect(page.getByText(summary ?? '', { exact: true })).toBeAttached();
  }
  await expect(page.getByRole('progressbar', { name: 'Syncing Personal' })).toBeVisible();
  expect(receivedIds.size).toBeLessThan(2000);
});

test('large account: 5,000 events and 1,000 tasks sync completely', async ({
  page,
  app,
  device,
  google,
}) => {
  test.slow();
  const user = await google.createLargeUser(SIZE);
  const events = await user.listEvents();
  const googleIds = [...events, ...(await user.listTasks())].map(({ id }) => id ?? '');
  expect(googleIds).toHaveLength(6000);
  const lastDate = events
    .map(getStartDate)
    .reduce((latest, date) => (date > latest ? date : latest));
  const receivedIds = recordReceivedIds(page);

  await app.launch();
  await app.grantConsent(page.getByRole('button', { name: 'Connect Google account' }), user);

  const progress = page.getByRole('progressbar', { name: 'Syncing Personal' });
  await expect(progress).toBeVisible();
  await expect(progress).toBeHidden({ timeout: 120_000 });
  expect(googleIds.filter((id) => !receivedIds.has(id))).toEqual([]);
  // Offline, the day can come only from the phone's database.
  await device.goOffline();
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await device.pickDate(lastDate);
  await expect(page.getByText(/^\d+ events?/).first()).toContainText(
    `${filterByStartDate(events, lastDate).length} event`,
  );
});
