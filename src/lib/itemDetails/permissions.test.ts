import type { CalendarEvent, Guest, ReadOnlyReason } from '@/lib/model';

import { createEvent, createInterval } from '../../../dev/testing/itemFactories';
import { canReply, describeDeletion, isDeletable } from './permissions';

const SELF: Guest = {
  email: 'noor@example.com',
  name: '',
  reply: 'accepted',
  isOrganizer: false,
  isSelf: true,
};
const TOMAS: Guest = { ...SELF, email: 'tomas@example.com', isSelf: false };

function createMeeting(overrides: Partial<CalendarEvent>): CalendarEvent {
  return createEvent('meeting', createInterval('09:00', '10:00'), {
    guests: [SELF, TOMAS],
    reply: 'accepted',
    ...overrides,
  });
}

test.each<[ReadOnlyReason, boolean]>([
  ['not_organizer', true],
  ['from_gmail', true],
  ['read_only_calendar', false],
  ['birthday', false],
  ['locked', false],
])('for the reason %s, deletable is %s', (readOnlyReason, expected) => {
  expect(isDeletable(createMeeting({ readOnlyReason }))).toBe(expected);
});

test('an invitation in a colleague’s calendar takes no reply', () => {
  expect(canReply(createMeeting({ isOwnCopy: false }))).toBe(false);
});

test('the organizer is not asked to reply', () => {
  expect(canReply(createMeeting({ guests: [{ ...SELF, isOrganizer: true }, TOMAS] }))).toBe(false);
});

test('deleting an invitation says that the organizer is told', () => {
  expect(describeDeletion(createMeeting({ readOnlyReason: 'not_organizer' }))).toBe(
    'It will leave your Google Calendar, and the organizer will be told that you’re not going.',
  );
});

test('deleting an occurrence of one’s own meeting names the guests and the series', () => {
  const meeting = createMeeting({ guests: [TOMAS], reply: null, seriesId: 'series' });
  expect(describeDeletion(meeting)).toBe(
    'It will be deleted in Google Calendar too. Guests will be told. The rest of the series stays.',
  );
});
