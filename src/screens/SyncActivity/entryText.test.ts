import { createDateFormatter } from '@/lib/date';
import type { ActivityEntry } from '@/lib/planner';

import { listChangeLines } from './entryText';

function listLines(entry: Pick<ActivityEntry, 'type' | 'changes'>): string[] {
  const lines = listChangeLines(
    { kind: 'task', ...entry },
    {
      formatter: createDateFormatter({ locale: 'en-US', timeZone: 'UTC', uses24HourClock: true }),
      today: '2027-01-12',
      groups: [{ id: 'launch', name: 'Launch' }],
      priorityLabels: { 0: 'None', 1: 'Low', 2: 'Medium', 3: 'High' },
    },
  );
  return lines.map(({ label, value }) => `${label}: ${value}`);
}

test('an update lists each value that it sets', () => {
  const actual = listLines({
    type: 'update',
    changes: { priority: 3, groupId: 'launch', due: '2027-01-15', title: 'Send quote' },
  });

  expect(actual).toEqual([
    'Title: Send quote',
    'Due: Fri, Jan 15',
    'Group: Launch',
    'Priority: High',
  ]);
});

test('a cleared value reads "None"', () => {
  const actual = listLines({ type: 'update', changes: { due: null, notes: '', groupId: null } });

  expect(actual).toEqual(['Due: None', 'Notes: None', 'Group: None']);
});

test('a new item lists neither its title nor its empty fields', () => {
  const time = { allDay: true, startDate: '2027-01-13', endDate: '2027-01-14' } as const;

  const actual = listLines({
    type: 'create',
    changes: { title: 'Fair', time, notes: '', priority: 0 },
  });

  expect(actual).toEqual(['When: Tomorrow, all day']);
});
