import { buildEvent, buildTask, defineScene, expect } from '../support';
import {
  chooseOption,
  getButton,
  getField,
  getVisibleText,
  makeDraft,
  openEditForm,
  saveForm,
} from '../support/itemSteps';
import { buildMeeting } from '../support/meetings';

const SENTENCE = 'Dentist Friday 3pm for an hour';
const FAMILY_CALENDAR = { entry: { summary: 'Family' } };

defineScene('draft-event', async ({ page, app, google }) => {
  const events = [buildEvent('Sprint demo', '15:00', '16:00', '2027-01-15')];
  await app.connect(
    await google.createUser({ otherCalendars: [FAMILY_CALENDAR] }),
    await google.createUser({ isWork: true, events }),
  );
  await makeDraft(page, SENTENCE);
  await chooseOption(page, 'Calendar', 'Family');
  await expect(page.getByText('Clashes with Sprint demo (Work)')).toBeVisible();
});

defineScene('draft-task-without-date', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, 'Renew the parking permit');
});

defineScene('draft-event-without-date', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, 'Renew the parking permit');
  await page.getByRole('radio', { name: 'Event' }).click();
  await expect(page.getByText('Choose when it starts')).toBeVisible();
});

defineScene('draft-invalid', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, SENTENCE);
  await getField(page, 'Title').fill('Dentist, then the pharmacy. '.repeat(8));
  await getButton(page, /^End time/).click();
  await device.pickTime('14:00');
  await expect(page.getByText('End must be after start')).toBeVisible();
});

defineScene('draft-calendar-sheet', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({ otherCalendars: [FAMILY_CALENDAR] }),
    await google.createUser({ isWork: true }),
  );
  await makeDraft(page, SENTENCE);
  await getButton(page, /^Calendar /).click();
  await expect(page.getByRole('radio', { name: 'Family' })).toBeVisible();
});

defineScene('draft-saved', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await makeDraft(page, SENTENCE);
  await saveForm(page);
  await expect(page.getByText('Saved to Personal')).toBeVisible();
});

defineScene('draft-missing', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await device.openLink('/draft');
  await expect(page.getByText('No draft to review')).toBeVisible();
});

defineScene('item-form-new', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await device.openLink('/item/new');
  await expect(getField(page, 'Title')).toBeVisible();
});

defineScene('item-form-edit-event', async ({ page, app, google }) => {
  const meeting = { ...buildMeeting('Design review'), recurrence: ['RRULE:FREQ=WEEKLY;COUNT=3'] };
  await app.connect(await google.createUser({ isWork: true, events: [meeting] }));
  await openEditForm(page, 'Design review');
});

defineScene('item-form-edit-task-offline', async ({ page, app, device, google }) => {
  const task = { ...buildTask('Send quote'), notes: 'Add freight.\nAsk Tomas about the discount.' };
  await app.connect(await google.createUser({ tasks: [task] }));
  await openEditForm(page, 'Send quote');
  await device.goOffline();
  await expect(getVisibleText(page, 'Offline – changes will sync')).toBeVisible();
});
