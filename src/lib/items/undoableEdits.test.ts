import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createUndatedTask } from '../../../dev/testing/syncSteps';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

const MORNING = {
  allDay: false,
  ...createInterval('10:00', '10:30'),
  timezone: TEST_TIME_ZONE,
} as const;

describe('moves', () => {
  function createPlannerWithOverdueTasks() {
    return createConnectedPlanner((backend, work) => {
      backend.addTask(work.taskListId, { title: 'First', due: '2027-01-10' });
      backend.addTask(work.taskListId, { title: 'Second', due: '2027-01-11' });
    });
  }

  test('a bulk move sets each due date', async () => {
    const { planner, backend, work, waitUntilIdle } = await createPlannerWithOverdueTasks();

    await planner.items.moveTasks(await planner.items.listCarriedOver(TEST_DATE), TEST_DATE);
    await waitUntilIdle();

    expect(backend.listItems(work.taskListId)).toMatchObject([
      { due: TEST_DATE },
      { due: TEST_DATE },
    ]);
  });

  test('Undo of a bulk move restores each due date', async () => {
    const { planner, backend, work, waitUntilIdle } = await createPlannerWithOverdueTasks();
    const undo = await planner.items.moveTasks(
      await planner.items.listCarriedOver(TEST_DATE),
      TEST_DATE,
    );
    await waitUntilIdle();

    await undo();
    await waitUntilIdle();

    expect(backend.listItems(work.taskListId)).toMatchObject([
      { due: '2027-01-10' },
      { due: '2027-01-11' },
    ]);
  });

  test('moving 500 tasks takes a few statements for each 200, not for each task', async () => {
    const { planner, driver } = await createConnectedPlanner((backend, work) => {
      for (let index = 0; index < 500; index += 1) {
        backend.addTask(work.taskListId, { due: '2027-01-11' });
      }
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
    await createUndatedTask(planner, work.taskListId, 'Pack');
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
    await createUndatedTask(planner, work.taskListId, 'Pack');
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
