import { createDateRange } from '@/lib/date';
import type { Item } from '@/lib/model';
import type { Planner } from '@/lib/planner/createPlanner';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createRemoteDates, createRemoteTime } from '../../../dev/testing/testPlanner';

function getTitles(items: Item[]): string[] {
  return items.map((item) => item.title);
}

async function listDayTitles(planner: Planner, date: string, timeZone = TEST_TIME_ZONE) {
  const { events, tasks } = await planner.items.listInRange(createDateRange(date, 1), timeZone);
  return getTitles([...events, ...tasks]);
}

describe('items in a range', () => {
  test.each([
    ['2027-02-14', []],
    ['2027-02-15', ['Porto offsite']],
    ['2027-02-16', ['Porto offsite']],
    ['2027-02-17', ['Porto offsite']],
    ['2027-02-18', []],
  ])(
    'an all-day event from 15 to 18 February, exclusive, on %s gives %j',
    async (date, expected) => {
      const { planner } = await createConnectedPlanner((backend, work) =>
        backend.addEvent(work.calendarId, {
          title: 'Porto offsite',
          time: createRemoteDates('2027-02-15', '2027-02-18'),
        }),
      );

      expect(await listDayTitles(planner, date)).toEqual(expected);
    },
  );

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'a one-day event is on its date only in %s',
    async (timeZone) => {
      const { planner } = await createConnectedPlanner((backend, work) =>
        backend.addEvent(work.calendarId, {
          title: 'Pottery fair',
          time: createRemoteDates('2027-02-06', '2027-02-07'),
        }),
      );

      const days = ['2027-02-05', '2027-02-06', '2027-02-07'].map((date) =>
        listDayTitles(planner, date, timeZone),
      );

      expect(await Promise.all(days)).toEqual([[], ['Pottery fair'], []]);
    },
  );

  test("a timed event is on the day of the phone's zone", async () => {
    const time = {
      allDay: false,
      start: '2027-02-10T09:00:00+11:00',
      end: '2027-02-10T10:00:00+11:00',
      timezone: 'Australia/Sydney',
    };
    const { planner } = await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, { title: 'Supplier call', time }),
    );

    expect(await listDayTitles(planner, '2027-02-09', 'America/Chicago')).toEqual([
      'Supplier call',
    ]);
    expect(await listDayTitles(planner, '2027-02-10', 'America/Chicago')).toEqual([]);
  });

  test('midnight belongs to an event without a duration, not to one that ends then', async () => {
    const midnight = createRemoteTime('00:00', '00:00');
    const { planner } = await createConnectedPlanner((backend, work) => {
      backend.addEvent(work.calendarId, { title: 'Deadline', time: midnight });
      backend.addEvent(work.calendarId, {
        title: 'Party',
        time: { ...createRemoteTime('22:00', '23:00', '2027-01-11'), end: midnight.end },
      });
    });

    expect(await listDayTitles(planner, TEST_DATE)).toEqual(['Deadline']);
  });

  test('an overdue task that is completed today is among the tasks of today', async () => {
    const { planner, getTask } = await createConnectedPlanner((backend, work) =>
      backend.addTask(work.taskListId, { title: 'Late', due: '2027-01-01' }),
    );
    planner.sync.setConnected(false);

    await planner.items.setCompleted(await getTask('Late'), true);

    expect(await listDayTitles(planner, TEST_DATE)).toEqual(['Late']);
  });

  test('the items of a hidden list are left out', async () => {
    const { planner, work } = await createPlannerWithTask();

    await planner.accounts.setSourceVisible(work.taskListId, false);

    expect(await listDayTitles(planner, TEST_DATE)).toEqual([]);
  });
});

describe("a task's time block on another day", () => {
  async function createPlannerWithLaterBlock(isConnected: boolean) {
    const { planner, getTask, waitUntilIdle } = await createPlannerWithTask();
    planner.sync.setConnected(isConnected);
    const time = {
      allDay: false,
      timezone: TEST_TIME_ZONE,
      ...createInterval('10:00', '10:30', '2027-01-20'),
    } as const;
    const task = await getTask('Send quote');
    await planner.items.createTimeBlocks([{ task, time }]);
    await waitUntilIdle();
    return { planner, task };
  }

  test.each([
    ['synced', true],
    ['unsent', false],
  ])("is read with the task's day when it is %s", async (_, isConnected) => {
    const { planner, task } = await createPlannerWithLaterBlock(isConnected);

    const { events } = await planner.items.listInRange(
      createDateRange(TEST_DATE, 1),
      TEST_TIME_ZONE,
    );

    expect(events).toMatchObject([{ linkedTaskId: task.id }]);
  });
});

test("the Dashboard's queries read items only by date range or by id", async () => {
  const { planner, driver } = await createPlannerWithTask();
  const execute = jest.spyOn(driver, 'execute');
  await listDayTitles(planner, TEST_DATE);
  await planner.items.listCarriedOver(TEST_DATE);
  await planner.items.countBacklog(TEST_DATE);

  const plans = await Promise.all(
    [...execute.mock.calls].map(([sql, parameters]) =>
      driver.execute(`explain query plan ${sql}`, parameters),
    ),
  );

  const steps = plans
    .flat()
    .map((row) => String(row[3]))
    .filter((step) => /^\w+ items/.test(step));
  expect(steps.length).toBeGreaterThan(0);
  expect(
    steps.filter((step) => !/^SEARCH .*((_at|_date)[<>=]|(remote_|\()id=)/.test(step)),
  ).toEqual([]);
});

describe('open tasks', () => {
  function createPlannerWithBacklog() {
    return createConnectedPlanner((backend, { taskListId }) => {
      backend.addTask(taskListId, { title: 'Today', due: TEST_DATE });
      backend.addTask(taskListId, { title: 'Yesterday', due: '2027-01-11' });
      backend.addTask(taskListId, { title: 'Seven days ago', due: '2027-01-05' });
      backend.addTask(taskListId, { title: 'Eight days ago', due: '2027-01-04' });
      backend.addTask(taskListId, { title: 'Completed', due: '2027-01-11', completed: true });
      backend.addTask(taskListId, { title: 'Someday' });
    });
  }

  test('carried over covers the seven days before today', async () => {
    const { planner } = await createPlannerWithBacklog();

    expect(getTitles(await planner.items.listCarriedOver(TEST_DATE))).toEqual([
      'Seven days ago',
      'Yesterday',
    ]);
  });

  test('older overdue starts eight days before today', async () => {
    const { planner } = await createPlannerWithBacklog();

    expect(getTitles(await planner.items.listOlderOverdue(TEST_DATE))).toEqual(['Eight days ago']);
  });

  test('undated covers the tasks without a due date', async () => {
    const { planner } = await createPlannerWithBacklog();

    expect(getTitles(await planner.items.listUndated())).toEqual(['Someday']);
  });

  test('the counts follow the account filter', async () => {
    const { planner, work } = await createPlannerWithBacklog();

    expect(await planner.items.countBacklog(TEST_DATE, work.id)).toEqual({
      olderOverdueCount: 1,
      undatedCount: 1,
    });
    expect(await planner.items.countBacklog(TEST_DATE, 'other')).toEqual({
      olderOverdueCount: 0,
      undatedCount: 0,
    });
  });
});

test('a subtask names its parent', async () => {
  const { getTask } = await createConnectedPlanner((backend, { taskListId }) => {
    backend.addTask(taskListId, { remoteId: 'parent', title: 'Move' });
    backend.addTask(taskListId, { title: 'Pack', parentRemoteId: 'parent' });
  });

  expect((await getTask('Pack')).parentTitle).toBe('Move');
});

describe('search', () => {
  function createSearchablePlanner() {
    return createConnectedPlanner((backend, { calendarId, taskListId }) => {
      const time = createRemoteTime('10:00', '11:00');
      backend.addEvent(calendarId, {
        title: 'Lunch',
        location: 'Café Straße',
        notes: '<strong>Bring</strong> slides',
        time,
      });
      backend.addEvent(calendarId, { title: 'Declined lunch', reply: 'declined', time });
      backend.addTask(taskListId, {
        title: 'Pay 50% of lunch',
        due: '2027-01-20',
        groupId: 'trip',
      });
    });
  }

  test.each([
    ['cafe', ['Lunch']],
    ['STRASSE', ['Lunch']],
    ['slides bring', ['Lunch']],
    ['strong', []],
    ['%', ['Pay 50% of lunch']],
    ['l_nch', []],
    ["'; drop table items; --", []],
    ['lunch', ['Lunch', 'Pay 50% of lunch']],
  ])('%j finds %j', async (text, expected) => {
    const { planner } = await createSearchablePlanner();

    expect(getTitles((await planner.items.search({ text })).items)).toEqual(expected);
  });

  test.each([
    [{ kind: 'event' } as const, ['Lunch']],
    [{ groupId: 'trip' }, ['Pay 50% of lunch']],
    [{ accountId: 'other' }, []],
  ])('the filter %j leaves %j', async (filter, expected) => {
    const { planner } = await createSearchablePlanner();

    expect(getTitles((await planner.items.search({ text: 'lunch', ...filter })).items)).toEqual(
      expected,
    );
  });

  test('a limited result says that there is more', async () => {
    const { planner } = await createSearchablePlanner();

    expect(await planner.items.search({ text: 'lunch', limit: 1 })).toMatchObject({
      items: [{ title: 'Lunch' }],
      hasMore: true,
    });
  });
});
