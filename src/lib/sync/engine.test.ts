import { createDateRange, MINUTE_MS } from '@/lib/date';

import { ErrorResponse } from '../../../dev/fakeBackend';
import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';

describe('scheduling', () => {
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

  test('operations are sent 25 at a time', async () => {
    const { planner, backend, work } = await createConnectedPlanner();
    planner.sync.setConnected(false);
    for (let index = 0; index < 30; index += 1) {
      await planner.items.create({
        kind: 'task',
        sourceId: work.taskListId,
        title: `Task ${index}`,
        due: null,
      });
    }

    await planner.sync.syncAll();

    expect(backend.listRequests('POST /ops').map(({ operations }) => operations.length)).toEqual([
      25, 5,
    ]);
  });

  test('a sync with nothing new does not report changed items', async () => {
    const { planner } = await createPlannerWithTask();
    const changedTopics = new Set<string>();
    planner.subscribeToCommits((topics) => topics.forEach((topic) => changedTopics.add(topic)));

    await planner.sync.syncAll();

    expect([...changedTopics].sort()).toEqual(['accounts', 'sources']);
  });
});

describe('status', () => {
  test('an unreachable server reads as offline until it answers', async () => {
    const { planner, backend, clock, waitUntilIdle } = await createConnectedPlanner();
    backend.switches.hasNetworkError = true;
    await planner.sync.syncAll();
    expect(planner.sync.status.getState().isOffline).toBe(true);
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
});

describe('sources', () => {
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
    backend.overrideOnce('POST /sync', (_, respond) => ({
      ...respond(),
      sources: [],
      listedKinds: [],
    }));

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });
});

describe('an invalid request', () => {
  test('rejects only the operation that causes it', async () => {
    const { planner, backend, work } = await createConnectedPlanner();
    planner.sync.setConnected(false);
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Invalid',
      due: null,
    });
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Valid',
      due: null,
    });
    const refuse = () => Promise.reject(new ErrorResponse(400, 'request_invalid'));
    backend.overrideOnce('POST /ops', refuse);
    backend.overrideOnce('POST /ops', refuse);

    await planner.sync.syncAll();

    expect(backend.listItems(work.taskListId)).toMatchObject([{ title: 'Valid' }]);
    expect(await planner.activity.list()).toMatchObject([{ title: 'Invalid', reason: 'invalid' }]);
  });
});

describe('days outside the window', () => {
  const DISTANT_DAY = createDateRange('2029-05-05', 1);

  function createPlannerWithDistantEvent() {
    return createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, {
        title: 'Reunion',
        time: createRemoteTime('10:00', '11:00', '2029-05-05'),
      }),
    );
  }

  test('the downloaded range is 60 days back and 365 ahead', async () => {
    const { planner } = await createConnectedPlanner();

    expect(await planner.sync.getDownloadedRange()).toEqual({
      startDate: '2026-11-13',
      endDate: '2028-01-12',
    });
  });

  test('loading a day downloads its neighbors too', async () => {
    const { planner } = await createPlannerWithDistantEvent();

    await planner.sync.loadRange(DISTANT_DAY, TEST_TIME_ZONE);

    expect(
      await planner.sync.isRangeDownloaded(createDateRange('2029-05-12', 1), TEST_TIME_ZONE),
    ).toBe(true);
  });

  test('a failed load reports that the day is not stored', async () => {
    const { planner, backend } = await createPlannerWithDistantEvent();
    backend.switches.hasNetworkError = true;

    expect(await planner.sync.loadRange(DISTANT_DAY, TEST_TIME_ZONE)).toBe(false);
  });

  test('loaded events, which no sync updates, are evicted on the next launch', async () => {
    const { planner, relaunch, listTitles } = await createPlannerWithDistantEvent();
    await planner.sync.loadRange(DISTANT_DAY, TEST_TIME_ZONE);
    expect(await listTitles()).toEqual(['Reunion']);

    await relaunch().sync.start();

    expect(await listTitles()).toEqual([]);
  });
});
