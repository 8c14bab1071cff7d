import type { Item } from '@/lib/model';

import {
  createAllDayEvent,
  createEvent,
  createInterval,
  createTask,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { buildDayAgenda, buildDayAgendas } from './dayAgenda';

const options = { timeZone: TEST_TIME_ZONE };

function getWorkload(items: Item[], date = TEST_DATE) {
  return buildDayAgenda(items, date, options).workload;
}

test.each([
  ['11:59', 'light'],
  ['12:00', 'moderate'],
  ['15:00', 'moderate'],
  ['15:01', 'heavy'],
])('an event from 08:00 to %s is %s', (end, expected) => {
  expect(getWorkload([createEvent('a', createInterval('08:00', end))]).level).toBe(expected);
});

test('each open task adds half an hour', () => {
  const items = [
    createEvent('a', createInterval('09:00', '12:00')),
    createTask('b'),
    createTask('c'),
  ];
  expect(getWorkload(items)).toEqual({
    eventHours: 3,
    taskHours: 1,
    totalHours: 4,
    level: 'moderate',
  });
});

test('a task with a time block counts once', () => {
  const block = createEvent('block', createInterval('09:00', '10:00'), { linkedTaskId: 'task' });
  expect(getWorkload([block, createTask('task')]).totalHours).toBe(1);
});

test.each([
  ['2027-01-11', [1, 0, 0]],
  ['2027-01-13', [0, 0, 1]],
])('a task due on 12 January with a time block on %s counts only there', (date, expected) => {
  const block = createEvent('block', createInterval('09:00', '10:00', date), {
    linkedTaskId: 'task',
  });
  const agendas = buildDayAgendas(
    [block, createTask('task')],
    { startDate: '2027-01-11', endDate: '2027-01-14' },
    options,
  );
  expect(agendas.map(({ workload }) => workload.totalHours)).toEqual(expected);
});

test('an all-day event adds nothing', () => {
  expect(getWorkload([createAllDayEvent('a', TEST_DATE, '2027-01-13')]).totalHours).toBe(0);
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('an event that spans the DST day %s adds %i hours', (date, expected) => {
  const event = createEvent('a', {
    start: Date.parse('2027-03-01'),
    end: Date.parse('2027-12-01'),
  });
  expect(getWorkload([event], date).eventHours).toBe(expected);
});
