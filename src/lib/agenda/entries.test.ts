import { createEvent, createInterval, createTask } from '../../../dev/testing/itemFactories';
import { getDisplayTitle, toEntries } from './entries';

const interval = createInterval('14:00', '15:00');
const meeting = { iCalUID: 'meeting' };

test('copies of one meeting merge into one entry with both accounts', () => {
  const first = createEvent('a', interval, meeting);
  const second = createEvent('b', interval, { ...meeting, accountId: 'personal' });
  expect(toEntries([second, first])).toEqual([{ item: first, accountIds: ['work', 'personal'] }]);
});

test("the user's own copy is preferred to a colleague's", () => {
  const colleagueCopy = createEvent('a', interval, { ...meeting, isOwnCopy: false });
  const ownCopy = createEvent('b', interval, { ...meeting, readOnlyReason: 'not_organizer' });
  expect(toEntries([colleagueCopy, ownCopy])).toEqual([{ item: ownCopy, accountIds: ['work'] }]);
});

test('the editable one of two own copies is preferred', () => {
  const invitation = createEvent('a', interval, { ...meeting, readOnlyReason: 'not_organizer' });
  const organizerCopy = createEvent('b', interval, meeting);
  expect(toEntries([invitation, organizerCopy])[0]?.item).toBe(organizerCopy);
});

test('the grouped one of two equal copies is preferred', () => {
  const ungrouped = createEvent('a', interval, meeting);
  const grouped = createEvent('b', interval, { ...meeting, groupId: 'launch' });
  expect(toEntries([ungrouped, grouped])[0]?.item).toBe(grouped);
});

test("a colleague's copy does not bring back a declined meeting", () => {
  const ownCopy = createEvent('a', interval, { ...meeting, reply: 'declined' });
  const colleagueCopy = createEvent('b', interval, { ...meeting, isOwnCopy: false });
  expect(toEntries([ownCopy, colleagueCopy])).toEqual([]);
});

test('a meeting that one account declined stays under the other', () => {
  const declined = createEvent('a', interval, { ...meeting, reply: 'declined' });
  const accepted = createEvent('b', interval, { ...meeting, accountId: 'personal' });
  expect(toEntries([declined, accepted])).toEqual([{ item: accepted, accountIds: ['personal'] }]);
});

test('occurrences of one series stay separate', () => {
  const first = createEvent('a', interval, { ...meeting, originalStart: '2027-02-08T16:00:00Z' });
  const second = createEvent('b', interval, { ...meeting, originalStart: '2027-02-15T16:00:00Z' });
  expect(toEntries([first, second])).toHaveLength(2);
});

test('unsent events without an iCalUID stay separate', () => {
  const events = ['a', 'b'].map((id) => createEvent(id, interval, { iCalUID: '' }));
  expect(toEntries(events)).toHaveLength(2);
});

test('an item with a pending delete is dropped', () => {
  expect(toEntries([createTask('a', { pendingOp: 'delete' })])).toEqual([]);
});

test('a blank title reads "(No title)"', () => {
  expect(getDisplayTitle(createTask('a', { title: ' ' }))).toBe('(No title)');
});

test('an event with withheld details reads "Busy"', () => {
  expect(getDisplayTitle(createEvent('a', interval, { title: '', isWithheld: true }))).toBe('Busy');
});
