import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, type Page } from '@playwright/test';

import { auditScreen } from './audit';
import { type Fixtures, test } from './test';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** Longer than the app's transitions. Reanimated gives no signal when they end. */
const TRANSITION_MS = 500;

async function waitForTransitions(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await sleep(TRANSITION_MS);
}

/**
 * Declares one state of a screen. `setUp` drives the app there and waits until it shows.
 * `test:e2e` audits the state, and `capture:screenshots` writes `<name>-<scheme>-<width>.png`.
 */
export function defineScene(name: string, setUp: (fixtures: Fixtures) => Promise<void>): void {
  test(`screen audit: ${name}`, async ({ page, app, device, google }) => {
    await setUp({ page, app, device, google });

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForTransitions(page);
      expect.soft(await auditScreen(page), `problems in the ${colorScheme} scheme`).toEqual([]);
    }
  });

  test(`screenshot: ${name}`, { tag: '@screenshot' }, async ({ page, app, device, google }) => {
    await setUp({ page, app, device, google });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForTransitions(page);
        const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
      }
    }
  });
}
