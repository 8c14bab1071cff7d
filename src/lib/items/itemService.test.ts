import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createUndatedTask } from '../../../dev/testing/syncSteps';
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

    await createUndatedTask(planner, errandsId, 'Pack');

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
    await createUndatedTask(planner, work.taskListId, 'Pack');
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

describe('focus', () => {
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

  test('a task whose form moves it to a later day is unpinned', async () => {
    const { planner, getTask } = await createPlannerWithTask();
    await planner.items.setFocus((await getTask('Send quote')).id, TEST_DATE);

    await planner.items.update(await getTask('Send quote'), { due: '2027-01-13' });

    expect((await getTask('Send quote')).focusDate).toBeNull();
  });

  test.each([
    ['2027-01-11', null],
    [TEST_DATE, TEST_DATE],
    ['2027-01-13', null],
  ])('a pinned event that is moved to %s has the focus date %p', async (date, expected) => {
    const { planner, getEvent } = await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, {
        title: 'Review',
        time: createRemoteTime('10:00', '10:30'),
      }),
    );
    await planner.items.setFocus((await getEvent('Review')).id, TEST_DATE);
    const time = { ...MORNING, ...createInterval('14:00', '15:00', date) };

    await planner.items.moveEvent(await getEvent('Review'), time);

    expect((await getEvent('Review')).focusDate).toBe(expected);
  });
});
