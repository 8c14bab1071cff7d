import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';
import { selectDefaultSource } from './targetSources';

const MORNING = {
  allDay: false,
  ...createInterval('10:00', '10:30'),
  timezone: TEST_TIME_ZONE,
} as const;

describe('create', () => {
  test('saving the same id twice saves once', async () => {
    const { planner, backend, work, waitUntilIdle } = await createConnectedPlanner();
    const task = {
      id: planner.createId(),
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Pack',
      due: null,
    } as const;

    await Promise.all([planner.items.create(task), planner.items.create(task)]);
    await waitUntilIdle();

    expect(backend.listItems(work.taskListId)).toHaveLength(1);
  });

  test('the list used last becomes the default', async () => {
    const { planner, backend, work } = await createConnectedPlanner();
    const errandsId = backend.addSource(work.id, { kind: 'tasklist' });
    await planner.sync.syncAll();

    await planner.items.create({ kind: 'task', sourceId: errandsId, title: 'Pack', due: null });

    const actual = selectDefaultSource(
      await planner.accounts.listSources(),
      await planner.settings.get(),
      'task',
    );
    expect(actual?.id).toBe(errandsId);
  });

  test('a read-only calendar is refused', async () => {
    const { planner, backend, work } = await createConnectedPlanner();
    const sourceId = backend.addSource(work.id, { kind: 'calendar', isWritable: false });
    await planner.sync.syncAll();

    await expect(
      planner.items.create({ kind: 'event', sourceId, title: 'Match', time: MORNING }),
    ).rejects.toThrow('no longer available');
  });

  test('an item created and deleted offline is never sent', async () => {
    const { planner, backend, work, getTask } = await createConnectedPlanner();
    planner.sync.setConnected(false);
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Pack',
      due: null,
    });
    await planner.items.delete(await getTask('Pack'));

    await planner.sync.syncAll();

    expect(backend.listRequests('POST /ops')).toEqual([]);
  });
});

describe('update', () => {
  test('only changed fields are sent, so a due date is not rewritten', async () => {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();

    await planner.items.update(await getTask('Send quote'), {
      title: 'Send quote',
      notes: 'call first',
      due: TEST_DATE,
    });
    await waitUntilIdle();

    expect(backend.listRequests('POST /ops')[0]?.operations[0]?.changes).toEqual({
      notes: 'call first',
    });
  });

  test('an unchanged form sends nothing', async () => {
    const { planner, backend, getEvent, waitUntilIdle } = await createConnectedPlanner(
      (backend, work) =>
        backend.addEvent(work.calendarId, {
          title: 'Review',
          time: createRemoteTime('10:00', '10:30'),
        }),
    );

    await planner.items.update(await getEvent('Review'), {
      title: 'Review',
      time: MORNING,
      groupId: null,
    });
    await waitUntilIdle();

    expect(backend.listRequests('POST /ops')).toEqual([]);
  });

  test('a due date is sent as written in a zone east of UTC', async () => {
    const { planner, backend, connect, getTask, waitUntilIdle } = await createTestPlanner({
      timeZone: 'Australia/Brisbane',
    });
    const work = backend.addAccount('work@example.com');
    backend.addTask(work.taskListId, { remoteId: 'permit', title: 'Renew permit' });
    await connect(work);

    await planner.items.update(await getTask('Renew permit'), { due: '2027-02-12' });
    await waitUntilIdle();

    expect(backend.findItem('permit')).toMatchObject({ due: '2027-02-12' });
  });

  test("a pending reply shows on the user's own guest entry", async () => {
    const guest = {
      email: 'work@example.com',
      name: '',
      reply: 'needsAction',
      isOrganizer: false,
      isSelf: true,
    } as const;
    const { planner, getEvent } = await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, {
        title: 'Review',
        time: createRemoteTime('10:00', '10:30'),
        reply: 'needsAction',
        guests: [guest],
      }),
    );
    planner.sync.setConnected(false);

    await planner.items.update(await getEvent('Review'), { reply: 'accepted' });

    expect(await getEvent('Review')).toMatchObject({
      reply: 'accepted',
      guests: [{ reply: 'accepted' }],
    });
  });
});

test('a deleted item is gone before Google has answered', async () => {
  const { planner, getTask } = await createPlannerWithTask();
  planner.sync.setConnected(false);
  const task = await getTask('Send quote');

  await planner.items.delete(task);

  expect(await planner.items.get(task.id)).toBeNull();
});

test('Undo of a bulk move restores each due date', async () => {
  const { planner, backend, work, waitUntilIdle } = await createConnectedPlanner(
    (backend, work) => {
      backend.addTask(work.taskListId, { title: 'First', due: '2027-01-10' });
      backend.addTask(work.taskListId, { title: 'Second', due: '2027-01-11' });
    },
  );
  const undo = await planner.items.moveTasks(
    await planner.items.listCarriedOver(TEST_DATE),
    TEST_DATE,
  );
  await waitUntilIdle();
  expect(backend.listItems(work.taskListId)).toMatchObject([
    { due: TEST_DATE },
    { due: TEST_DATE },
  ]);

  await undo();
  await waitUntilIdle();

  expect(backend.listItems(work.taskListId)).toMatchObject([
    { due: '2027-01-10' },
    { due: '2027-01-11' },
  ]);
});

test('moving 500 tasks takes a few statements for each 200, not for each task', async () => {
  const { planner, driver } = await createConnectedPlanner((backend, work) => {
    for (let index = 0; index < 500; index += 1)
      backend.addTask(work.taskListId, { due: '2027-01-11' });
  });
  planner.sync.setConnected(false);
  const tasks = await planner.items.listCarriedOver(TEST_DATE);
  const execute = jest.spyOn(driver, 'execute');

  await planner.items.moveTasks(tasks, TEST_DATE);

  expect(execute.mock.calls.length).toBeLessThan(20);
  expect(await planner.activity.countPending()).toBe(500);
});

test('Undo of a moved event restores its time', async () => {
  const time = createRemoteTime('14:00', '15:00');
  const { planner, backend, work, getEvent, waitUntilIdle } = await createConnectedPlanner(
    (backend, work) => backend.addEvent(work.calendarId, { title: 'Review', time }),
  );
  const undo = await planner.items.moveEvent(await getEvent('Review'), MORNING);

  await undo();
  await waitUntilIdle();

  expect(backend.listRequests('POST /ops')).toHaveLength(2);
  expect(backend.listItems(work.calendarId)).toMatchObject([{ time }]);
});

test('pinning another item replaces the focus of that day', async () => {
  const { planner, work, getTask } = await createPlannerWithTask();
  await planner.items.setFocus((await getTask('Send quote')).id, TEST_DATE);
  const eventId = await planner.items.create({
    kind: 'event',
    sourceId: work.calendarId,
    title: 'Review',
    time: MORNING,
  });

  await planner.items.setFocus(eventId, TEST_DATE);

  expect((await getTask('Send quote')).focusDate).toBeNull();
  expect((await planner.items.get(eventId))?.focusDate).toBe(TEST_DATE);
});

describe('completion', () => {
  function createPlannerWithSubtasks(completed = false) {
    return createConnectedPlanner((backend, { taskListId }) => {
      backend.addTask(taskListId, { remoteId: 'parent', title: 'Move', completed });
      backend.addTask(taskListId, {
        remoteId: 'child',
        title: 'Pack',
        parentRemoteId: 'parent',
        completed,
      });
      backend.addTask(taskListId, {
        remoteId: 'done',
        title: 'Book van',
        parentRemoteId: 'parent',
        completed: true,
      });
    });
  }

  test('completing a task sends only its completion', async () => {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();

    await planner.items.setCompleted(await getTask('Send quote'), true);
    await waitUntilIdle();

    expect(backend.listRequests('POST /ops')[0]?.operations.map(({ changes }) => changes)).toEqual([
      { completed: true },
    ]);
  });

  test('Undo reopens the parent, and then only the subtasks that were completed with it', async () => {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithSubtasks();
    const undo = await planner.items.setCompleted(await getTask('Move'), true);
    await waitUntilIdle();
    backend.clearRequests();

    await undo();
    await waitUntilIdle();

    expect(backend.listRequests('POST /ops')).toMatchObject([
      { operations: [{ remoteId: 'parent', changes: { completed: false } }] },
      { operations: [{ remoteId: 'child', changes: { completed: false } }] },
    ]);
  });

  test('reopening a subtask reopens its completed parent', async () => {
    const { planner, getTask } = await createPlannerWithSubtasks(true);

    await planner.items.setCompleted(await getTask('Pack'), false);

    expect((await getTask('Move')).completed).toBe(false);
  });
});

describe('time blocks', () => {
  test("a block goes to the calendar of its task's account", async () => {
    const { planner, backend, connect, getTask, getEvent, waitUntilIdle } =
      await createConnectedPlanner();
    const personal = backend.addAccount('personal@example.com');
    backend.addTask(personal.taskListId, { title: 'Ring clinic' });
    await connect(personal);
    const task = await getTask('Ring clinic');

    await planner.items.createTimeBlocks([{ task, time: MORNING }]);
    await waitUntilIdle();

    expect(await getEvent('Ring clinic')).toMatchObject({
      sourceId: personal.calendarId,
      linkedTaskId: task.id,
      pendingOp: 'none',
    });
  });

  test('a block for an unsent task waits for its remote id', async () => {
    const { planner, backend, work, getTask } = await createConnectedPlanner();
    planner.sync.setConnected(false);
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Pack',
      due: null,
    });
    await planner.items.createTimeBlocks([{ task: await getTask('Pack'), time: MORNING }]);

    await planner.sync.syncAll();

    const [task] = backend.listItems(work.taskListId);
    expect(backend.listItems(work.calendarId)).toMatchObject([
      { linkedTaskRemoteId: task!.remoteId },
    ]);
  });

  test('a block stays private when its unsent task is deleted first', async () => {
    const { planner, backend, work, getTask } = await createConnectedPlanner();
    planner.sync.setConnected(false);
    await planner.items.create({
      kind: 'task',
      sourceId: work.taskListId,
      title: 'Pack',
      due: null,
    });
    const task = await getTask('Pack');
    await planner.items.createTimeBlocks([{ task, time: MORNING }]);
    await planner.items.delete(task);

    await planner.sync.syncAll();

    expect(backend.listItems(work.calendarId)).toMatchObject([{ linkedTaskRemoteId: task.id }]);
  });

  test('a plan whose move fails leaves no block behind', async () => {
    const { planner, getTask, listTitles } = await createPlannerWithTask();
    const task = await getTask('Send quote');
    const unstorableTask = { ...task, accountId: null } as never;

    const saving = planner.items.savePlan(
      [{ task, time: MORNING }],
      [unstorableTask],
      '2027-01-13',
    );

    await expect(saving).rejects.toThrow();
    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('one Undo deletes every block', async () => {
    const { planner, backend, work, getTask, waitUntilIdle } = await createPlannerWithTask();
    const block = { task: await getTask('Send quote'), time: MORNING };
    const undo = await planner.items.createTimeBlocks([block, block]);
    await waitUntilIdle();
    expect(backend.listItems(work.calendarId)).toHaveLength(2);

    await undo();
    await waitUntilIdle();

    expect(backend.listItems(work.calendarId)).toEqual([]);
  });
});
