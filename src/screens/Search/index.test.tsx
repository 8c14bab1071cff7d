import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';

async function renderSearch() {
  const fixture = await createTestPlanner();
  const { backend } = fixture;
  const account = backend.addAccount('work@example.com');
  backend.addEvent(account.calendarId, {
    title: 'Budget review',
    time: createRemoteTime('11:00', '12:00'),
  });
  backend.addTask(account.taskListId, { title: 'Send the budget' });
  await fixture.connect(account);
  await renderApp(fixture, { route: '/search' });
  return fixture;
}

function changeText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search events and tasks'), text);
}

function listTitles(): string[] {
  return screen.queryAllByText(/budget/i).map((text) => text.props.children);
}

/** Filters by a new group that holds only "Budget review". Returns the group's id. */
async function filterByNewGroup({
  planner,
  getEvent,
}: Awaited<ReturnType<typeof renderSearch>>): Promise<string> {
  const groupId = await act(async () => {
    const { id } = await planner.groups.create({ name: 'Launch' });
    await planner.items.setGroup([await getEvent('Budget review')], id);
    return id;
  });
  await flushUpdates();
  await pressControl(/^Group/, 'checkbox');
  await pressControl('Launch', 'radio');
  return groupId;
}

test('nothing is listed before the user types or filters', async () => {
  await renderSearch();

  expect(listTitles()).toEqual([]);
});

test('fast typing searches only for the first and the last text', async () => {
  const { planner } = await renderSearch();
  const search = jest.spyOn(planner.items, 'search');

  for (const text of ['s', 'se', 'sen', 'send']) changeText(text);
  await flushUpdates();

  expect(search.mock.calls.map(([query]) => query.text)).toEqual(['s', 'send']);
});

test('a group filter lists that group’s items', async () => {
  await filterByNewGroup(await renderSearch());

  expect(listTitles()).toEqual(['Budget review']);
});

test('deleting the filtered group ends its filter', async () => {
  const fixture = await renderSearch();
  const groupId = await filterByNewGroup(fixture);
  changeText('budget');

  await act(() => fixture.planner.groups.delete(groupId));
  await flushUpdates();

  expect(listTitles()).toEqual(['Send the budget', 'Budget review']);
});

test('a failed search can be repeated', async () => {
  const { planner } = await renderSearch();
  jest.spyOn(planner.items, 'search').mockRejectedValueOnce(new Error('disk I/O error'));
  changeText('send');
  await flushUpdates();

  await pressControl('Try again');

  expect(listTitles()).toEqual(['Send the budget']);
});
