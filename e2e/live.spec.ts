import type { Browser, Page } from '@playwright/test';

import { PREVIEW_KEYS } from '../dev/browser/previewState';
import { buildEvent, buildTask, expect, test } from './support';
import { App } from './support/app';
import { Device } from './support/device';
import type { GoogleUser } from './support/fakeGoogle';
import { START_TIME } from './support/time';

/** The server opens the calendar's channel after the first sync, which causes one more sync. */
async function waitForChannel(app: App, user: GoogleUser): Promise<void> {
  await expect.poll(async () => (await user.control.get('/channels')).data).toHaveLength(1);
  await app.waitForSync();
}

/** Connects `user` on another phone, which talks only to the second replica. */
async function connectToReplica(browser: Browser, user: GoogleUser): Promise<Page> {
  const replicaUrl = String(process.env.E2E_REPLICA_URL);
  const page = await browser.newPage();
  await page.clock.install({ time: START_TIME });
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: PREVIEW_KEYS.apiUrl,
    value: replicaUrl,
  });
  await new App(page, new Device(page), replicaUrl).connect(user);
  return page;
}

test('live update: an event renamed in Google shows, with no refresh', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser({ events: [buildEvent('Lunch', '12:00', '13:00')] });
  await app.connect(user);
  await waitForChannel(app, user);

  await user.updateEvent('Lunch', { summary: 'Picnic with Sam' });

  await expect(page.getByText('Picnic with Sam').first()).toBeVisible();
});

// Tasks has no push, so only the other replica can report this edit.
test('live update: an edit through one replica reaches a phone on the other', async ({
  page,
  app,
  browser,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Pay rent')] });
  await app.connect(user);
  const otherPage = await connectToReplica(browser, user);
  const otherCheckbox = otherPage.getByRole('checkbox', { name: /Pay rent/, checked: false });
  await expect(otherCheckbox).toBeVisible();

  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();
  await expect.poll(() => user.findTask('Pay rent')).toMatchObject({ status: 'completed' });

  await expect(otherCheckbox).toBeHidden();
  await otherPage.close();
});

test('live update: a change made while the socket was down shows after it reconnects', async ({
  page,
  app,
  google,
}) => {
  const user = await google.createUser();
  await app.blockLiveUpdates();
  await app.connect(user);
  await user.createTask(buildTask('Pay rent'));

  await page.routeWebSocket(/\/live$/, (socket) => socket.connectToServer());
  await page.clock.fastForward('02:00');

  await expect(page.getByRole('checkbox', { name: 'Complete Pay rent' })).toBeVisible();
});
