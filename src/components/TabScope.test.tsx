import { act, screen } from '@testing-library/react-native';

import { useSelectionStore } from '@/lib/selection';

import { createPlannerWithTask } from '../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../dev/testing/renderApp';
import { pressControl, typeText } from '../../dev/testing/screenSteps';

afterEach(() => act(() => useSelectionStore.setState({ date: null })));

/** Ends on the Search tab, with "Send quote" as its result. */
async function renderSearchResult() {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture);
  await pressControl('Search', 'tab');
  await typeText('Search events and tasks', 'send');

  async function renameTask(title: string) {
    const task = await fixture.getTask('Send quote');
    await act(() => fixture.planner.items.update(task, { title }));
    await flushUpdates();
  }
  return { planner: fixture.planner, renameTask };
}

test('the hidden Search tab reads nothing after a commit', async () => {
  const { planner, renameTask } = await renderSearchResult();
  await pressControl('Day', 'tab');
  const search = jest.spyOn(planner.items, 'search');

  await renameTask('Send invoice');

  expect(search).not.toHaveBeenCalledWith(expect.objectContaining({ text: 'send' }));
});

test('the Search tab shows the edits that were made while it was hidden', async () => {
  const { renameTask } = await renderSearchResult();
  await pressControl('Day', 'tab');
  await renameTask('Send invoice');

  await pressControl('Search', 'tab');

  expect(screen.getByText('Send invoice')).toBeOnTheScreen();
});

test('the hidden Day tab stays current with edits', async () => {
  const { renameTask } = await renderSearchResult();

  await renameTask('Post invoice');

  expect(screen.getByText('Post invoice', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the Day tab shows the day that was selected while it was hidden', async () => {
  await renderSearchResult();
  act(() => useSelectionStore.setState({ date: '2027-01-14' }));

  await pressControl('Day', 'tab');

  expect(screen.getByText('January 14')).toBeOnTheScreen();
});
