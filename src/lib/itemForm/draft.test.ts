import type { Draft } from '@/lib/drafts/types';

import { applyValuesToDraft, createValuesFromDraft } from './draft';
import type { ItemFormValues } from './validation';

const TIME_ZONE = 'America/Chicago';
const SOURCE_IDS = { event: 'calendar', task: 'list' };
const DRAFT: Draft = {
  id: 'draft',
  inputText: 'Dentist Friday 3pm',
  createdAt: 0,
  type: 'event',
  title: 'Dentist',
  start: '2027-01-15T15:00:00-06:00',
  end: '2027-01-15T16:00:00-06:00',
  allDay: false,
  due: null,
  notes: '',
  location: '',
  suggestedGroupId: null,
  missingFields: [],
  sourceId: null,
  groupId: null,
  priority: 0,
};

test('a draft’s instants are shown in the phone’s zone', () => {
  const actual = createValuesFromDraft(DRAFT, SOURCE_IDS, 'Europe/Berlin');
  expect(actual.schedule.start).toEqual({ date: '2027-01-15', time: '22:00' });
});

test('an all-day draft shows its last day', () => {
  const draft = { ...DRAFT, allDay: true, start: '2027-02-15', end: '2027-02-18' };
  expect(createValuesFromDraft(draft, SOURCE_IDS, TIME_ZONE).schedule.end?.date).toBe('2027-02-17');
});

test('a stored draft gives back what was entered, even an invalid end', () => {
  const expected: ItemFormValues = {
    kind: 'event',
    title: '',
    schedule: {
      allDay: false,
      start: { date: '2027-01-15', time: '15:00' },
      end: { date: '2027-01-15', time: '14:00' },
    },
    due: '2027-01-16',
    location: 'High Street',
    notes: 'Bring the card',
    sourceIds: { event: 'family', task: 'list' },
    groupId: 'health',
    priority: 3,
  };
  const stored = applyValuesToDraft(DRAFT, expected, TIME_ZONE);
  expect(createValuesFromDraft(stored, SOURCE_IDS, TIME_ZONE)).toEqual(expected);
});
