import { MINUTE_MS } from '@/lib/date';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';

test('a sync runs on launch and every five minutes', async () => {
  const { planner, backend, clock, waitUntilIdle } = await createConnectedPlanner();
  await planner.sync.start();

  clock.advance(5 * MINUTE_MS);
  await waitUntilIdle();

  expect(backend.listRequests('POST /sync')).toHaveLength(2);
});

test('no periodic sync is scheduled in the background', async () => {
  const { planner, clock } = await createConnectedPlanner();
  await planner.sync.start();

  planner.sync.setForeground(false);

  expect(clock.listPendingDelays()).toEqual([]);
});

test('a sync runs on return to the foreground', async () => {
  const { planner, backend, listTitles, waitUntilIdle } = await createPlannerWithTask();
  backend.updateItem('quote', { title: 'Send invoice' });

  planner.sync.setForeground(true);
  await waitUntilIdle();

  expect(await listTitles()).toEqual(['Send invoice']);
});

test('an edit pulls only its own source', async () => {
  const { planner, backend, work, getTask, waitUntilIdle } = await createPlannerWithTask();

  await planner.items.update(await getTask('Send quote'), { priority: 2 });
  await waitUntilIdle();

  expect(backend.listRequests('POST /sync')).toMatchObject([
    { sources: [{ id: work.taskListId }], includeSourceList: false },
  ]);
});

test('an offline edit is sent when the connection returns', async () => {
  const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();
  planner.sync.setConnected(false);
  await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });

  planner.sync.setConnected(true);
  await waitUntilIdle();

  expect(backend.findItem('quote')?.title).toBe('Send invoice');
});

test('a sync with nothing new does not report changed items', async () => {
  const { planner } = await createPlannerWithTask();
  const changedTopics = new Set<string>();
  planner.subscribeToCommits((topics) => topics.forEach((topic) => changedTopics.add(topic)));

  await planner.sync.syncAll();

  expect([...changedTopics].sort()).toEqual(['accounts', 'sources']);
});
