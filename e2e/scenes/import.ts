import type { Page } from '@playwright/test';

import { defineScene, expect } from '../support';
import { buildCalendarFile, buildLessonFile, SCHOOL_TERM_FILE } from '../support/calendarFiles';
import type { GoogleUser } from '../support/fakeGoogle';
import { getButton, getVisibleText } from '../support/itemSteps';
import { chooseFile, getHeading, openImport } from '../support/settingsSteps';
import type { Fixtures } from '../support/test';

async function connectAndOpenImport({ page, app, google }: Fixtures): Promise<GoogleUser> {
  const user = await google.createUser({ otherCalendars: [{ entry: { summary: 'School' } }] });
  await app.connect(user);
  await openImport(page);
  return user;
}

/** Starts an import of 60 events whose second batch is never answered. */
async function startStalledImport(page: Page): Promise<void> {
  await page.route('**/imports', () => undefined);
  await page.route('**/imports', (route) => route.continue(), { times: 1 });
  await chooseFile(page, buildLessonFile(60));
  await getButton(page, 'Import 60 events').click();
  await expect(getVisibleText(page, '25 of 60')).toBeVisible();
}

defineScene('import', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  await expect(getButton(fixtures.page, 'Choose a file')).toBeEnabled();
});

defineScene('import-offline', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  await fixtures.device.goOffline();
  await expect(getButton(fixtures.page, 'Choose a file')).toBeDisabled();
});

defineScene('import-reading', async (fixtures) => {
  const { page } = fixtures;
  await connectAndOpenImport(fixtures);
  await page.route('**/imports/preview', () => undefined);
  await chooseFile(page, SCHOOL_TERM_FILE);
  await expect(getButton(page, 'Reading the file…')).toBeVisible();
});

defineScene('import-bad-file', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  await chooseFile(fixtures.page, { name: 'notes.txt', content: 'Buy milk' });
  await expect(getVisibleText(fixtures.page, 'This isn’t a calendar file.')).toBeVisible();
});

defineScene('import-review', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  await chooseFile(fixtures.page, SCHOOL_TERM_FILE);
  await fixtures.page.getByRole('checkbox', { name: /^Winter break/ }).click();
});

defineScene('import-skipped-event', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  const file = buildCalendarFile('clubs.ics', [
    ['UID:chess', 'SUMMARY:Chess club', 'DTSTART:20270114T160000'],
    ['UID:trip', 'SUMMARY:School trip'],
  ]);
  await chooseFile(fixtures.page, file);
  await expect(getVisibleText(fixtures.page, 'This event has no start date.')).toBeVisible();
});

defineScene('import-calendar-sheet', async (fixtures) => {
  const { page } = fixtures;
  await connectAndOpenImport(fixtures);
  await chooseFile(page, buildLessonFile(200));
  await getButton(page, /^Add to/).click();
  await expect(page.getByRole('dialog', { name: 'Add to calendar' })).toBeVisible();
});

defineScene('import-no-calendar', async (fixtures) => {
  const { page, device } = fixtures;
  const user = await connectAndOpenImport(fixtures);
  await chooseFile(page, SCHOOL_TERM_FILE);
  await user.revokeAccess();
  await device.setForeground(false);
  await device.setForeground(true);
  await expect(getVisibleText(page, 'No calendar can take these events.')).toBeVisible();
});

defineScene('import-progress', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  await startStalledImport(fixtures.page);
});

defineScene('import-paused', async (fixtures) => {
  await connectAndOpenImport(fixtures);
  await startStalledImport(fixtures.page);
  await getButton(fixtures.page, 'Stop').click();
  await expect(getHeading(fixtures.page, 'Import paused')).toBeVisible();
});

defineScene('import-summary', async (fixtures) => {
  const { page } = fixtures;
  const user = await connectAndOpenImport(fixtures);
  await user.addFault({ status: 400, reason: 'invalid', method: 'POST', path: '/events/import' });
  await chooseFile(page, SCHOOL_TERM_FILE);
  await getButton(page, 'Import 4 events').click();
  await expect(getHeading(page, '3 events added')).toBeVisible();
});
