import { createNetworkError, type FakeBackend } from '../../../../dev/fakeBackend';
import { createConnectedPlanner } from '../../../../dev/testing/connectedPlanner';
import { answerNextOperation, createUndatedTask } from '../../../../dev/testing/syncSteps';

/** Google applies the operation, and the phone is told to retry it. */
function applyWithoutAcknowledging(backend: FakeBackend) {
  backend.overrideOnce('POST /ops', (_, respond) => ({
    results: respond().results.map(({ operationId }) => ({ operationId, status: 'retry' })),
  }));
}

describe('4: an operation can be sent again', () => {
  test('a task whose response was lost exists once, with its notes', async () => {
    const { planner, backend, clock, work, getTask, waitUntilIdle } =
      await createConnectedPlanner();
    backend.overrideOnce('POST /ops', (_, respond) => {
      respond();
      throw createNetworkError();
    });
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Order toner',
      notes: 'black',
      due: null,
    });
    await waitUntilIdle();

    clock.advance(2_000);
    await waitUntilIdle();

    expect(backend.listItems(work.taskListId)).toHaveLength(1);
    expect(await getTask('Order toner')).toMatchObject({ notes: 'black', pendingOp: 'none' });
  });

  test("an event's Google id is the phone's id without hyphens", async () => {
    const { planner, backend, work, waitUntilIdle } = await createConnectedPlanner();
    const time = { allDay: true, startDate: '2027-01-12', endDate: '2027-01-13' } as const;

    await planner.items.create({
      id: '11111111-2222-3333-4444-555555555555',
      kind: 'event',
      sourceId: work.calendarId,
      title: 'Fair',
      time,
    });
    await waitUntilIdle();

    expect(backend.listItems(work.calendarId)).toMatchObject([
      { remoteId: '11111111222233334444555555555555' },
    ]);
  });
});

describe('5: an item is one row', () => {
  test('a task pulled before its create is acknowledged keeps its row', async () => {
    const { planner, backend, work, getTask } = await createConnectedPlanner();
    applyWithoutAcknowledging(backend);
    const id = await createUndatedTask(planner, work.taskListId, 'Order toner');

    await planner.sync.syncAll();

    expect(await getTask('Order toner')).toMatchObject({
      id,
      remoteId: backend.listItems(work.taskListId)[0]!.remoteId,
    });
  });

  test('an event pulled before its create is acknowledged keeps its row', async () => {
    const { planner, backend, work, listTitles } = await createConnectedPlanner();
    applyWithoutAcknowledging(backend);
    const time = { allDay: true, startDate: '2027-01-12', endDate: '2027-01-13' } as const;
    await planner.items.create({ kind: 'event', sourceId: work.calendarId, title: 'Fair', time });

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Fair']);
  });

  test("another task with a new task's content gets its own row once the create is acknowledged", async () => {
    const { planner, backend, clock, work, listTitles, waitUntilIdle } =
      await createConnectedPlanner();
    answerNextOperation(backend, { status: 'retry' });
    backend.addTask(work.taskListId, { title: 'Order toner' });
    await createUndatedTask(planner, work.taskListId, 'Order toner');
    await planner.sync.syncAll();

    clock.advance(2_000);
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Order toner', 'Order toner']);
  });

  test('a row that a pull could not match is merged when the create is acknowledged', async () => {
    const { planner, backend, clock, work, getTask, listTitles, waitUntilIdle } =
      await createConnectedPlanner();
    applyWithoutAcknowledging(backend);
    const id = await createUndatedTask(planner, work.taskListId, 'Order toner');
    await waitUntilIdle();
    backend.updateItem(backend.listItems(work.taskListId)[0]!.remoteId, {
      title: 'Order ink',
      createOperationId: undefined,
    });
    await planner.sync.syncAll();

    clock.advance(2_000);
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Order ink']);
    expect((await getTask('Order ink')).id).toBe(id);
  });
});
