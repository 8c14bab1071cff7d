import type { Item } from '@/lib/model';

import {
  createAllDayEvent,
  createEvent,
  createInstant,
  createInterval,
  createTask,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { buildDayAgenda, buildDayAgendas, type DayAgenda } from './dayAgenda';

const options = { timeZone: TEST_TIME_ZONE };

function buildAgenda(items: Item[], date = TEST_DATE): DayAgenda {
  return buildDayAgenda(items, date, options);
}

describe('events', () => {
  test('events of two accounts are in one start order', () => {
    const { timedEvents } = buildAgenda([
      createEvent('late', createInterval('15:00', '16:00')),
      createEvent('early', createInterval('09:00', '10:00'), { accountId: 'personal' }),
    ]);
    expect(timedEvents.map(({ item }) => item.id)).toEqual(['early', 'late']);
  });

  test.each(['Australia/Brisbane', 'America/Los_Angeles'])(
    'a one-day all-day event is on its start date only in %s',
    (timeZone) => {
      const event = createAllDayEvent('Pottery fair', '2027-02-06', '2027-02-07');
      const agendas = buildDayAgendas(
        [event],
        { startDate: '2027-02-05', endDate: '2027-02-08' },
        { timeZone },
      );
      expect(agendas.map(({ eventCount }) => eventCount)).toEqual([0, 1, 0]);
    },
  );

  test('an event from Sydney counts on the day that it falls on in the phone’s zone', () => {
    const start = Date.parse('2027-02-10T09:00:00+11:00');
    const end = Date.parse('2027-02-10T10:00:00+11:00');
    const time = { allDay: false, timezone: 'Australia/Sydney', start, end } as const;
    const agendas = buildDayAgendas(
      [createEvent('Supplier call', time, { time })],
      { startDate: '2027-02-09', endDate: '2027-02-11' },
      { timeZone: 'America/Chicago' },
    );
    expect(agendas.map(({ workload }) => workload.totalHours)).toEqual([1, 0]);
  });

  test('a multi-day all-day event is numbered on each day before its end date', () => {
    const event = createAllDayEvent('Porto offsite', '2027-02-15', '2027-02-18');
    const agendas = buildDayAgendas(
      [event],
      { startDate: '2027-02-15', endDate: '2027-02-19' },
      options,
    );
    expect(agendas.map(({ allDayEvents }) => allDayEvents)).toMatchObject([
      [{ dayNumber: 1, dayCount: 3 }],
      [{ dayNumber: 2, dayCount: 3 }],
      [{ dayNumber: 3, dayCount: 3 }],
      [],
    ]);
  });

  test('an overnight event is clipped to its second day', () => {
    const event = createEvent('a', {
      start: createInstant('22:00', '2027-01-11'),
      end: createInstant('02:00'),
    });
    expect(buildAgenda([event]).timedEvents).toMatchObject([
      { interval: createInterval('00:00', '02:00'), dayNumber: 2, dayCount: 2 },
    ]);
  });

  test('an event that ends at midnight is not on the next day', () => {
    const event = createEvent('a', {
      start: createInstant('22:00', '2027-01-11'),
      end: createInstant('00:00'),
    });
    expect(buildAgenda([event]).eventCount).toBe(0);
  });

  test('a zero-length event at midnight is on the day that starts then', () => {
    const event = createEvent('a', createInterval('00:00', '00:00'));
    const agendas = buildDayAgendas(
      [event],
      { startDate: '2027-01-11', endDate: '2027-01-13' },
      options,
    );
    expect(agendas.map(({ eventCount }) => eventCount)).toEqual([0, 1]);
  });

  describe('a meeting in two accounts', () => {
    const title = 'Mortgage review';
    const interval = createInterval('14:00', '15:00');
    const items = [
      createEvent('a', interval, { title, iCalUID: 'shared' }),
      createEvent('b', interval, { title, iCalUID: 'shared', accountId: 'personal' }),
      createEvent('unrelated', createInterval('17:00', '17:30'), { title }),
    ];

    test('is one row', () => {
      const actual = buildAgenda(items).timedEvents.map(({ accountIds }) => accountIds);
      expect(actual).toEqual([['work', 'personal'], ['work']]);
    });

    test('does not overlap itself', () => {
      expect(buildAgenda(items).timedEvents[0]?.hasOverlap).toBe(false);
    });

    test('counts once in the workload', () => {
      expect(buildAgenda(items).workload.totalHours).toBe(1.5);
    });
  });

  test('a declined event leaves the day empty and free', () => {
    const event = createEvent('Sales demo', createInterval('10:00', '12:00'), {
      reply: 'declined',
    });
    expect(buildAgenda([event])).toMatchObject({
      eventCount: 0,
      workload: { totalHours: 0 },
      freeBlocks: [createInterval('08:00', '20:00')],
    });
  });
});

describe('tasks', () => {
  test('only the open tasks due that day are listed, in priority order', () => {
    const [low, high] = [createTask('a'), createTask('b', { priority: 3 })];
    const others = [createTask('c', { due: '2027-01-11' }), createTask('d', { completed: true })];
    expect(buildAgenda([low, high, ...others]).openTasks).toEqual([high, low]);
  });

  test('an overdue task is listed as done on the day it was completed', () => {
    const task = createTask('a', {
      due: '2027-01-08',
      completed: true,
      completedAt: createInstant('23:30'),
    });
    expect(buildAgenda([task]).completedTasks).toEqual([task]);
  });
});

describe('free blocks', () => {
  test('a gap needs 30 minutes', () => {
    const { freeBlocks } = buildAgenda([
      createEvent('a', createInterval('08:30', '12:00')),
      createEvent('b', createInterval('12:29', '21:00')),
    ]);
    expect(freeBlocks).toEqual([createInterval('08:00', '08:30')]);
  });

  test('an event inside a longer one opens no gap', () => {
    const { freeBlocks } = buildAgenda([
      createEvent('a', createInterval('07:00', '18:00')),
      createEvent('b', createInterval('09:00', '10:00')),
    ]);
    expect(freeBlocks).toEqual([createInterval('18:00', '20:00')]);
  });

  test('all-day and zero-length events take no time', () => {
    const items = [
      createAllDayEvent('a', TEST_DATE, '2027-01-13'),
      createEvent('b', createInterval('12:00', '12:00')),
    ];
    expect(buildAgenda(items).freeBlocks).toEqual([createInterval('08:00', '20:00')]);
  });

  test.each([
    ['2027-03-14', '-05:00'],
    ['2027-11-07', '-06:00'],
  ])('the DST day %s is free from 08:00 to 20:00 on the clock', (date, offset) => {
    expect(buildAgenda([], date).freeBlocks).toEqual([
      { start: Date.parse(`${date}T08:00${offset}`), end: Date.parse(`${date}T20:00${offset}`) },
    ]);
  });
});

describe('account filter', () => {
  const items = [
    createEvent('budget', createInterval('08:00', '16:00')),
    createEvent('pickup', createInterval('15:00', '15:30'), { accountId: 'personal' }),
    createTask('report'),
  ];
  const filterOptions = { ...options, accountId: 'personal' };

  test("only that account's items are listed and counted", () => {
    expect(buildDayAgenda(items, TEST_DATE, filterOptions)).toMatchObject({
      eventCount: 1,
      openTasks: [],
      accountIds: ['personal'],
      workload: { totalHours: 0.5 },
    });
  });

  test('overlaps and free blocks still use every account', () => {
    expect(buildDayAgenda(items, TEST_DATE, filterOptions)).toMatchObject({
      timedEvents: [{ hasOverlap: true }],
      freeBlocks: [createInterval('16:00', '20:00')],
    });
  });
});
