import { act, screen } from '@testing-library/react-native';

import type { PlainDate } from '@/lib/model';

import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { TEST_DATE } from '../../../dev/testing/itemFactories';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/screenSteps';

/** Opens a group that holds a task for each title. "Order toner" exists outside it. */
async function renderGroup(dueDatesByTitle: Record<string, PlainDate | undefined>) {
  const fixture = await createConnectedPlanner((backend, { taskListId }) => {
    backend.addTask(taskListId, { title: 'Order toner' });
    for (const [title, due] of Object.entries(dueDatesByTitle)) {
      backend.addTask(taskListId, { title, due });
    }
  });
  const { id: groupId } = await fixture.planner.groups.create({ name: 'Launch' });
  const tasks = await Promise.all(Object.keys(dueDatesByTitle).map(fixture.getTask));
  await fixture.planner.items.setGroup(tasks, groupId);
  await renderApp(fixture, { route: `/groups/${groupId}` });
  return { ...fixture, groupId };
}

test('a group lists its past and upcoming items and no others', async () => {
  await renderGroup({ Upcoming: '2027-02-01', Past: '2027-01-04' });

  for (const text of ['Before', 'Past', 'Next', 'Upcoming']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Order toner')).toBeNull();
});

test('rows do not repeat the name of the group', async () => {
  await renderGroup({ 'Send quote': TEST_DATE });

  expect(screen.getAllByText('Launch')).toHaveLength(1);
});

test('the Next header counts the overdue tasks above it', async () => {
  await renderGroup({ Upcoming: '2027-02-01', Past: '2027-01-04' });

  expect(screen.getByText('1 earlier · 1 overdue')).toBeOnTheScreen();
});

test('an existing item is found and added', async () => {
  const { getTask, groupId } = await renderGroup({});
  await pressControl('Add existing');
  await typeText('Search events and tasks', 'toner');

  await pressControl(/Order toner/, 'checkbox');

  expect(await getTask('Order toner')).toMatchObject({ groupId });
});

test('a removed item leaves the list', async () => {
  await renderGroup({ 'Send quote': TEST_DATE });

  await pressControl('Remove Send quote from group');

  expect(screen.queryByText('Send quote')).toBeNull();
});

test('Undo returns a removed item to the group', async () => {
  await renderGroup({ 'Send quote': TEST_DATE });
  await pressControl('Remove Send quote from group');

  await pressControl('Undo');

  expect(screen.getByText('Send quote')).toBeOnTheScreen();
});

test('an archived group takes no new items', async () => {
  await renderGroup({});
  await pressControl('Options for Launch');

  await pressControl(/^Archive/);

  expect(screen.getByText('This group is archived')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add existing' })).toBeNull();
});

test('a group that is deleted while open leads to the list', async () => {
  const { planner, groupId } = await renderGroup({});
  await act(() => planner.groups.delete(groupId));
  await flushUpdates();

  await pressControl('See your groups');

  expect(screen.getByRole('heading', { name: 'Groups' })).toBeOnTheScreen();
});
