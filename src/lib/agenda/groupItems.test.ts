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
import { splitGroupItems, summarizeGroup } from './groupItems';

const now = createInstant('10:20');

function splitIds(items: Item[]): { before: string[]; next: string[] } {
  const { before, next } = splitGroupItems(items, now, TEST_TIME_ZONE);
  return { before: before.map(({ item }) => item.id), next: next.map(({ item }) => item.id) };
}

test('ended events and tasks due earlier are in Before, by date', () => {
  const items = [
    createEvent('ended', createInterval('09:00', '10:20')),
    createTask('overdue', { due: '2027-01-11' }),
  ];
  expect(splitIds(items)).toEqual({ before: ['overdue', 'ended'], next: [] });
});

test("Next has a day's events before its tasks, and undated tasks last", () => {
  const items = [
    createTask('undated', { due: null }),
    createEvent('tomorrow', createInterval('00:00', '01:00', '2027-01-13')),
    createTask('today'),
    createEvent('ongoing', createInterval('10:00', '11:00')),
    createAllDayEvent('allDay', TEST_DATE, '2027-01-13'),
  ];
  expect(splitIds(items)).toEqual({
    before: [],
    next: ['allDay', 'ongoing', 'today', 'tomorrow', 'undated'],
  });
});

test('an undated task moves to Before once completed', () => {
  const task = createTask('a', { due: null, completed: true, completedAt: createInstant('09:00') });
  expect(splitIds([task])).toEqual({ before: ['a'], next: [] });
});

test('a summary counts completed tasks and ended events as progress', () => {
  const upcoming = createTask('upcoming', { due: '2027-01-14' });
  const items = [
    createEvent('ended', createInterval('08:00', '09:00')),
    createTask('completed', { completed: true }),
    createTask('overdue', { due: '2027-01-11' }),
    upcoming,
  ];
  expect(summarizeGroup(items, now, TEST_TIME_ZONE)).toEqual({
    itemCount: 4,
    openTaskCount: 2,
    progress: 0.5,
    nextItem: upcoming,
  });
});

test('an overdue task is the next item when nothing is ahead', () => {
  const overdue = createTask('overdue', { due: '2027-01-11' });
  expect(summarizeGroup([overdue], now, TEST_TIME_ZONE).nextItem).toBe(overdue);
});

test('an empty group has no progress and no next item', () => {
  expect(summarizeGroup([], now, TEST_TIME_ZONE)).toEqual({
    itemCount: 0,
    openTaskCount: 0,
    progress: 0,
    nextItem: null,
  });
});
