import { defineScene, expect } from '../support';
import {
  getButton,
  getSentenceField,
  makeDraft,
  openQuickAdd,
  typeSentence,
} from '../support/itemSteps';

const SENTENCE = 'Dentist Friday 3pm for an hour';

defineScene('quick-add-empty', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await openQuickAdd(page);
  await expect(getSentenceField(page)).toBeFocused();
});

defineScene('quick-add-typed', async ({ page, app, google }) => {
  await app.connect(await google.createDemoUser('work'));
  await typeSentence(page, SENTENCE);
});

defineScene('quick-add-too-long', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await typeSentence(page, `${SENTENCE}. `.repeat(17));
  await expect(page.getByText('544/500')).toBeVisible();
});

defineScene('quick-add-pending', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await page.route('**/drafts', () => undefined);
  await typeSentence(page, SENTENCE);
  await getButton(page, 'Make draft').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
});

defineScene('quick-add-error', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await page.route('**/drafts', (route) =>
    route.fulfill({ status: 502, json: { code: 'upstream_unavailable', message: 'AI outage' } }),
  );
  await typeSentence(page, SENTENCE);
  await getButton(page, 'Make draft').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScene('quick-add-offline', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await device.goOffline();
  await openQuickAdd(page);
  await expect(page.getByText('AI drafts need a connection')).toBeVisible();
});

defineScene('quick-add-open-draft', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, SENTENCE);
  await app.launch();
  await openQuickAdd(page);
  await expect(page.getByText('You have an unsaved draft')).toHaveCount(1);
});
