import { addDays } from '@/lib/date';

import { buildEvent, buildTask, defineScene, expect, TODAY, YESTERDAY } from '../support';
import { chooseGroupAction, createGroup, getRow, skipToast } from '../support/groupSteps';
import { getButton, getField, getVisibleText } from '../support/itemSteps';
import type { Fixtures } from '../support/test';

const LONG_NAME = 'Renovation of the summer house 🏡 phase 2';
const LONG_TITLE = 'Compare the three offers for the roof, the windows and the heating '.repeat(3);

async function connectUser({ app, google }: Fixtures): Promise<void> {
  await app.connect(
    await google.createUser({
      isWork: true,
      events: [
        buildEvent('Launch kickoff', '11:00', '13:00', addDays(TODAY, -14)),
        buildEvent('Design review', '11:00', '12:30'),
        buildEvent('Launch rehearsal', '14:30', '16:00', addDays(TODAY, 2)),
        buildEvent('Tile delivery', '16:00', '17:00', addDays(TODAY, 2)),
        buildEvent('Kitchen survey', '09:00', '10:00', YESTERDAY),
      ],
      tasks: [
        { ...buildTask('Book the venue', YESTERDAY), status: 'completed' },
        { ...buildTask('Write release notes'), notes: '[grp:none p:3]' },
        buildTask('Tidy the design library', null),
        buildTask('Choose a worktop', addDays(TODAY, 9)),
        buildTask('Review the hiring plan', YESTERDAY),
        buildTask(LONG_TITLE.trim()),
      ],
    }),
  );
}

async function createLaunchGroup(fixtures: Fixtures): Promise<void> {
  await connectUser(fixtures);
  await createGroup(fixtures, {
    name: 'Launch',
    color: 'Green',
    titles: ['kickoff', 'venue', 'Design review', 'release notes', 'rehearsal', 'Tidy'],
  });
  await skipToast(fixtures.page);
}

async function createEmptyGroup(fixtures: Fixtures): Promise<string> {
  await connectUser(fixtures);
  return createGroup(fixtures, { name: 'Lisbon trip', color: 'Pink' });
}

defineScene('groups', async (fixtures) => {
  const { page } = fixtures;
  await createLaunchGroup(fixtures);
  await createGroup(fixtures, {
    name: 'Kitchen remodel',
    color: 'Orange',
    titles: ['Tile', 'survey', 'worktop'],
  });
  await createGroup(fixtures, { name: 'Hiring', color: 'Blue', titles: ['hiring plan'] });
  await createGroup(fixtures, { name: 'Lisbon trip', color: 'Pink' });
  await getButton(page, 'Back').click();
  await skipToast(page);
  await expect(getRow(page, 'Launch')).toContainText('6 items');
});

defineScene('groups-empty', async (fixtures) => {
  await connectUser(fixtures);
  await fixtures.device.openLink('/groups');
  await expect(getVisibleText(fixtures.page, 'Create a group for a project')).toBeVisible();
});

defineScene('groups-offline-archived-long-text', async (fixtures) => {
  const { page, device } = fixtures;
  await createEmptyGroup(fixtures);
  await device.goOffline();
  await createGroup(fixtures, { name: LONG_NAME, titles: ['three offers'] });
  await getButton(page, 'Back').click();
  await chooseGroupAction(page, 'Lisbon trip', 'Archive');
  await expect(getButton(page, 'Restore Lisbon trip')).toBeVisible();
  await skipToast(page);
});

defineScene('groups-menu', async (fixtures) => {
  const { page } = fixtures;
  await createEmptyGroup(fixtures);
  await getButton(page, 'Back').click();
  await getButton(page, 'Options for Lisbon trip').click();
  await expect(getButton(page, 'Delete group')).toBeVisible();
});

defineScene('groups-name-taken', async (fixtures) => {
  const { page } = fixtures;
  await createEmptyGroup(fixtures);
  await getButton(page, 'Back').click();
  await getButton(page, 'New group').click();
  await getField(page, 'Name').fill('lisbon trip');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('group', async (fixtures) => {
  await createLaunchGroup(fixtures);
  await expect(fixtures.page.getByRole('heading', { name: 'Next' })).toBeVisible();
});

defineScene('group-empty', async (fixtures) => {
  await createEmptyGroup(fixtures);
  await expect(getVisibleText(fixtures.page, 'Nothing in this group yet')).toBeVisible();
});

defineScene('group-archived-long-text', async (fixtures) => {
  const { page } = fixtures;
  await connectUser(fixtures);
  await createGroup(fixtures, { name: LONG_NAME, titles: ['three offers', 'kickoff'] });
  await chooseGroupAction(page, LONG_NAME, 'Archive');
  await expect(getVisibleText(page, 'This group is archived')).toBeVisible();
  await skipToast(page);
});

defineScene('group-200-items', async (fixtures) => {
  const { page, app, google } = fixtures;
  const user = await google.createUser();
  await app.connect(user);
  const groupId = await createGroup(fixtures, { name: 'Thesis' });
  for (let index = 0; index < 200; index += 1) {
    await user.createTask({
      ...buildTask(`Write page ${index + 1}`, addDays(TODAY, index - 60)),
      notes: `[grp:${groupId} p:0]`,
    });
  }
  await app.launch('/groups');
  await expect(getRow(page, 'Thesis')).toContainText('200 items');
  await getRow(page, 'Thesis').click();
  await expect(page.getByRole('heading', { name: 'Next' })).toBeInViewport();
});

defineScene('group-add-existing', async (fixtures) => {
  const { page } = fixtures;
  await createLaunchGroup(fixtures);
  await getButton(page, 'Add existing').click();
  await expect(page.getByRole('checkbox', { name: 'Tile delivery' })).toBeVisible();
});

defineScene('group-add-existing-no-results', async (fixtures) => {
  const { page } = fixtures;
  await createEmptyGroup(fixtures);
  await getButton(page, 'Add existing').click();
  await getField(page, 'Search events and tasks').fill('passport');
  await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
});

defineScene('group-deleted', async (fixtures) => {
  await connectUser(fixtures);
  await fixtures.device.openLink('/groups/deleted');
  await expect(getVisibleText(fixtures.page, 'This group is gone')).toBeVisible();
});
