import type { Task } from '@/lib/model';

import {
  createEvent,
  createInterval,
  createTask,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { findFocus, getBacklog, sortByPriority } from './tasks';

function listIds(tasks: Task[]): string[] {
  return tasks.map(({ id }) => id);
}

describe('getBacklog', () => {
  const emptyBacklog = { carriedOver: [], olderOverdue: [], undated: [] };

  test.each([
    ['2027-01-11', 'carriedOver'],
    ['2027-01-05', 'carriedOver'],
    ['2027-01-04', 'olderOverdue'],
    [null, 'undated'],
  ])('on 12 January, a task due %s is in %s', (due, section) => {
    const task = createTask('a', { due });
    expect(getBacklog([task], TEST_DATE)).toEqual({ ...emptyBacklog, [section]: [task] });
  });

  test('a task due today is not in the backlog', () => {
    expect(getBacklog([createTask('a')], TEST_DATE)).toEqual(emptyBacklog);
  });

  test('a completed task is not carried over', () => {
    const task = createTask('a', { due: '2027-01-11', completed: true });
    expect(getBacklog([task], TEST_DATE)).toEqual(emptyBacklog);
  });

  test('the account filter drops the tasks of other accounts', () => {
    expect(getBacklog([createTask('a', { due: null })], TEST_DATE, 'personal')).toEqual(
      emptyBacklog,
    );
  });
});

describe('sortByPriority', () => {
  test('priority comes before due date and focus', () => {
    const tasks = [
      createTask('a', { due: '2027-01-01', focusDate: TEST_DATE }),
      createTask('b', { priority: 1 }),
    ];
    expect(listIds(sortByPriority(tasks, TEST_DATE))).toEqual(['b', 'a']);
  });

  test('equal priorities follow the due date, with undated tasks last', () => {
    const tasks = [
      createTask('a', { due: null }),
      createTask('b'),
      createTask('c', { due: '2027-01-11' }),
    ];
    expect(listIds(sortByPriority(tasks, TEST_DATE))).toEqual(['c', 'b', 'a']);
  });

  test('equal tasks keep their order, whatever their ids', () => {
    const tasks = [createTask('b'), createTask('a')];
    expect(listIds(sortByPriority(tasks, TEST_DATE))).toEqual(['b', 'a']);
  });

  test("only that day's focus breaks a tie", () => {
    const tasks = [
      createTask('a', { focusDate: '2027-01-11' }),
      createTask('b', { focusDate: TEST_DATE }),
    ];
    expect(listIds(sortByPriority(tasks, TEST_DATE))).toEqual(['b', 'a']);
  });
});

describe('findFocus', () => {
  test('an event can be the focus', () => {
    const event = createEvent('a', createInterval('09:00', '10:00'), { focusDate: TEST_DATE });
    expect(findFocus([createTask('b'), event], TEST_DATE, TEST_TIME_ZONE)?.item).toBe(event);
  });

  test('an event that moved to another day is no longer the focus', () => {
    const time = createInterval('09:00', '10:00', '2027-01-13');
    const event = createEvent('a', time, { focusDate: TEST_DATE });
    expect(findFocus([event], TEST_DATE, TEST_TIME_ZONE)).toBeNull();
  });

  test('a completed task is no longer the focus', () => {
    expect(
      findFocus(
        [createTask('a', { focusDate: TEST_DATE, completed: true })],
        TEST_DATE,
        TEST_TIME_ZONE,
      ),
    ).toBeNull();
  });
});
