import type { Page } from '@playwright/test';

import { buildTask, expect, test, YESTERDAY } from './support';

const TASKS = [buildTask('Pay rent', YESTERDAY), buildTask('Call Sam')];

/** Returns a function that lists each vertical offset that the row `title` has had since. */
async function recordOffsets(page: Page, title: string): Promise<() => Promise<number[]>> {
  const offsets = await page.getByRole('button', { name: title }).evaluateHandle((row) => {
    const recorded: number[] = [];
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        if (!(target instanceof HTMLElement) || !target.contains(row)) continue;
        const offset = new DOMMatrix(target.style.transform).f;
        if (offset !== 0) recorded.push(offset);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return recorded;
  });
  return () => offsets.jsonValue();
}

async function completeFirstTask(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();
  await expect(page.getByRole('heading', { name: 'Carried over' })).toBeHidden();
}

test('row motion: the rows below a completed task slide up', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: TASKS }));
  const listOffsets = await recordOffsets(page, 'Call Sam');

  await completeFirstTask(page);

  await expect.poll(async () => Math.max(...(await listOffsets()))).toBeGreaterThan(0);
});

test('row motion: no row slides under Reduce Motion', async ({ page, app, google }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.connect(await google.createUser({ tasks: TASKS }));
  const listOffsets = await recordOffsets(page, 'Call Sam');

  await completeFirstTask(page);
  await app.waitForSync();

  expect(await listOffsets()).toEqual([]);
});
