import { addDays } from '@/lib/date';

import { buildEvent, buildTask, expect, test, TODAY } from './support';
import type { GoogleUser } from './support/fakeGoogle';
import { chooseGroupAction, createGroup, getRow } from './support/groupSteps';
import {
  chooseOption,
  getButton,
  getField,
  getSentenceField,
  getVisibleText,
  openItem,
  saveForm,
} from './support/itemSteps';
import type { Fixtures } from './support/test';

async function readPrivateValues(user: GoogleUser, summary: string): Promise<string[]> {
  const event = await user.findEvent(summary);
  const properties = event?.extendedProperties as { private?: Record<string, string> } | undefined;
  return Object.values(properties?.private ?? {});
}

async function readNotes(user: GoogleUser, title: string): Promise<string> {
  return (await user.findTask(title))?.notes ?? '';
}

async function signOut({ page, app, device }: Omit<Fixtures, 'google'>) {
  await app.waitForSync();
  await device.openLink('/settings');
  await getButton(page, 'Sign out and delete local data').click();
  await device.answerDialog('Sign out');
  await expect(getButton(page, 'Connect Google account')).toBeVisible();
}

test('acceptance 9: a group lists its event and task, which remain ungrouped after its deletion', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({
    events: [buildEvent('Design review', '14:00', '15:00')],
    tasks: [buildTask('Write release notes')],
  });
  await app.connect(user);

  const titles = ['Design review', 'Write release notes'];
  const groupId = await createGroup({ page, device }, { name: 'Launch', titles });
  for (const title of titles) await expect(getRow(page, title)).toBeVisible();
  await expect.poll(() => readPrivateValues(user, 'Design review')).toContain(groupId);
  await expect.poll(() => readNotes(user, 'Write release notes')).toBe(`[grp:${groupId} p:0]`);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Groups' })).toBeVisible();
  await getButton(page, 'Back').click();
  for (const title of titles) await expect(getRow(page, title)).toContainText('Launch');

  await device.openLink('/groups');
  await chooseGroupAction(page, 'Launch', 'Delete group');
  await device.answerDialog('Delete');
  await expect(getVisibleText(page, 'Create a group for a project')).toBeVisible();
  await getButton(page, 'Back').click();
  for (const title of titles) await expect(getRow(page, title)).not.toContainText('Launch');
  await expect.poll(() => readPrivateValues(user, 'Design review')).toEqual([]);
  await expect.poll(() => readNotes(user, 'Write release notes')).toBe('');
  expect([(await user.listEvents()).length, (await user.listTasks()).length]).toEqual([1, 1]);
});

test('reinstall: group names, colors, members and priorities return, also for a read-only and a 90-day-old event', async ({
  page,
  app,
  device,
  google,
}) => {
  test.slow();
  const oldDate = addDays(TODAY, -90);
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Kickoff', '11:00', '12:00', oldDate)],
    otherCalendars: [
      {
        entry: { summary: 'Company', accessRole: 'reader' },
        events: [buildEvent('All hands', '14:00', '15:00')],
      },
    ],
  });
  const personal = await google.createUser({ tasks: [buildTask('Choose tiles')] });
  await app.connect(work, personal);
  await getButton(page, /Choose a date$/).click();
  await device.pickDate(oldDate);
  await expect(getRow(page, 'Kickoff')).toBeVisible();

  const groups = [
    { name: 'Launch', color: 'Orange', titles: ['Kickoff', 'All hands'] },
    { name: 'Kitchen', color: 'Pink', titles: ['Choose tiles'] },
  ];
  const priorities: Record<string, string> = {
    Kickoff: 'Low',
    'All hands': 'Medium',
    'Choose tiles': 'High',
  };
  for (const group of groups) {
    await createGroup({ page, device }, group);
    for (const title of group.titles) {
      await openItem(page, title);
      await chooseOption(page, 'Priority', String(priorities[title]));
      await getButton(page, 'Back').click();
    }
  }

  await signOut({ page, app, device });
  await app.connect(work, personal);

  for (const { name, color, titles } of groups) {
    await device.openLink('/groups');
    await chooseGroupAction(page, name, 'Rename or recolor');
    await expect(page.getByRole('radio', { name: color })).toBeChecked();
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await getRow(page, name).click();
    for (const title of titles) {
      const flag = getRow(page, title).getByLabel(`${priorities[title]} priority`);
      await expect(flag).toBeVisible();
    }
  }
});

test('groups: a new session with only the work account sees no group of the personal one', async ({
  page,
  app,
  device,
  google,
}) => {
  const work = await google.createUser({ isWork: true, tasks: [buildTask('Send quote')] });
  const personal = await google.createUser({ tasks: [buildTask('Update my CV')] });
  await app.connect(work, personal);
  await createGroup({ page, device }, { name: 'Launch', titles: ['Send quote'] });
  await createGroup({ page, device }, { name: 'Job search', titles: ['Update my CV'] });

  await signOut({ page, app, device });
  await app.connect(work);
  await getButton(page, 'Groups').click();

  await expect(getRow(page, 'Launch')).toBeVisible();
  await expect(getRow(page, 'Job search')).toHaveCount(0);
});

test('groups: a group made offline reaches Google after reconnecting', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);

  await device.goOffline();
  const groupId = await createGroup({ page, device }, { name: 'Launch', titles: ['Send quote'] });
  await expect(getRow(page, 'Send quote')).toContainText('Waiting');
  await device.goOnline();

  await expect.poll(() => readNotes(user, 'Send quote')).toBe(`[grp:${groupId} p:0]`);
});

test('groups: Quick add from a group saves the item in that group', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser();
  await app.connect(user);
  const groupId = await createGroup({ page, device }, { name: 'Health' });

  await getButton(page, 'Quick add').click();
  await getSentenceField(page).fill('Dentist Friday 3pm for an hour');
  await getButton(page, 'Make draft').click();
  await expect(getField(page, 'Title')).toHaveValue('Dentist');
  await saveForm(page);

  await expect(page).toHaveURL(`/groups/${groupId}`);
  await expect(getRow(page, 'Dentist')).toBeVisible();
  await expect.poll(() => readPrivateValues(user, 'Dentist')).toContain(groupId);
});

test('mirroring: removing a task from its group removes the tag line and keeps the notes', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({
    tasks: [{ ...buildTask('Send quote'), notes: 'Add freight' }],
  });
  await app.connect(user);
  const groupId = await createGroup({ page, device }, { name: 'Launch', titles: ['Send quote'] });
  await expect.poll(() => readNotes(user, 'Send quote')).toBe(`Add freight\n[grp:${groupId} p:0]`);

  await getButton(page, 'Remove Send quote from group').click();

  await expect(getVisibleText(page, 'Nothing in this group yet')).toBeVisible();
  await expect.poll(() => readNotes(user, 'Send quote')).toBe('Add freight');
});

test('mirroring: a task stays grouped when notes are typed in Google before and after the tag line', async ({
  page,
  app,
  device,
  google,
}) => {
  const user = await google.createUser({ tasks: [buildTask('Send quote')] });
  await app.connect(user);
  const groupId = await createGroup({ page, device }, { name: 'Launch', titles: ['Send quote'] });
  const tag = `[grp:${groupId} p:0]`;
  await expect.poll(() => readNotes(user, 'Send quote')).toBe(tag);

  await user.updateTask('Send quote', { notes: `Add freight\n${tag}\nAsk Tomas` });
  await app.launch(`/groups/${groupId}`);
  await openItem(page, 'Send quote');

  await expect(getVisibleText(page, 'Add freight')).toHaveText('Add freight\nAsk Tomas');
  await expect(getButton(page, /^Group /)).toContainText('Launch');
});

test('mirroring: a malformed tag line stays the user’s text', async ({
  page,
  app,
  device,
  google,
}) => {
  const notes = '[grp:launch p:9]';
  const user = await google.createUser({ tasks: [{ ...buildTask('Send quote'), notes }] });
  await app.connect(user);

  const groupId = await createGroup({ page, device }, { name: 'Launch', titles: ['Send quote'] });
  await openItem(page, 'Send quote');

  await expect(getVisibleText(page, notes)).toHaveText(notes);
  await expect.poll(() => readNotes(user, 'Send quote')).toBe(`${notes}\n[grp:${groupId} p:0]`);
});

const UNTAGGABLE_TASKS = [
  { description: 'with 8,185 characters of notes', fields: { notes: 'n'.repeat(8185) } },
  {
    description: 'assigned from a document',
    fields: { notes: undefined, assignmentInfo: { surfaceType: 'DOCUMENT' } },
  },
];

for (const { description, fields } of UNTAGGABLE_TASKS) {
  test(`mirroring: a task ${description} is grouped on the server, with its notes unchanged`, async ({
    page,
    app,
    device,
    google,
  }) => {
    const user = await google.createUser({ tasks: [{ ...buildTask('Check figures'), ...fields }] });
    await app.connect(user);
    await createGroup({ page, device }, { name: 'Budget', titles: ['Check figures'] });

    await signOut({ page, app, device });
    await app.connect(user);

    await expect(getRow(page, 'Check figures')).toContainText('Budget');
    expect(await readNotes(user, 'Check figures')).toBe(fields.notes ?? '');
  });
}
