import type { Item } from '@/lib/model';

import {
  createAllDayEvent,
  createEvent,
  createInterval,
  createTask,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { createTimedSchedule } from './schedule';
import { toItemChanges, toNewItem } from './submission';
import type { ItemFormValues } from './validation';
import { createValuesFromItem } from './values';

const MORNING = createInterval('09:00', '10:00');
const NOON = createInterval('12:00', '13:00');

function getChanges(base: Item, edits: Partial<ItemFormValues>) {
  const values = { ...createValuesFromItem(base, TEST_TIME_ZONE), ...edits };
  return toItemChanges(base, values, TEST_TIME_ZONE);
}

test('untouched HTML notes, a padded title and a start with seconds are not sent', () => {
  const interval = { start: MORNING.start + 30_000, end: MORNING.end };
  const base = createEvent('review', interval, { title: ' Review ', notes: '<b>Agenda</b>' });
  expect(getChanges(base, { priority: 2 })).toEqual({ priority: 2 });
});

test('a moved event keeps its own zone', () => {
  const base = createEvent('call', MORNING, {
    time: { allDay: false, timezone: 'Australia/Sydney', ...MORNING },
  });
  const actual = getChanges(base, { schedule: createTimedSchedule(NOON, TEST_TIME_ZONE) });
  expect(actual).toEqual({ time: { allDay: false, timezone: 'Australia/Sydney', ...NOON } });
});

test('changing the end keeps a start in the hour that DST repeats', () => {
  const start = Date.parse('2027-11-07T01:30:00-06:00');
  const base = createEvent('call', { start, end: Date.parse('2027-11-07T02:30:00-06:00') });
  const expected = { start, end: Date.parse('2027-11-07T03:00:00-06:00') };
  const actual = getChanges(base, { schedule: createTimedSchedule(expected, TEST_TIME_ZONE) });
  expect(actual.time).toMatchObject(expected);
});

test('an all-day event that gets a time takes the phone’s zone', () => {
  const base = createAllDayEvent('fair', '2027-01-12', '2027-01-13');
  const actual = getChanges(base, { schedule: createTimedSchedule(NOON, TEST_TIME_ZONE) });
  expect(actual).toEqual({ time: { allDay: false, timezone: 'America/Chicago', ...NOON } });
});

test('removing a due date sends null', () => {
  expect(getChanges(createTask('permit'), { due: null })).toEqual({ due: null });
});

test('a pasted title is saved on one line', () => {
  expect(getChanges(createTask('quote'), { title: ' Send\n quote ' })).toEqual({
    title: 'Send quote',
  });
});

test('a new task takes the task list and none of the event’s fields', () => {
  const values: ItemFormValues = {
    ...createValuesFromItem(
      createEvent('Call Jun', MORNING, { location: 'Room 4B' }),
      TEST_TIME_ZONE,
    ),
    kind: 'task',
    due: '2027-01-15',
    sourceIds: { event: 'calendar', task: 'list' },
  };
  expect(toNewItem(values, TEST_TIME_ZONE)).toEqual({
    kind: 'task',
    sourceId: 'list',
    title: 'Call Jun',
    notes: '',
    due: '2027-01-15',
    groupId: null,
    priority: 0,
  });
});
