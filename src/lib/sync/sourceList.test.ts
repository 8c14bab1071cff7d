import { ErrorResponse, type FakeBackend } from '../../../dev/fakeBackend';
import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';

function failNextSourceList(backend: FakeBackend) {
  backend.overrideOnce('POST /sync', (_, respond) => ({
    ...respond(),
    sources: [],
    listedKinds: [],
  }));
}

test('a list added in Google is synced', async () => {
  const { planner, backend, work, listTitles } = await createConnectedPlanner();
  backend.addTask(backend.addSource(work.id, { kind: 'tasklist' }), { title: 'Pack' });

  await planner.sync.syncAll();

  expect(await listTitles()).toEqual(['Pack']);
});

test('a pending edit in a list that Google deleted is kept as rejected', async () => {
  const { planner, backend, work, getTask } = await createPlannerWithTask();
  backend.overrideOnce('POST /ops', () =>
    Promise.reject(new ErrorResponse(503, 'upstream_unavailable')),
  );
  await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
  backend.sources.delete(work.taskListId);

  await planner.sync.syncAll();

  expect(await planner.activity.list()).toMatchObject([
    { title: 'Send invoice', status: 'rejected', reason: 'source_not_found', isItemGone: true },
  ]);
});

test('sources of a kind that the server could not list are kept', async () => {
  const { planner, backend, listTitles } = await createPlannerWithTask();
  failNextSourceList(backend);

  await planner.sync.syncAll();

  expect(await listTitles()).toEqual(['Send quote']);
});

test('a failed source list is requested again, even after an edit has pulled its source', async () => {
  const { planner, backend, clock, work, getTask, listTitles, waitUntilIdle } =
    await createPlannerWithTask();
  backend.addTask(backend.addSource(work.id, { kind: 'tasklist' }), { title: 'Pack' });
  failNextSourceList(backend);
  await planner.sync.syncAll();
  await planner.items.update(await getTask('Send quote'), { priority: 2 });
  await waitUntilIdle();

  clock.advance(2_000);
  await waitUntilIdle();

  expect(await listTitles()).toEqual(['Pack', 'Send quote']);
});
