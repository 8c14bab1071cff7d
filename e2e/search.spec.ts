import type { Page } from '@playwright/test';

import { buildEvent, buildTask, expect, test } from './support';
import { searchFor } from './support/calendarSteps';
import { getRow } from './support/groupSteps';

/** Expects a row for each of `titles`, and no other. */
async function expectResults(page: Page, titles: string[]): Promise<void> {
  await expect(
    page.getByRole('heading', { name: new RegExp(`^${titles.length} result`) }),
  ).toBeVisible();
  for (const title of titles) await expect(getRow(page, title)).toBeVisible();
}

test('search: titles, notes and locations of every account are found offline', async ({
  page,
  app,
  device,
  google,
}) => {
  await app.connect(
    await google.createUser({
      isWork: true,
      events: [{ ...buildEvent('Kickoff', '15:00', '16:00'), location: 'Lisbon office' }],
    }),
    await google.createUser({
      tasks: [
        buildTask('Fly to Lisbon'),
        { ...buildTask('Pack'), notes: 'For Lisbon' },
        buildTask('Pay rent'),
      ],
    }),
  );
  await device.goOffline();

  await searchFor(page, 'lisbon');

  await expectResults(page, ['Kickoff', 'Fly to Lisbon', 'Pack']);
});

test('search: cafe finds Café as the user types', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ tasks: [buildTask('Café with Sam'), buildTask('Call Ana')] }),
  );
  await searchFor(page, 'ca');
  await expectResults(page, ['Café with Sam', 'Call Ana']);

  await page.keyboard.type('fe');

  await expectResults(page, ['Café with Sam']);
});

for (const [character, expected] of [
  ['%', 'Save 10% more'],
  ['_', 'Rename user_id'],
] as const) {
  test(`search: ${character} is a plain character`, async ({ page, app, google }) => {
    await app.connect(
      await google.createUser({ tasks: [buildTask('Save 10% more'), buildTask('Rename user_id')] }),
    );

    await searchFor(page, character);

    await expectResults(page, [expected]);
  });
}

test('search: the type and account filters combine', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({
      isWork: true,
      events: [buildEvent('Budget sync', '15:00', '16:00')],
      tasks: [buildTask('Budget draft')],
    }),
    await google.createUser({ tasks: [buildTask('Budget for the trip')] }),
  );
  await searchFor(page, 'budget');

  await page.getByRole('checkbox', { name: 'Tasks', exact: true }).click();
  await page.getByRole('checkbox', { name: /^Account/ }).click();
  await page.getByRole('radio', { name: 'Work' }).click();

  await expectResults(page, ['Budget draft']);
});

test('search: it says which dates it covers', async ({ page, app, google }) => {
  await app.connect(await google.createUser());

  await searchFor(page, 'anything');

  await expect(
    page.getByText('Covers tasks, and events Nov 13, 2026 – Jan 11, 2028'),
  ).toBeVisible();
});

test('search: scrolling to the end loads further results', async ({ page, app, google }) => {
  const tasks = Array.from({ length: 60 }, (_, index) => buildTask(`Invoice ${index}`, null));
  await app.connect(await google.createUser({ tasks }));
  await searchFor(page, 'invoice');
  await page.getByRole('heading', { name: /^50\+ results/ }).hover();

  await page.mouse.wheel(0, 4000);

  await expect(page.getByRole('heading', { name: /^60 results/ })).toBeAttached();
});
