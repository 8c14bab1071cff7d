import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';
import { dismissToast } from '@/lib/toast';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/screenSteps';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

const TOMAS = {
  email: 'tomas@example.com',
  name: 'Tomas Lind',
  reply: 'accepted',
  isOrganizer: true,
  isSelf: false,
} as const;

async function renderEvent(fields: Partial<Schemas['RemoteEvent']>) {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, {
      title: 'Review',
      time: createRemoteTime('11:00', '12:30'),
      ...fields,
    }),
  );
  const { id } = await fixture.getEvent('Review');
  return { ...fixture, ...(await renderApp(fixture, { route: `/item/${id}` })) };
}

async function renderTask() {
  const fixture = await createPlannerWithTask();
  const { id } = await fixture.getTask('Send quote');
  return { ...fixture, ...(await renderApp(fixture, { route: `/item/${id}` })) };
}

beforeEach(dismissToast);

test('a link to a deleted item says so and leads to today', async () => {
  const app = await renderApp(await createConnectedPlanner(), { route: '/item/deleted' });
  expect(screen.getByText('This item is gone')).toBeOnTheScreen();

  await pressControl('Go to today');

  expect(app.getPathname()).toBe('/');
});

test('a skeleton shows while the item is read', async () => {
  const fixture = await createConnectedPlanner();
  jest.spyOn(fixture.planner.items, 'get').mockReturnValue(new Promise(() => undefined));

  await renderApp(fixture, { route: '/item/review' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed read shows the item after "Try again"', async () => {
  const fixture = await createPlannerWithTask();
  const { id } = await fixture.getTask('Send quote');
  jest.spyOn(fixture.planner.items, 'get').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(fixture, { route: `/item/${id}` });

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Send quote' })).toBeOnTheScreen();
});

test.each(['notes', 'location'])(
  'a Meet link in the %s opens as the invited account',
  async (field) => {
    const { services } = await renderEvent({ [field]: 'https://meet.google.com/abc' });

    await pressControl('https://meet.google.com/abc', 'link');

    expect(services.openUrl).toHaveBeenCalledWith(
      'https://meet.google.com/abc?authuser=work%40example.com',
    );
  },
);

test('a read-only event says why', async () => {
  await renderEvent({ readOnlyReason: 'read_only_calendar' });

  expect(screen.getByText('You can view this calendar, but not change it.')).toBeOnTheScreen();
});

test('a read-only event offers neither Edit nor Delete', async () => {
  await renderEvent({ readOnlyReason: 'read_only_calendar' });

  expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});

test('a read-only event still takes a priority', async () => {
  const { getEvent } = await renderEvent({ readOnlyReason: 'birthday' });

  await pressControl(/^Priority/);
  await pressControl('High', 'radio');

  expect((await getEvent('Review')).priority).toBe(3);
});

test('a web link in HTML notes opens', async () => {
  const { services } = await renderEvent({
    notes: 'See <a href="https://example.com/plan">the plan</a>',
  });

  await pressControl('the plan', 'link');

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/plan');
});

test('a link with another protocol is plain text', async () => {
  await renderEvent({ notes: '<a href="ftp://example.com/plan">The plan</a>' });

  expect(screen.getByText('The plan')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('the guests sheet lists each guest with their reply', async () => {
  await renderEvent({ guests: [TOMAS] });

  await pressControl(/^1 guest/);

  expect(screen.getByText('Organizer · tomas@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Going')).toBeOnTheScreen();
});

test('a declined invitation stays open, so that the reply can be changed', async () => {
  await renderEvent({ guests: [TOMAS], reply: 'needsAction', readOnlyReason: 'not_organizer' });

  await pressControl('No', 'radio');

  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  expect(screen.getByText('Declined events are hidden from your day.')).toBeOnTheScreen();
});

test('a time block completes its task', async () => {
  const fixture = await createPlannerWithTask();
  const time = {
    allDay: false,
    timezone: TEST_TIME_ZONE,
    ...createInterval('13:00', '13:30'),
  } as const;
  await fixture.planner.items.createTimeBlocks([
    { task: await fixture.getTask('Send quote'), time },
  ]);
  await renderApp(fixture, { route: `/item/${(await fixture.getEvent('Send quote')).id}` });

  await pressControl('Complete Send quote', 'checkbox');

  expect(fixture.backend.findItem('quote')).toMatchObject({ completed: true });
});

test('"Do first today" makes the item today’s focus', async () => {
  const { getTask } = await renderTask();

  await pressControl('Do first today', 'switch');

  expect((await getTask('Send quote')).focusDate).toBe(TEST_DATE);
});

test('deleting a parent task warns that its subtasks go with it', async () => {
  const fixture = await createConnectedPlanner((backend, { taskListId }) => {
    backend.addTask(taskListId, { remoteId: 'move', title: 'Move', due: TEST_DATE });
    backend.addTask(taskListId, { title: 'Pack', parentRemoteId: 'move' });
    backend.addTask(taskListId, { title: 'Book a van', parentRemoteId: 'move', completed: true });
  });
  const { id } = await fixture.getTask('Move');
  const { services } = await renderApp(fixture, { route: `/item/${id}` });

  await pressControl('Delete');

  expect(jest.mocked(services.confirm).mock.lastCall?.[0].message).toBe(
    'It will be deleted in Google Tasks too. Its 2 subtasks will be deleted with it.',
  );
});

test('cancelling the confirmation deletes nothing', async () => {
  const { services, listTitles } = await renderTask();
  jest.mocked(services.confirm).mockResolvedValue(false);

  await pressControl('Delete');

  expect(await listTitles()).toEqual(['Send quote']);
});

test('an edit that has not reached Google is marked', async () => {
  const { backend } = await renderTask();
  backend.switches.hasNetworkError = true;

  await pressControl('Mark as done');

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a group created in the chooser is assigned to the item', async () => {
  const { planner, getTask } = await renderTask();

  await pressControl(/^Group/);
  await pressControl('New group');
  await typeText('Name', 'Launch');
  await pressControl('Create group');

  const { groupId } = await getTask('Send quote');
  expect(await planner.groups.list()).toMatchObject([{ id: groupId, name: 'Launch' }]);
});

test('a new group’s duplicate name is refused at the field', async () => {
  const { planner } = await renderTask();
  await pressControl(/^Group/);
  await pressControl('New group');
  await planner.groups.create({ name: 'Launch' });

  await typeText('Name', 'launch');

  expect(screen.getByText('You already have a group with this name')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create group' })).toBeDisabled();
});

test('an archived group is not offered', async () => {
  const { planner } = await renderTask();
  const { id } = await planner.groups.create({ name: 'Old project' });
  await planner.groups.update(id, { archived: true });

  await pressControl(/^Group/);

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});
