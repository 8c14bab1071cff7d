import { splitGroupItems } from '@/lib/agenda';
import type { Item } from '@/lib/model';

import { createInstant, createTask, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { buildGroupRows } from './rows';

const past = createTask('past', { due: '2027-01-04' });
const upcoming = createTask('upcoming', { due: '2027-02-01' });

function listRowKeys(items: Item[]): string[] {
  const sections = splitGroupItems(items, createInstant('09:00'), TEST_TIME_ZONE);
  return buildGroupRows(sections).map(({ key }) => key);
}

test('Before precedes Next, which ends with the undated tasks', () => {
  const actual = listRowKeys([createTask('undated', { due: null }), upcoming, past]);

  expect(actual).toEqual(['before', 'past', 'next', 'upcoming', 'undated']);
});

test('an empty Before is left out', () => {
  expect(listRowKeys([upcoming])).toEqual(['next', 'upcoming']);
});

test('an empty Next keeps its header and gets a placeholder', () => {
  expect(listRowKeys([past])).toEqual(['before', 'past', 'next', 'nextEmpty']);
});
