import { act, screen } from '@testing-library/react-native';

import {
  type ConnectedPlanner,
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';

const route = '/settings/sync-activity';

/** Makes each rename of "Send quote" conflict. */
async function createPlannerWithConflicts(...titles: string[]): Promise<ConnectedPlanner> {
  const fixture = await createPlannerWithTask();
  fixture.backend.switches.forcesConflict = true;
  for (const title of titles) {
    await fixture.planner.items.update(await fixture.getTask('Send quote'), { title });
    await fixture.waitUntilIdle();
  }
  fixture.backend.switches.forcesConflict = false;
  return fixture;
}

async function createPlannerWithPendingNotes(notes: string): Promise<ConnectedPlanner> {
  const fixture = await createPlannerWithTask();
  fixture.backend.switches.hasNetworkError = true;
  await fixture.planner.items.update(await fixture.getTask('Send quote'), { notes });
  return fixture;
}

test('a pending edit shows what it changes', async () => {
  await renderApp(await createPlannerWithPendingNotes('Add freight'), { route });

  expect(screen.getByText('Add freight')).toBeOnTheScreen();
});

test('a pending edit cannot be dismissed', async () => {
  await renderApp(await createPlannerWithPendingNotes('Add freight'), { route });

  expect(screen.getByText('Waiting · 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dismiss/ })).toBeNull();
});

test('"Restore my edit" writes the conflicted title to Google', async () => {
  const fixture = await createPlannerWithConflicts('Send revised quote');
  await renderApp(fixture, { route });

  await pressControl('Restore my edit: Send revised quote');

  expect(fixture.backend.findItem('quote')?.title).toBe('Send revised quote');
});

test('"View" opens Google’s version of a conflicted item', async () => {
  await renderApp(await createPlannerWithConflicts('Send revised quote'), { route });

  await pressControl('View: Send revised quote');

  expect(screen.getByRole('heading', { name: 'Send quote' })).toBeOnTheScreen();
});

test('an edit that has no list to be saved to says so and stays listed', async () => {
  const fixture = await createPlannerWithTask();
  const { planner, backend, work } = fixture;
  const task = await fixture.getTask('Send quote');
  backend.deleteItem('quote');
  await planner.items.update(task, { title: 'Send invoice' });
  await fixture.waitUntilIdle();
  await planner.accounts.setSourceVisible(work.taskListId, false);
  await renderApp(fixture, { route });

  await pressControl('Save as new: Send invoice');

  expect(screen.getByText('This account has no calendar or list to save it to.')).toBeOnTheScreen();
  expect(await planner.activity.list()).toHaveLength(1);
});

test('"Delete anyway" repeats a conflicted delete', async () => {
  const fixture = await createPlannerWithTask();
  fixture.backend.switches.forcesConflict = true;
  await fixture.planner.items.delete(await fixture.getTask('Send quote'));
  await fixture.waitUntilIdle();
  fixture.backend.switches.forcesConflict = false;
  await renderApp(fixture, { route });

  await pressControl('Delete anyway: Send quote');

  expect(fixture.backend.findItem('quote')).toBeUndefined();
});

test('the toast of a conflicted delete offers "Delete anyway", not to restore', async () => {
  const fixture = await createPlannerWithTask();
  const task = await fixture.getTask('Send quote');
  fixture.backend.switches.forcesConflict = true;
  await renderApp(fixture);

  await act(() => fixture.planner.items.delete(task));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Delete anyway' })).toBeOnTheScreen();
});

test('a cancelled dismissal keeps the edit', async () => {
  const fixture = await createPlannerWithConflicts('Send revised quote');
  await renderApp(fixture, { route, services: { confirm: jest.fn().mockResolvedValue(false) } });

  await pressControl('Dismiss: Send revised quote');

  expect(await fixture.planner.activity.list()).toHaveLength(1);
});

test('"Dismiss all" empties the list', async () => {
  await renderApp(await createPlannerWithConflicts('First title', 'Second title'), { route });

  await pressControl('Dismiss all');

  expect(screen.getByText('Every change is in Google')).toBeOnTheScreen();
});

test('500 pending operations render only the rows near the viewport', async () => {
  const fixture = await createConnectedPlanner((backend, work) => {
    for (let index = 0; index < 500; index += 1) {
      backend.addTask(work.taskListId, { title: 'Call supplier', due: '2027-01-11' });
    }
  });
  const { items } = fixture.planner;
  fixture.backend.switches.hasNetworkError = true;
  await items.moveTasks(await items.listCarriedOver('2027-01-12'), '2027-01-12');

  await renderApp(fixture, { route });

  expect(screen.getByText('Waiting · 500')).toBeOnTheScreen();
  expect(screen.getAllByText('Call supplier').length).toBeLessThan(100);
});
