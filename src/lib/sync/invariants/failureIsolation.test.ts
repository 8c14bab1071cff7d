import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../../dev/testing/connectedPlanner';
import {
  answerNextOperation,
  answerNextSync,
  createUndatedTask,
} from '../../../../dev/testing/syncSteps';

describe('7: one sync runs for each account, and a failure delays nothing else', () => {
  test('an account makes no request while its previous one is unanswered', async () => {
    const { planner, backend, waitUntilIdle } = await createConnectedPlanner();
    backend.overrideOnce('POST /sync', () => new Promise(() => undefined));

    void planner.sync.syncAll();
    await waitUntilIdle();
    void planner.sync.syncAll();
    await waitUntilIdle();

    expect(backend.listRequests('POST /sync')).toHaveLength(1);
  });

  test('an account that hangs delays no other', async () => {
    const { planner, backend, connect, listTitles, waitUntilIdle } = await createConnectedPlanner();
    const personal = backend.addAccount('personal@example.com');
    await connect(personal);
    backend.addTask(personal.taskListId, { title: 'Water ferns' });
    backend.overrideOnce('POST /sync', () => new Promise(() => undefined));

    void planner.sync.syncAll();
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Water ferns']);
  });

  test('a failing source delays no other', async () => {
    const { planner, backend, work, listTitles } = await createConnectedPlanner();
    backend.addTask(work.taskListId, { title: 'Water ferns' });
    answerNextSync(backend, work.calendarId, { error: 'unavailable' });

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Water ferns']);
  });

  test('an operation that must be retried delays no other', async () => {
    const { planner, backend, work, getTask, waitUntilIdle } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await waitUntilIdle();

    await createUndatedTask(planner, work.taskListId, 'Order toner');
    await waitUntilIdle();

    expect(backend.listItems(work.taskListId).map((task) => task.title)).toEqual([
      'Send quote',
      'Order toner',
    ]);
  });

  test('retries back off up to two minutes', async () => {
    const { planner, backend, clock, work, waitUntilIdle } = await createConnectedPlanner();
    backend.switches.hasNetworkError = true;
    await planner.sync.syncSources(work.id, [work.calendarId]);

    const delaysInSeconds: number[] = [];
    for (let attempt = 0; attempt < 8; attempt += 1) {
      const [delayMs = 0] = clock.listPendingDelays();
      delaysInSeconds.push(delayMs / 1000);
      clock.advance(delayMs);
      await waitUntilIdle();
    }

    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
  });

  test("a retry waits for the server's delay", async () => {
    const { planner, backend, clock, getTask, waitUntilIdle } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry', retryAfterSeconds: 30 });

    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await waitUntilIdle();

    expect(clock.listPendingDelays()).toEqual([30_000]);
  });
});
