import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { answerNextSync } from '../../../dev/testing/syncSteps';
import { createTestPlanner } from '../../../dev/testing/testPlanner';

test('an unreachable server reads as offline', async () => {
  const { planner, backend } = await createConnectedPlanner();
  backend.switches.hasNetworkError = true;

  await planner.sync.syncAll();

  expect(planner.sync.status.getState().isOffline).toBe(true);
});

test('a successful retry clears the offline status and the failure', async () => {
  const { planner, backend, clock, waitUntilIdle } = await createConnectedPlanner();
  backend.switches.hasNetworkError = true;
  await planner.sync.syncAll();
  backend.switches.hasNetworkError = false;

  clock.advance(2_000);
  await waitUntilIdle();

  expect(planner.sync.status.getState()).toEqual({
    isOffline: false,
    isSyncing: false,
    firstSyncs: {},
    failures: {},
  });
});

test('a failing source is reported for its account', async () => {
  const { planner, backend, work } = await createConnectedPlanner();
  answerNextSync(backend, work.calendarId, { error: 'unavailable' });

  await planner.sync.syncAll();

  expect(planner.sync.status.getState().failures).toEqual({ [work.id]: 'source' });
});

test('a response that arrives after the connection ended leaves the status offline', async () => {
  const { planner, backend } = await createConnectedPlanner();
  backend.overrideOnce('POST /sync', (_, respond) => {
    planner.sync.setConnected(false);
    return respond();
  });

  await planner.sync.syncAll();

  expect(planner.sync.status.getState().isOffline).toBe(true);
});

test('a first sync reports its progress', async () => {
  const { planner, backend, connect } = await createTestPlanner();
  const work = backend.addAccount('work@example.com');
  backend.addTask(work.taskListId, { title: 'Send quote' });
  backend.overrideOnce('POST /sync', (_, respond) => {
    const response = respond();
    response.pages[0]!.hasMore = true;
    return response;
  });
  backend.overrideOnce('POST /sync', () => new Promise(() => undefined));

  await connect(work);

  expect(planner.sync.status.getState().firstSyncs).toEqual({
    [work.id]: { sourceCount: 2, completedSourceCount: 1, itemCount: 1, hasFirstPage: true },
  });
});
