import type { ActivityEntry } from '@/lib/items/types';

import { type Edit, findViolations } from './checks';
import type { GoogleSnapshot } from './snapshot';

function createTask(title: string, isDeleted = false): GoogleSnapshot {
  const fields = { title, notes: '', date: '', completed: false, priority: 0, groupId: null };
  return { kind: 'task', remoteId: title, etag: '', tag: '', isDeleted, fields };
}

function createRename(author: Edit['author'], seenTitle: string, value: string): Edit {
  return { type: 'write', author, key: 'a', field: 'title', value, seen: { title: seenTitle } };
}

/** One phone, which equals Google. */
function listViolationKinds(
  google: GoogleSnapshot[],
  edits: Edit[] = [],
  activity: Partial<ActivityEntry>[] = [],
) {
  const items = google
    .filter((item) => !item.isDeleted)
    .map(({ kind, remoteId, fields }) => ({ kind, remoteId, fields }));
  const phones = [{ items, activity: activity as ActivityEntry[] }];
  return findViolations({ edits, google, phones }).map((violation) => violation.split(':')[0]);
}

test('a phone that lacks an item has diverged', () => {
  const actual = findViolations({
    edits: [],
    google: [createTask('a v1')],
    phones: [{ items: [], activity: [] }],
  });

  expect(actual).toEqual([expect.stringMatching(/^diverged/)]);
});

test('a second copy is a duplicate, even when the first is deleted', () => {
  expect(listViolationKinds([createTask('a v1', true), createTask('a v2')])).toEqual([
    'duplicated',
  ]);
});

test('an item that exists after its deletion in Google is resurrected', () => {
  expect(
    listViolationKinds(
      [createTask('a v1')],
      [{ type: 'delete', author: 'google', key: 'a', seen: {} }],
    ),
  ).toContain('resurrected');
});

test('an edit that was overwritten unseen is lost', () => {
  const edits = [createRename('google', 'a v1', 'a v2'), createRename(0, 'a v1', 'a v3')];

  expect(listViolationKinds([createTask('a v3')], edits)).toEqual(['lost']);
});

test('an edit that was replaced by an author who saw it is not lost', () => {
  const edits = [createRename('google', 'a v1', 'a v2'), createRename(0, 'a v2', 'a v3')];

  expect(listViolationKinds([createTask('a v3')], edits)).toEqual([]);
});

test('an edit in Sync activity is not lost', () => {
  const activity = [{ title: 'a v2', changes: { title: 'a v2' } }];

  expect(
    listViolationKinds([createTask('a v1')], [createRename(0, 'a v1', 'a v2')], activity),
  ).toEqual([]);
});
