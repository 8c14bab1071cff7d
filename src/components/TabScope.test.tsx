import { act, screen } from '@testing-library/react-native';

import { useSelectionStore } from '@/lib/selection';

import { createPlannerWithTask } from '../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../dev/testing/renderApp';
import { pressControl } from '../../dev/testing/screenSteps';

afterEach(() => act(() => useSelectionStore.setState({ date: null })));

async function renderWithHiddenDashboard() {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture);
  await pressControl('Search', 'tab');

  async function renameTask(title: string) {
    const task = await fixture.getTask('Send quote');
    await act(() => fixture.planner.items.update(task, { title }));
    await flushUpdates();
  }
  return { planner: fixture.planner, renameTask };
}

test('a hidden tab reads nothing after a commit', async () => {
  const { planner, renameTask } = await renderWithHiddenDashboard();
  const listCarriedOver = jest.spyOn(planner.items, 'listCarriedOver');

  await renameTask('Send invoice');

  expect(listCarriedOver).not.toHaveBeenCalled();
});

test('a tab shows the edits that were made while it was hidden', async () => {
  const { renameTask } = await renderWithHiddenDashboard();
  await renameTask('Send invoice');

  await pressControl('Day', 'tab');

  expect(screen.getByText('Send invoice')).toBeOnTheScreen();
});

test('a tab shows the day that was selected while it was hidden', async () => {
  await renderWithHiddenDashboard();
  act(() => useSelectionStore.setState({ date: '2027-01-14' }));

  await pressControl('Day', 'tab');

  expect(screen.getByText('January 14')).toBeOnTheScreen();
});
