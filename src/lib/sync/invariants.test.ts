import type { Schemas } from '@/lib/api/types';

import { createNetworkError, type FakeBackend } from '../../../dev/fakeBackend';
import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';

function answerNextOperation(
  backend: FakeBackend,
  result: Omit<Schemas['OperationResult'], 'operationId'>,
) {
  backend.overrideOnce('POST /ops', ({ operations }) => ({
    results: [{ operationId: operations[0]!.id, ...result }],
  }));
}

/** Google applies the operation, and the phone is told to retry it. */
function applyWithoutAcknowledging(backend: FakeBackend) {
  backend.overrideOnce('POST /ops', (_, respond) => ({
    results: respond().results.map(({ operationId }) => ({ operationId, status: 'retry' })),
  }));
}

function answerNextSync(
  backend: FakeBackend,
  sourceId: string,
  page: Partial<Schemas['SourcePage']>,
) {
  backend.overrideOnce('POST /sync', (_, respond) => {
    const response = respond();
    return {
      ...response,
      pages: response.pages.map((usual) =>
        usual.sourceId === sourceId ? { ...usual, ...page } : usual,
      ),
    };
  });
}

const FULL_LISTING = { startsFullSync: true, endsFullSync: true };

describe('1: an edit and its operation commit together', () => {
  test('an edit whose operation cannot be stored leaves the item unchanged', async () => {
    const { planner, driver, getTask, listTitles } = await createPlannerWithTask();
    await driver.execute(
      "create trigger fail before insert on items begin select raise(abort, 'disk full'); end",
      [],
    );

    await expect(
      planner.items.update(await getTask('Send quote'), { title: 'Lost' }),
    ).rejects.toThrow();

    expect(await listTitles()).toEqual(['Send quote']);
    expect(await planner.activity.list()).toEqual([]);
  });

  test('an offline edit is sent after a restart', async () => {
    const { planner, backend, relaunch, getTask } = await createPlannerWithTask();
    planner.sync.setConnected(false);
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });

    await relaunch().sync.start();

    expect(backend.findItem('quote')?.title).toBe('Send invoice');
  });
});

describe('2: pending operations lie on top of the last remote version', () => {
  test('a pull hides no pending edit', async () => {
    const { planner, backend, getTask } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    backend.updateItem('quote', { notes: 'add freight' });

    await planner.sync.syncAll();

    expect(await getTask('Send invoice')).toMatchObject({
      notes: 'add freight',
      pendingOp: 'update',
    });
  });

  test('a rejected edit falls back to the remote version', async () => {
    const { planner, backend, getTask, listTitles, waitUntilIdle } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'rejected', reason: 'forbidden' });

    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('an item deleted in Google goes when its pending edit is rejected', async () => {
    const { planner, backend, clock, getTask, listTitles, waitUntilIdle } =
      await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    backend.deleteItem('quote');
    await planner.sync.syncAll();
    answerNextOperation(backend, { status: 'rejected', reason: 'invalid' });

    clock.advance(2_000);
    await waitUntilIdle();

    expect(await listTitles()).toEqual([]);
  });

  test('the focus survives a full resync', async () => {
    const { planner, backend, work, getTask } = await createPlannerWithTask();
    await planner.items.setFocus((await getTask('Send quote')).id, '2027-01-12');
    backend.updateItem('quote', { notes: 'add freight' });
    answerNextSync(backend, work.taskListId, FULL_LISTING);

    await planner.sync.syncAll();

    expect((await getTask('Send quote')).focusDate).toBe('2027-01-12');
  });
});

describe('3: a sent operation never changes', () => {
  test('a later edit queues behind the one that was sent', async () => {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();
    backend.switches.hasNetworkError = true;
    await planner.items.update(await getTask('Send quote'), { title: 'Second' });
    await waitUntilIdle();
    backend.switches.hasNetworkError = false;

    await planner.items.update(await getTask('Second'), { title: 'Third' });
    await waitUntilIdle();

    const [failed, repeated, later] = backend.listRequests('POST /ops');
    expect(repeated).toEqual(failed);
    expect(later?.operations).toMatchObject([
      { changes: { title: 'Third' }, base: { title: 'Second' } },
    ]);
  });

  test('the base is the version on screen when the form opened', async () => {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();
    const opened = await getTask('Send quote');
    backend.updateItem('quote', { notes: 'add freight' });
    await planner.sync.syncAll();

    await planner.items.update(opened, { title: 'Send invoice' });
    await waitUntilIdle();

    expect(backend.listRequests('POST /ops')[0]?.operations).toMatchObject([
      { etag: opened.etag, base: { notes: '' } },
    ]);
  });

  test('an edit does not claim a remote version that a pending edit covered', async () => {
    const { planner, backend, getTask } = await createPlannerWithTask();
    const seen = await getTask('Send quote');
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(seen, { title: 'Mine' });
    backend.updateItem('quote', { title: 'Theirs' });

    await planner.sync.syncAll();

    expect((await getTask('Mine')).etag).toBe(seen.etag);
  });
});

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
    const id = await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Order toner',
      due: null,
    });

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
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Order toner',
      due: null,
    });
    await planner.sync.syncAll();

    clock.advance(2_000);
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Order toner', 'Order toner']);
  });

  test('a row that a pull could not match is merged when the create is acknowledged', async () => {
    const { planner, backend, clock, work, getTask, listTitles, waitUntilIdle } =
      await createConnectedPlanner();
    applyWithoutAcknowledging(backend);
    const id = await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Order toner',
      due: null,
    });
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

describe('6: a token advances with its page', () => {
  test('a page that cannot be stored is requested again', async () => {
    const { planner, backend, driver, work, listTitles } = await createConnectedPlanner();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    backend.addTask(work.taskListId, { title: 'Send quote' });
    await driver.execute(
      "create trigger fail before insert on items begin select raise(abort, 'disk full'); end",
      [],
    );
    await planner.sync.syncAll();
    await driver.execute('drop trigger fail', []);

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('an unfinished full resync removes nothing', async () => {
    const { planner, backend, work, listTitles } = await createPlannerWithTask();
    answerNextSync(backend, work.taskListId, { startsFullSync: true, hasMore: true });
    backend.overrideOnce('POST /sync', () => Promise.reject(createNetworkError()));

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('a full resync keeps an unchanged item that an earlier page held', async () => {
    const { planner, backend, work, listTitles } = await createPlannerWithTask();
    const tasks = backend.listItems(work.taskListId) as Schemas['RemoteTask'][];
    answerNextSync(backend, work.taskListId, { startsFullSync: true, hasMore: true, tasks });
    answerNextSync(backend, work.taskListId, { endsFullSync: true });

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('a full resync removes absent events only inside its range or in a group', async () => {
    const { planner, backend, work, listTitles } = await createConnectedPlanner((backend, work) => {
      const earlier = createRemoteTime('10:00', '11:00', '2026-12-01');
      backend.addEvent(work.calendarId, {
        title: 'Inside',
        time: createRemoteTime('10:00', '11:00'),
      });
      backend.addEvent(work.calendarId, { title: 'Outside', time: earlier });
      backend.addEvent(work.calendarId, { title: 'Grouped', time: earlier, groupId: 'group' });
    });
    answerNextSync(backend, work.calendarId, {
      ...FULL_LISTING,
      listedRange: { start: '2027-01-01', end: '2028-01-01' },
    });

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Outside']);
  });

  test('the first page is stored before the next is requested', async () => {
    const { backend, connect, listTitles } = await createTestPlanner();
    const work = backend.addAccount('work@example.com');
    backend.addEvent(work.calendarId, { title: 'Today', time: createRemoteTime('10:00', '11:00') });
    answerNextSync(backend, work.calendarId, { hasMore: true, endsFullSync: false });
    backend.overrideOnce('POST /sync', () => new Promise(() => undefined));

    await connect(work);

    expect(await listTitles()).toEqual(['Today']);
  });
});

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
    expect(planner.sync.status.getState().failures).toEqual({ [work.id]: 'source' });
  });

  test('an operation that must be retried delays no other', async () => {
    const { planner, backend, work, getTask, waitUntilIdle } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await waitUntilIdle();

    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Order toner',
      due: null,
    });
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

    const delays: number[] = [];
    for (let attempt = 0; attempt < 8; attempt += 1) {
      const [delay = 0] = clock.listPendingDelays();
      delays.push(delay / 1000);
      clock.advance(delay);
      await waitUntilIdle();
    }

    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
  });

  test("a retry waits for the server's delay", async () => {
    const { planner, backend, clock, getTask, waitUntilIdle } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry', retryAfterSeconds: 30 });

    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await waitUntilIdle();

    expect(clock.listPendingDelays()).toEqual([30_000]);
  });
});
