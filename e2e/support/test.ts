import { expect, type Page, test as baseTest } from '@playwright/test';

import { PREVIEW_KEYS } from '../../dev/browser/previewState';
import { App } from './app';
import { Device } from './device';
import { FakeGoogle } from './fakeGoogle';
import { START_TIME, TIMEZONE } from './time';

export type Fixtures = { page: Page; app: App; device: Device; google: FakeGoogle };

type Options = {
  /** The browser's clock when the test starts, in RFC 3339. It runs on from there. */
  startTime: string;
};

/** Chromium logs each failed request, which tests of offline and error states cause on purpose. */
const NETWORK_ERROR = /^(Failed to load resource|WebSocket connection to)/;

function readServiceUrl(variableName: string): string {
  const url = process.env[variableName];
  if (!url) throw new Error(`${variableName} is not set: globalSetup did not run`);
  return url;
}

/** Each test has a fresh install, and fails on an uncaught error or a console error. */
export const test = baseTest.extend<Omit<Fixtures, 'page'> & Options>({
  startTime: [START_TIME, { option: true }],
  timezoneId: TIMEZONE,

  baseURL: async ({}, use) => use(readServiceUrl('E2E_PREVIEW_URL')),

  page: async ({ page, startTime }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await page.clock.install({ time: startTime });
    await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
      key: PREVIEW_KEYS.apiUrl,
      value: readServiceUrl('E2E_API_URL'),
    });

    await use(page);

    expect(errors, 'errors in the browser').toEqual([]);
  },

  device: async ({ page }, use) => use(new Device(page)),
  app: async ({ page, device }, use) => use(new App(page, device, readServiceUrl('E2E_API_URL'))),
  google: async ({}, use) => use(new FakeGoogle(readServiceUrl('E2E_GOOGLE_URL'))),
});
