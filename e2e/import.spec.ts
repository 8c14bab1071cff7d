import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { buildCalendarFile, buildLessonFile, SCHOOL_TERM_FILE } from './support/calendarFiles';
import { getButton, getVisibleText } from './support/itemSteps';
import { chooseFile, getHeading, openImport, returnToDashboard } from './support/settingsSteps';

async function importFile(page: Page, file: typeof SCHOOL_TERM_FILE): Promise<void> {
  await chooseFile(page, file);
  await getButton(page, /^Import \d+ events$/).click();
}

test('import: a file imported twice is in Google once', async ({ page, app, google }) => {
  const user = await google.createUser();
  await app.connect(user);
  await openImport(page);
  await importFile(page, SCHOOL_TERM_FILE);
  await expect(getHeading(page, '4 events added')).toBeVisible();

  await getButton(page, 'Import another file').click();
  await importFile(page, SCHOOL_TERM_FILE);

  await expect(getHeading(page, 'Nothing new to add')).toBeVisible();
  expect(await user.listEvents()).toHaveLength(4);
  await returnToDashboard(page);
  await expect(getButton(page, /Parents’ evening/)).toHaveCount(1);
});

test('import: repeats, zones and privacy are kept', async ({ page, app, google }) => {
  const user = await google.createUser();
  await app.connect(user);
  await openImport(page);

  await importFile(page, SCHOOL_TERM_FILE);

  await expect(getHeading(page, '4 events added')).toBeVisible();
  expect(await user.findEvent('Choir')).toMatchObject({
    recurrence: ['RRULE:FREQ=WEEKLY;COUNT=10'],
    start: { timeZone: 'America/New_York' },
  });
  expect(await user.findEvent('Talk with the counselor')).toMatchObject({ visibility: 'private' });
});

test('import: nobody is invited', async ({ page, app, google }) => {
  const user = await google.createUser();
  await app.connect(user);
  await openImport(page);

  await importFile(page, SCHOOL_TERM_FILE);

  await expect(getHeading(page, '4 events added')).toBeVisible();
  expect(await user.findEvent('Parents’ evening')).not.toHaveProperty('attendees');
});

test('import: only the chosen events go to the chosen calendar', async ({ page, app, google }) => {
  const user = await google.createUser({
    otherCalendars: [{ entry: { id: 'school', summary: 'School' } }],
  });
  await app.connect(user);
  await openImport(page);
  await chooseFile(page, SCHOOL_TERM_FILE);

  await getButton(page, 'Select none').click();
  await page.getByRole('checkbox', { name: /^Winter break/ }).click();
  await getButton(page, /^Add to/).click();
  await page.getByRole('radio', { name: /^School/ }).click();
  await getButton(page, 'Import 1 event').click();

  await expect(getHeading(page, '1 event added')).toBeVisible();
  expect(await user.listEvents()).toMatchObject([
    { summary: 'Winter break', organizer: { email: 'school' } },
  ]);
});

test('import: batches that Google fails at first are completed', async ({ page, app, google }) => {
  const user = await google.createUser();
  await app.connect(user);
  await user.addFault({ status: 503, method: 'POST', path: '/events/import', count: 100 });
  await openImport(page);

  await importFile(page, buildLessonFile(60));

  await expect(getHeading(page, '60 events added')).toBeVisible({ timeout: 60_000 });
  expect(await user.listEvents()).toHaveLength(60);
});

test('import: a review of 2,000 events renders only the rows near the viewport', async ({
  page,
  app,
  google,
}) => {
  await app.connect(await google.createUser());
  await openImport(page);

  await chooseFile(page, buildLessonFile(2000));

  await expect(getButton(page, 'Import 2000 events')).toBeEnabled();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

const BAD_FILES = [
  { file: { name: 'notes.txt', content: 'Buy milk' }, expected: 'This isn’t a calendar file.' },
  { file: { name: 'empty.ics', content: '' }, expected: 'This file is empty.' },
  {
    file: { name: 'truncated.ics', content: SCHOOL_TERM_FILE.content.slice(0, 200) },
    expected: 'This file is incomplete.',
  },
  { file: buildCalendarFile('no-events.ics', []), expected: 'This calendar file has no events.' },
  { file: buildLessonFile(2001), expected: 'This file has more than 2,000 events.' },
  {
    file: { name: 'oversized.ics', content: 'x'.repeat(5 * 1024 * 1024 + 1) },
    expected: 'This file is larger than 5 MB.',
  },
];

test('import: each bad file is refused with its cause', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await openImport(page);

  for (const { file, expected } of BAD_FILES) {
    await chooseFile(page, file);

    await expect(getVisibleText(page, expected), file.name).toBeVisible();
  }
});
