import { createAllDaySchedule } from './schedule';
import { type ItemFormValues, validateItemForm } from './validation';

const START = { date: '2027-01-15', time: '15:00' };

function createValues(overrides: Partial<ItemFormValues> = {}): ItemFormValues {
  return {
    kind: 'event',
    title: 'Dentist',
    schedule: createAllDaySchedule('2027-01-15'),
    due: null,
    location: '',
    notes: '',
    sourceIds: { event: 'calendar', task: 'list' },
    groupId: null,
    priority: 0,
    ...overrides,
  };
}

function listErrors(values: ItemFormValues, savedValues?: ItemFormValues): string[] {
  const errors = validateItemForm(values, { timeZone: 'UTC', savedValues });
  return Object.entries(errors).map(([field, { message }]) => `${field}: ${message}`);
}

test.each<[string, Partial<ItemFormValues>, string]>([
  ['a blank title', { title: '  ' }, 'title: Enter a title'],
  [
    'a 201-character title',
    { title: 'a'.repeat(201) },
    'title: Use 200 characters or fewer (1 too many)',
  ],
  [
    'notes past Google’s limit',
    { notes: 'a'.repeat(8205) },
    'notes: Use 8192 characters or fewer (13 too many)',
  ],
  [
    'a location past Google’s limit',
    { location: 'a'.repeat(1025) },
    'location: Use 1024 characters or fewer (1 too many)',
  ],
  [
    'an end equal to the start',
    { schedule: { allDay: false, start: START, end: START } },
    'schedule: End must be after start',
  ],
  [
    'a last day before the first',
    { schedule: createAllDaySchedule('2027-01-15', '2027-01-14') },
    'schedule: End must be after start',
  ],
  [
    'no start',
    { schedule: { allDay: true, start: null, end: null } },
    'schedule: Choose when it starts',
  ],
  [
    'no end',
    { schedule: { allDay: false, start: START, end: null } },
    'schedule: Choose when it ends',
  ],
  [
    'no calendar',
    { sourceIds: { event: null, task: 'list' } },
    'sourceIds: Choose a calendar. Hidden ones can be turned on in Settings.',
  ],
])('an event with %s is refused at that field', (_, overrides, expected) => {
  expect(listErrors(createValues(overrides))).toEqual([expected]);
});

test('a title of 200 emoji is valid', () => {
  expect(listErrors(createValues({ title: '🎉'.repeat(200) }))).toEqual([]);
});

test('a task is valid whatever its unused schedule holds', () => {
  const values = createValues({
    kind: 'task',
    schedule: { allDay: false, start: null, end: null },
  });
  expect(listErrors(values)).toEqual([]);
});

test('an over-long title from Google does not block editing another field', () => {
  const savedValues = createValues({ title: 'a'.repeat(600) });
  expect(listErrors({ ...savedValues, notes: 'New' }, savedValues)).toEqual([]);
});

test('an over-long title must fit once it is changed', () => {
  const savedValues = createValues({ title: 'a'.repeat(600) });
  const actual = listErrors({ ...savedValues, title: 'a'.repeat(599) }, savedValues);
  expect(actual).toEqual(['title: Use 200 characters or fewer (399 too many)']);
});
