import {
  createEvent,
  createInstant,
  createInterval,
  createTask,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { type DayPlan, planDay } from './plan';

const options = { now: createInstant('10:20'), timeZone: TEST_TIME_ZONE };

function listPlannedIds({ blocks }: DayPlan): string[] {
  return blocks.map(({ task }) => task.id);
}

test('blocks last 30 minutes from the next quarter hour, around events of every account', () => {
  const event = createEvent('event', createInterval('11:00', '12:30'), { accountId: 'personal' });
  const { blocks } = planDay([event, createTask('a'), createTask('b')], options);
  expect(blocks.map(({ interval }) => interval)).toEqual([
    createInterval('10:30', '11:00'),
    createInterval('12:30', '13:00'),
  ]);
});

test("the focus comes first, then carried-over and today's tasks by priority", () => {
  const tasks = [
    createTask('today'),
    createTask('carried', { due: '2027-01-11' }),
    createTask('high', { priority: 3 }),
    createTask('focus', { focusDate: TEST_DATE }),
  ];
  expect(listPlannedIds(planDay(tasks, options))).toEqual(['focus', 'high', 'carried', 'today']);
});

test('completed, future, undated and older overdue tasks are not proposed', () => {
  const tasks = [
    createTask('a', { completed: true }),
    createTask('b', { due: '2027-01-13' }),
    createTask('c', { due: null }),
    createTask('d', { due: '2027-01-04' }),
  ];
  expect(planDay(tasks, options)).toEqual({ blocks: [], unscheduled: [] });
});

test('a task with a block today is not proposed again', () => {
  const block = createEvent('block', createInterval('14:00', '14:30'), { linkedTaskId: 'a' });
  expect(listPlannedIds(planDay([block, createTask('a'), createTask('b')], options))).toEqual([
    'b',
  ]);
});

test('a task whose block was moved to tomorrow is not proposed again', () => {
  const block = createEvent('block', createInterval('14:00', '14:30', '2027-01-13'), {
    linkedTaskId: 'a',
  });
  expect(listPlannedIds(planDay([block, createTask('a')], options))).toEqual([]);
});

test("yesterday's block does not exclude a carried-over task", () => {
  const block = createEvent('block', createInterval('14:00', '14:30', '2027-01-11'), {
    linkedTaskId: 'a',
  });
  expect(listPlannedIds(planDay([block, createTask('a', { due: '2027-01-11' })], options))).toEqual(
    ['a'],
  );
});

test('a longer block moves the following one', () => {
  const { blocks } = planDay([createTask('a'), createTask('b')], {
    ...options,
    durationMinutesByTaskId: { a: 60 },
  });
  expect(blocks.map(({ interval }) => interval)).toEqual([
    createInterval('10:30', '11:30'),
    createInterval('11:30', '12:00'),
  ]);
});

test('a removed task gives its slot to the next', () => {
  const actual = planDay([createTask('a'), createTask('b')], { ...options, removedTaskIds: ['a'] });
  expect(actual).toMatchObject({
    blocks: [{ task: { id: 'b' }, interval: createInterval('10:30', '11:00') }],
    unscheduled: [],
  });
});

test('a task that does not fit is reported while a shorter one is still planned', () => {
  const actual = planDay([createTask('a'), createTask('b')], {
    ...options,
    now: createInstant('19:30'),
    durationMinutesByTaskId: { a: 60 },
  });
  expect(actual).toMatchObject({
    blocks: [{ task: { id: 'b' } }],
    unscheduled: [{ task: { id: 'a' } }],
  });
});
