import {
  buildEvent,
  buildTask,
  defineScene,
  expect,
  toDateTime,
  TODAY,
  YESTERDAY,
} from '../support';
import {
  chooseOption,
  createGroupFromChooser,
  getButton,
  getField,
  getVisibleText,
  openItem,
  waitForSheet,
} from '../support/itemSteps';
import { buildMeeting, inviteUser } from '../support/meetings';

const LONG_TITLE = `🎉 ${'Quarterly planning with every regional team and partner, '.repeat(3)}مراجعة الخطة`;

defineScene('item-detail-event', async ({ page, app, google }) => {
  const meeting = { ...buildMeeting('Design review'), recurrence: ['RRULE:FREQ=WEEKLY;COUNT=3'] };
  await app.connect(await google.createUser({ isWork: true, events: [meeting] }));
  await openItem(page, 'Design review');
  await createGroupFromChooser(page, 'Launch');
  await chooseOption(page, 'Priority', 'Medium');
  await app.waitForSync();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

defineScene('item-detail-guests', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ events: [buildMeeting('Design review')] }));
  await openItem(page, 'Design review');
  await getButton(page, /^3 guests/).click();
  await expect(page.getByText('Tomas Lind')).toBeVisible();
});

defineScene('item-detail-invitation', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [buildEvent('School run', '14:30', '15:15')] });
  await inviteUser(user, 'Mortgage review');
  await app.connect(user);
  await openItem(page, 'Mortgage review');
  await page.getByRole('radio', { name: 'Maybe' }).click();
  await app.waitForSync();
});

defineScene('item-detail-read-only-long-text', async ({ page, app, google }) => {
  const event = {
    summary: LONG_TITLE,
    location: 'International Convention Centre, 14 Darling Drive, Sydney NSW 2000, Australia',
    start: { dateTime: toDateTime('17:00'), timeZone: 'Australia/Sydney' },
    end: { dateTime: toDateTime('18:00'), timeZone: 'Australia/Sydney' },
  };
  const calendar = { entry: { summary: 'Club fixtures', accessRole: 'reader' }, events: [event] };
  await app.connect(await google.createUser({ otherCalendars: [calendar] }));
  await openItem(page, 'Quarterly planning');
});

defineScene('item-detail-task', async ({ page, app, google }) => {
  const task = {
    ...buildTask('Send quote', YESTERDAY),
    notes: 'Add freight. See example.com/rates',
  };
  await app.connect(await google.createUser({ isWork: true, tasks: [task] }));
  await openItem(page, 'Send quote');
});

defineScene('item-detail-task-done-offline', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote', TODAY)] }));
  await openItem(page, 'Send quote');
  await device.goOffline();
  await getButton(page, 'Mark as done').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
});

defineScene('item-detail-time-block', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await getButton(page, 'Plan my day').click();
  await getButton(page, /^Add 1 block/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, /^10:30.*Send quote/).click();
  await expect(page.getByText('Time set aside for')).toBeVisible();
});

defineScene('item-detail-signed-out', async ({ page, app, google }) => {
  const user = await google.createUser({ events: [buildEvent('Dentist', '15:00', '16:00')] });
  await app.connect(user);
  await user.revokeAccess();
  await app.pullToRefresh();
  await openItem(page, 'Dentist');
  await expect(getVisibleText(page, 'Personal is signed out')).toBeVisible();
});

defineScene('item-detail-delete', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ events: [buildMeeting('Design review')] }));
  await openItem(page, 'Design review');
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

defineScene('item-detail-missing', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await device.openLink('/item/deleted-item');
  await expect(page.getByText('This item is gone')).toBeVisible();
});

defineScene('item-detail-priority-sheet', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await openItem(page, 'Send quote');
  await getButton(page, /^Priority /).click();
  await expect(page.getByRole('radio', { name: 'High' })).toBeVisible();
});

defineScene('item-detail-group-sheet', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await openItem(page, 'Send quote');
  await createGroupFromChooser(page, 'House move');
  await createGroupFromChooser(page, 'Launch');
  await getButton(page, /^Group /).click();
  await expect(page.getByRole('radio', { name: 'Launch' })).toBeChecked();
});

defineScene('item-detail-new-group-sheet', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Send quote')] }));
  await openItem(page, 'Send quote');
  await getButton(page, /^Group /).click();
  await getButton(page, 'New group').click();
  await waitForSheet(page, 'New group');
  await getField(page, 'Name').fill('Launch');
});
