import { buildDayAgenda } from '@/lib/agenda';
import type { Item } from '@/lib/model';

import {
  createEvent,
  createInstant,
  createInterval,
  createTask,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { buildDashboardRows, type DashboardContent } from './rows';

function createContent(items: Item[], overrides: Partial<DashboardContent> = {}): DashboardContent {
  return {
    today: TEST_DATE,
    status: 'ready',
    agenda: buildDayAgenda(items, TEST_DATE, { timeZone: TEST_TIME_ZONE }),
    focus: null,
    carriedOver: [],
    olderOverdue: { count: 0, tasks: [] },
    undated: { count: 0, tasks: [] },
    upcoming: [],
    ...overrides,
  };
}

function listRowKeys(content: DashboardContent, expandedKeys: string[] = []): string[] {
  return buildDashboardRows(content, new Set(expandedKeys), createInstant('10:20')).map(
    ({ key }) => key,
  );
}

test('today lists the focus, carried-over tasks, the timeline and tasks in that order', () => {
  const task = createTask('report');
  const content = createContent([task, createEvent('review', createInterval('11:00', '12:00'))], {
    focus: { item: task, accountIds: ['work'] },
    carriedOver: [createTask('quote')],
  });

  expect(listRowKeys(content)).toEqual([
    'focus',
    'carriedOver',
    'carriedOver/quote',
    'header/Today',
    'timeline/now',
    'timeline/review',
    'header/Tasks',
    'tasks/report',
  ]);
});

test('a day other than today lists no overdue tasks', () => {
  const content = createContent([createTask('report')], {
    today: '2027-01-11',
    carriedOver: [createTask('quote')],
    olderOverdue: { count: 2, tasks: [] },
  });

  expect(listRowKeys(content)).toEqual(['header/Schedule', 'tasks/report']);
});

test('a day whose tasks are all completed is empty, with Done collapsed', () => {
  const content = createContent([createTask('report', { completed: true })]);

  expect(listRowKeys(content)).toEqual(['status', 'spacer/done', 'done']);
});

test('an expanded upcoming day lists its events and tasks', () => {
  const date = '2027-01-13';
  const items = [
    createTask('rent', { due: date }),
    createEvent('demo', createInterval('09:00', '10:00', date)),
  ];
  const agenda = buildDayAgenda(items, date, { timeZone: TEST_TIME_ZONE });
  const content = createContent([], { upcoming: [{ agenda, status: 'ready' }] });

  expect(listRowKeys(content, [date])).toEqual([
    'status',
    'header/Coming up',
    '2027-01-13',
    '2027-01-13/demo',
    '2027-01-13/rent',
  ]);
});

test('upcoming days that are all empty share one row', () => {
  const upcoming = ['2027-01-13', '2027-01-14'].map((date) => ({
    agenda: buildDayAgenda([], date, { timeZone: TEST_TIME_ZONE }),
    status: 'ready' as const,
  }));

  expect(listRowKeys(createContent([], { upcoming }))).toEqual([
    'status',
    'header/Coming up',
    'emptyWeek',
  ]);
});

test('a day that is not downloaded says so above the tasks that it has', () => {
  const content = createContent([createTask('report')], { status: 'notDownloaded' });

  expect(listRowKeys(content)).toEqual(['status', 'header/Today', 'tasks/report']);
});

test('a failed read shows only the error', () => {
  const content = createContent([], { status: 'error', carriedOver: [createTask('quote')] });

  expect(listRowKeys(content)).toEqual(['status']);
});
